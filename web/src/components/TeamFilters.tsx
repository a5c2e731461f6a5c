import type { ScopeFilterValues } from '../hooks/useScopeFilters';
import { useUrlParameters } from '../hooks/useUrlParameters';
import { RegionFilter } from './RegionFilter';
import { WorkerFilter } from './WorkerFilter';

/** The controls for the `region` and `worker` URL parameters. */
export function TeamFilters({ region, workerId }: Pick<ScopeFilterValues, 'region' | 'workerId'>) {
  const [, setParameters] = useUrlParameters();
  return (
    <>
      <RegionFilter
        value={region}
        onChange={(region) => setParameters({ region, worker: null, page: null })}
      />
      <WorkerFilter
        value={workerId}
        region={region}
        onChange={(worker) => setParameters({ worker, page: null })}
      />
    </>
  );
}
