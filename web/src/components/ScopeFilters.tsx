import type { ScopeFilterValues } from '../hooks/useScopeFilters';
import { useUrlParameters } from '../hooks/useUrlParameters';
import { DateRangeFilter } from './DateRangeFilter';
import { RegionFilter } from './RegionFilter';
import { WorkerFilter } from './WorkerFilter';

/** The date range, region and worker controls for the result of `useScopeFilters`. */
export function ScopeFilters({ filters }: { filters: ScopeFilterValues }) {
  const [, setParameters] = useUrlParameters();
  return (
    <>
      <DateRangeFilter
        value={filters.range}
        onChange={({ from, to }) => setParameters({ from, to, page: null })}
      />
      <RegionFilter
        value={filters.region}
        onChange={(region) => setParameters({ region, worker: null, page: null })}
      />
      <WorkerFilter
        value={filters.workerId}
        region={filters.region}
        onChange={(worker) => setParameters({ worker, page: null })}
      />
    </>
  );
}
