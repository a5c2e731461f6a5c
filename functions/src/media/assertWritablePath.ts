import { AppError } from '@shelfroute/core/errors';
import { idSchema } from '@shelfroute/core/records/fields';
import { getMediaStoragePath } from '@shelfroute/core/records/media';
import type { User } from '@shelfroute/core/records/user';

import { fetchRecord } from '../shared/collections';

/** Throws unless `storagePath` is a path of `caller` whose upload is not done. */
export async function assertWritablePath(caller: User, storagePath: string): Promise<void> {
  const { data: id } = idSchema.safeParse(storagePath.split('/').at(-1));
  const owner = { org_id: caller.org_id, owner_id: caller.id };
  if (!id || storagePath !== getMediaStoragePath({ ...owner, id })) {
    throw new AppError('forbidden', `storage_path is not a media path of user ${caller.id}`);
  }
  const item = await fetchRecord('mediaItems', id);
  if (item?.storage_path === storagePath && item.upload_state === 'done') {
    throw new AppError('forbidden', `media item ${id} has upload_state done`);
  }
}
