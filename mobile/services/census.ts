import { EMPTY_CENSUS_FORM } from '@shelfroute/core/censusForm';
import { findPossibleDuplicates } from '@shelfroute/core/duplicates';
import { AppError } from '@shelfroute/core/errors';
import { toCoordinates } from '@shelfroute/core/geo';
import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import type { DeviceMediaItem } from '@shelfroute/core/records/media';
import {
  NEW_OUTLET_FIELDS,
  type Outlet,
  type OutletDetails,
  outletDetailsSchema,
} from '@shelfroute/core/records/outlet';
import { v4 as createUuid } from 'uuid';

import { changeCensusDraft } from '../database/censusDraft';
import { saveMediaItems } from '../database/mediaItems';
import { listNearbyOutlets, saveOutlets } from '../database/outlets';
import { queueMediaItems, queueRecord } from '../database/syncItems';
import type { SqlExecutor } from '../types/sql';
import { getAccount } from './account';
import type { UserContext } from './userContext';

export async function findDuplicateOutlets(
  sql: SqlExecutor,
  candidate: Pick<OutletDetails, 'name' | 'lat' | 'lon'>,
) {
  const position = toCoordinates(candidate.lat, candidate.lon);
  return position ? findPossibleDuplicates(candidate, await listNearbyOutlets(sql, position)) : [];
}

function parseDetails(details: OutletDetails): OutletDetails {
  const { data, error } = outletDetailsSchema.safeParse(details);
  if (error)
    throw new AppError('invalid_request', error.message, {
      field: String(error.issues[0]?.path[0]),
    });
  if ((data.lat === null) !== (data.lon === null))
    throw new AppError('invalid_request', 'lat and lon must both be set or both be null', {
      field: 'lat',
    });
  return data;
}

/** Turns the draft into a pending outlet with its facade photo, queues both, and returns its id. */
export async function saveCensusOutlet(
  context: UserContext,
  enteredDetails: OutletDetails,
): Promise<string> {
  const details = parseDetails(enteredDetails);
  const outletId = createUuid();
  await context.database.write(['outlets', 'queue', 'census'], async (sql) => {
    const { facadePhoto } = await changeCensusDraft(sql, EMPTY_CENSUS_FORM);
    if (!facadePhoto)
      throw new AppError('invalid_request', 'the census draft has no facadePhoto', {
        field: 'facade_media_id',
      });
    const photo: DeviceMediaItem = {
      ...facadePhoto,
      outlet_id: outletId,
      task_id: null,
      visit_id: null,
      question_id: null,
      lat: details.lat,
      lon: details.lon,
    };
    const { user } = await getAccount(sql);
    const outlet: Outlet = {
      ...details,
      ...NEW_OUTLET_FIELDS,
      id: outletId,
      org_id: user.org_id,
      owner_id: user.id,
      created_by: user.id,
      status: 'pending',
      facade_media_id: photo.id,
      region: user.region ?? UNASSIGNED_REGION,
      created_at: Date.now(),
    };
    await saveOutlets(sql, [outlet]);
    await saveMediaItems(sql, [photo]);
    await queueRecord(sql, { id: outletId, entity: 'outlet', revision: 1, depends_on_id: null });
    await queueMediaItems(sql, [photo]);
  });
  return outletId;
}
