import { useCallback, useMemo } from 'react';
import { useLocation, useNavigate } from 'react-router';

type UrlParameters = Record<string, string | undefined>;
/** A null or empty value removes its parameter. Parameters that are not named keep their values. */
export type SetUrlParameters = (changes: Record<string, string | null>) => void;

/** The router updates the address asynchronously. Until then, this is the query string to build on. */
let pendingSearch: string | null = null;

export function useUrlParameters(): [UrlParameters, SetUrlParameters] {
  const { search } = useLocation();
  const navigate = useNavigate();
  const parameters = useMemo(() => Object.fromEntries(new URLSearchParams(search)), [search]);

  const setParameters = useCallback<SetUrlParameters>(
    (changes) => {
      // Read from the window, so that a callback from an earlier render cannot restore old values.
      const searchParameters = new URLSearchParams(pendingSearch ?? window.location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) searchParameters.set(name, value);
        else searchParameters.delete(name);
      }
      const nextSearch = searchParameters.toString();
      pendingSearch = nextSearch;
      void Promise.resolve(
        navigate({ pathname: window.location.pathname, search: nextSearch }, { replace: true }),
      ).then(() => {
        if (pendingSearch === nextSearch) pendingSearch = null;
      });
    },
    [navigate],
  );

  return [parameters, setParameters];
}
