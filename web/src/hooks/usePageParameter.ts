import { useState } from 'react';

import { formatPageCursor, type PageCursor, parsePageCursor } from './pageCursor';
import { useUrlParameters } from './useUrlParameters';

/** Keeps a cursor in the `page` URL parameter, and remembers which page preceded each. */
export function usePageParameter() {
  const [{ page }, setParameters] = useUrlParameters();
  // A page that was opened from a link has no entry here, and goes back to the first page.
  const [previousPages, setPreviousPages] = useState<Record<string, string | undefined>>({});

  function showPage(cursor: PageCursor) {
    const nextPage = formatPageCursor(cursor);
    setPreviousPages({ ...previousPages, [nextPage]: page });
    setParameters({ page: nextPage });
  }

  return {
    cursor: parsePageCursor(page),
    showPage,
    showPreviousPage: page ? () => setParameters({ page: previousPages[page] ?? null }) : undefined,
  };
}
