import { archiveTemplateContract } from '@shelfroute/core/callables/templates';
import { AppError } from '@shelfroute/core/errors';

import { MANAGER_ROLES } from '../shared/access';
import { getReference, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';
import { fetchLatestTemplate } from './fetchLatestTemplate';

export const archiveTemplate = defineCallable(
  archiveTemplateContract,
  { roles: MANAGER_ROLES },
  async ({ template_id, is_archived }, caller) => {
    await runTransaction(async (transaction) => {
      const latest = await fetchLatestTemplate(caller.org_id, template_id, transaction);
      if (!latest) throw new AppError('not_found', `template ${template_id} does not exist`);
      transaction.update(getReference('templates', latest.id), { is_archived });
    });
    return {};
  },
);
