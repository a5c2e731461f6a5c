import type { Outlet } from '@shelfroute/core/records/outlet';
import { countBy } from 'es-toolkit';
import { useMemo } from 'react';

import { searchOutlets } from '../../directories/searchRecords';
import { useOutlets } from '../../directories/useOutlets';
import { getRegionFilter } from '../../hooks/regionFilter';
import { useSession } from '../../hooks/useSession';
import { useUrlParameters } from '../../hooks/useUrlParameters';
import { indexPossibleDuplicates } from '../../directories/duplicateIndex';
import { getOutletCategory, OUTLET_CATEGORIES } from './outletCategories';

const NO_OUTLETS: Outlet[] = [];

/** Applies the `status`, `search`, `region` and `type` URL parameters to the user's outlets. */
export function useOutletList() {
  const outletsQuery = useOutlets();
  const outlets = outletsQuery.data ?? NO_OUTLETS;
  const [{ status, search = '', region: regionParameter, type }] = useUrlParameters();
  const region = getRegionFilter(useSession().user, regionParameter);
  const category = OUTLET_CATEGORIES.find((name) => name === status) ?? 'approved';

  const duplicatesById = useMemo(() => indexPossibleDuplicates(outlets), [outlets]);
  const { rows, counts } = useMemo(() => {
    const matches = searchOutlets(outlets, search).filter(
      (outlet) => (!region || outlet.region === region) && (!type || outlet.type === type),
    );
    return {
      rows: matches.filter((outlet) => getOutletCategory(outlet) === category),
      counts: countBy(matches, getOutletCategory),
    };
  }, [outlets, category, search, region, type]);

  return {
    outletsQuery,
    category,
    rows,
    counts,
    duplicatesById,
    isFiltered: Boolean(search || region || type),
    filterKey: [category, search, region, type].join(),
  };
}
