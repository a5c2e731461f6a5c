import { EMPTY_CENSUS_FORM } from '@shelfroute/core/censusForm';

import type { CensusDraft } from '../types/records';
import type { SqlExecutor } from '../types/sql';
import { getSetting, setSetting } from './settings';

export async function getCensusDraft(sql: SqlExecutor): Promise<CensusDraft> {
  return (await getSetting(sql, 'census_draft')) ?? EMPTY_CENSUS_FORM;
}

/** Stores `changes` and returns the draft as it was before them. */
export async function changeCensusDraft(sql: SqlExecutor, changes: Partial<CensusDraft>) {
  const previousDraft = await getCensusDraft(sql);
  await setSetting(sql, 'census_draft', { ...previousDraft, ...changes });
  return previousDraft;
}
