import { useUrlParameters } from '../hooks/useUrlParameters';
import { SearchInput } from './SearchInput';

/** A search box that keeps its text in the `search` URL parameter. */
export function SearchFilter({ label, width }: { label: string; width?: number | string }) {
  const [{ search = '' }, setParameters] = useUrlParameters();
  return (
    <SearchInput
      label={label}
      width={width}
      value={search}
      onChange={(text) => setParameters({ search: text, page: null })}
    />
  );
}
