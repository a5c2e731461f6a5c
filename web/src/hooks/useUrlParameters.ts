import { useCallback, useMemo } from 'react';
import { useLocation, useNavigate } from 'react-router';

export type UrlParameters = Record<string, string | undefined>;
/** A null or empty value removes its parameter. Parameters that are not named keep their values. */
export type SetUrlParameters = (changes: Record<string, string | null>) => void;

export function useUrlParameters(): [UrlParameters, SetUrlParameters] {
  const { search } = useLocation();
  const navigate = useNavigate();
  const parameters = useMemo(() => Object.fromEntries(new URLSearchParams(search)), [search]);

  const setParameters = useCallback<SetUrlParameters>(
    (changes) => {
      // Read from the window, so that a callback from an earlier render cannot restore old values.
      const searchParameters = new URLSearchParams(window.location.search);
      for (const [name, value] of Object.entries(changes)) {
        if (value) searchParameters.set(name, value);
        else searchParameters.delete(name);
      }
      void navigate(`${window.location.pathname}?${searchParameters}`, { replace: true });
    },
    [navigate],
  );

  return [parameters, setParameters];
}
