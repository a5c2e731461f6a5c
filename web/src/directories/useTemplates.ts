import { queryOrganisation } from '@shelfroute/client/queries';
import type { Template } from '@shelfroute/core/records/template';
import { where } from 'firebase/firestore';
import { useMemo } from 'react';

import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useSession';
import type { Directory } from './directoryContext';
import { compareText } from './namedRecords';

/** Returns the latest version of each template, archived ones included, sorted by title. */
export function useTemplates(): Directory<Template> {
  const { data, error, refetch } = useLiveQuery(
    queryOrganisation(useSession(), 'templates', where('is_latest', '==', true)),
  );
  const templates = useMemo(
    () => data?.toSorted((first, second) => compareText(first.title, second.title)),
    [data],
  );
  return { data: templates, error, refetch };
}
