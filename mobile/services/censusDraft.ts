import { EMPTY_CENSUS_FORM } from '@shelfroute/core/censusForm';

import { changeCensusDraft } from '../database/censusDraft';
import type { CapturedFile, CensusDraft } from '../types/records';
import { deleteLocalFiles, storeCapturedFile } from './mediaFiles';
import { acquirePosition, isRecent } from './position';
import type { UserContext } from './userContext';

/** Stores `changes`, and deletes the file of a facade photo that they replace. */
export async function updateCensusDraft(context: UserContext, changes: Partial<CensusDraft>) {
  const { facadePhoto } = await context.database.write(['census'], (sql) =>
    changeCensusDraft(sql, changes),
  );
  if (facadePhoto && changes.facadePhoto !== undefined)
    await deleteLocalFiles(context, [facadePhoto]);
}

export async function setFacadePhoto(context: UserContext, file: CapturedFile): Promise<void> {
  await updateCensusDraft(context, { facadePhoto: await storeCapturedFile(context, file) });
}

/** Replaces the draft's position with a new fix, or with null when there is no recent one. */
export async function locateCensusDraft(context: UserContext): Promise<void> {
  await updateCensusDraft(context, { position: null });
  const { fix } = await acquirePosition(context.location);
  // An old fix may be from another street, and would stay with the outlet for good.
  if (fix && isRecent(fix)) await updateCensusDraft(context, { position: fix });
}

export function discardCensusDraft(context: UserContext): Promise<void> {
  return updateCensusDraft(context, EMPTY_CENSUS_FORM);
}
