import type { ScopeFilterValues } from '../hooks/useScopeFilters';
import { useUrlParameters } from '../hooks/useUrlParameters';
import { DateRangeFilter } from './DateRangeFilter';
import { TeamFilters } from './TeamFilters';

/** The date range, region and worker controls for the result of `useScopeFilters`. */
export function ScopeFilters({ filters }: { filters: ScopeFilterValues }) {
  const [, setParameters] = useUrlParameters();
  return (
    <>
      <DateRangeFilter
        value={filters.range}
        onChange={({ from, to }) => setParameters({ from, to, page: null })}
      />
      <TeamFilters region={filters.region} workerId={filters.workerId} />
    </>
  );
}
