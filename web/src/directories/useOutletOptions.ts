import type { Outlet } from '@shelfroute/core/records/outlet';
import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { searchOutletOptions } from './searchRecords';
import { isActiveOutlet, useOutlets } from './useOutlets';

export interface OutletPickerProps {
  label: string;
  description?: string;
  error?: ReactNode;
  /** Decides which outlets are offered. By default, those that are approved and not archived. */
  isSelectable?: (outlet: Outlet) => boolean;
}

/** Returns the selectable outlets that match `search`, beside the directory that they come from. */
export function useOutletOptions(search: string, isSelectable = isActiveOutlet) {
  const directory = useOutlets();
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () => searchOutletOptions(directory.data ?? [], deferredSearch).filter(isSelectable),
    [directory.data, deferredSearch, isSelectable],
  );
  // `matches` can be those of an earlier search while a later one is rendered.
  const listCurrentMatches = () =>
    searchOutletOptions(directory.data ?? [], search).filter(isSelectable);
  return { directory, matches, listCurrentMatches };
}
