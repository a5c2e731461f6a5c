import { deleteMediaFileContract } from '@shelfroute/core/callables/media';

import { defineCallable } from '../shared/defineCallable';
import { getObjectStorage } from '../shared/objectStorage';
import { assertWritablePath } from './assertWritablePath';

export const deleteMediaFile = defineCallable(
  deleteMediaFileContract,
  { roles: ['worker'] },
  async ({ storage_path }, caller) => {
    await assertWritablePath(caller, storage_path);
    await getObjectStorage().deleteObject(storage_path);
    return {};
  },
);
