import { archiveTemplateContract } from '@shelfroute/core/callables/templates';
import { AppError } from '@shelfroute/core/errors';

import { MANAGER_ROLES } from '../shared/access';
import {
  fetchRecords,
  getReference,
  queryOrganisation,
  runTransaction,
} from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';

export const archiveTemplate = defineCallable(
  archiveTemplateContract,
  { roles: MANAGER_ROLES },
  async ({ template_id, is_archived }, caller) => {
    const latestQuery = queryOrganisation('templates', caller.org_id)
      .where('template_id', '==', template_id)
      .where('is_latest', '==', true);
    await runTransaction(async (transaction) => {
      const [latest] = await fetchRecords(latestQuery, transaction);
      if (!latest) throw new AppError('not_found', `template ${template_id} does not exist`);
      transaction.update(getReference('templates', latest.id), { is_archived });
    });
    return {};
  },
);
