import { useUrlParameters } from './useUrlParameters';

export interface TableSort {
  key: string;
  direction: 'asc' | 'desc';
}

/** Keeps a table's sort order in the `sort` and `direction` URL parameters. */
export function useUrlSort(defaultSort: TableSort): [TableSort, (sort: TableSort) => void] {
  const [{ sort: key, direction }, setParameters] = useUrlParameters();
  return [
    key ? { key, direction: direction === 'desc' ? 'desc' : 'asc' } : defaultSort,
    (sort) => setParameters({ sort: sort.key, direction: sort.direction }),
  ];
}
