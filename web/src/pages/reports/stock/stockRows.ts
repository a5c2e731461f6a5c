import type { Outlet } from '@shelfroute/core/records/outlet';
import type { StockLine } from '@shelfroute/core/records/stockCount';
import { groupBy } from 'es-toolkit';

import type { ReportSource } from '../fetchReportRows';
import type { ReportVisit } from '../reportVisit';

/** One product that was counted as 0 in one visit. */
export interface OutOfStockCase {
  id: string;
  visit: ReportVisit;
  line: StockLine;
}

/** The cases of one product or outlet. `visit` and `line` are those of the latest case. */
export interface OutOfStockGroup extends OutOfStockCase {
  caseCount: number;
  productCount: number;
  outletCount: number;
}

export const stockSource: ReportSource<'stockCounts', OutOfStockCase> = {
  collectionName: 'stockCounts',
  isRelevant: ({ result }) => result !== null && result.out_of_stock_count > 0,
  toRows: ({ visit, record }) =>
    record.lines
      .filter(({ quantity }) => quantity === 0)
      .map((line, index) => ({ id: `${visit.id}/${index}`, visit, line })),
};

/** Moves the cases of each merged outlet to the outlet that it was merged into. */
export function resolveMergedOutlets(
  cases: readonly OutOfStockCase[],
  outlets: readonly Outlet[],
): OutOfStockCase[] {
  const targetsByMergedId = new Map(
    outlets
      .filter(({ status }) => status !== 'merged')
      .flatMap((outlet) => outlet.merged_outlet_ids.map((id) => [id, outlet])),
  );
  return cases.map((stockCase) => {
    const target = targetsByMergedId.get(stockCase.visit.outletId);
    if (!target) return stockCase;
    const outletFields = {
      outletId: target.id,
      outletName: target.name,
      outletAddress: target.address,
    };
    return { ...stockCase, visit: { ...stockCase.visit, ...outletFields } };
  });
}

const getProductId = ({ line }: OutOfStockCase) => line.product_id;
const getOutletId = ({ visit }: OutOfStockCase) => visit.outletId;

function groupCases(
  cases: readonly OutOfStockCase[],
  getGroupId: (stockCase: OutOfStockCase) => string,
): OutOfStockGroup[] {
  return Object.entries(groupBy(cases, getGroupId))
    .map(([id, members]) => ({
      ...members.reduce((latest, member) =>
        member.visit.startedAt > latest.visit.startedAt ? member : latest,
      ),
      id,
      caseCount: members.length,
      productCount: new Set(members.map(getProductId)).size,
      outletCount: new Set(members.map(getOutletId)).size,
    }))
    .sort((first, second) => second.caseCount - first.caseCount);
}

/** Returns a group per product, most cases first. */
export function groupByProduct(cases: readonly OutOfStockCase[]): OutOfStockGroup[] {
  return groupCases(cases, getProductId);
}

/** Returns a group per outlet, most cases first. */
export function groupByOutlet(cases: readonly OutOfStockCase[]): OutOfStockGroup[] {
  return groupCases(cases, getOutletId);
}
