import { publishTemplateContract } from '@shelfroute/core/callables/templates';
import { AppError } from '@shelfroute/core/errors';
import { getTemplateVersionId, type Template } from '@shelfroute/core/records/template';
import { getTemplateErrors } from '@shelfroute/core/templateValidation';
import { isEqual } from 'es-toolkit';

import { assertAccess, MANAGER_ROLES } from '../shared/access';
import { fetchRecord, getReference, requireRecord, runTransaction } from '../shared/collections';
import { defineCallable } from '../shared/defineCallable';

/** Keeps the event of `onTemplateCreated` below the 512 KB that Cloud Functions delivers. */
const MAX_TEMPLATE_BYTES = 400_000;

type TemplateContent = Pick<Template, 'title' | 'questions'>;

function assertValidContent(content: TemplateContent): void {
  const [error] = getTemplateErrors(content);
  if (error)
    throw new AppError('invalid_request', `${error.path}: ${error.code}`, { field: error.path });
  if (Buffer.byteLength(JSON.stringify(content)) > MAX_TEMPLATE_BYTES)
    throw new AppError('template_too_large', `template exceeds ${MAX_TEMPLATE_BYTES} bytes`);
}

function hasSameContent(first: TemplateContent, second: TemplateContent): boolean {
  return first.title === second.title && isEqual(first.questions, second.questions);
}

export const publishTemplate = defineCallable(
  publishTemplateContract,
  { roles: MANAGER_ROLES },
  async (request, caller) => {
    assertValidContent(request);
    const id = getTemplateVersionId(request.template_id, request.version);
    const previousId = getTemplateVersionId(request.template_id, request.version - 1);

    await runTransaction(async (transaction) => {
      const stored = await fetchRecord('templates', id, transaction);
      if (stored) {
        assertAccess(caller, stored);
        if (hasSameContent(stored, request)) return;
        throw new AppError('version_conflict', `template ${id} exists with other content`);
      }
      if (request.version > 1) {
        assertAccess(caller, await requireRecord('templates', previousId, transaction));
        transaction.update(getReference('templates', previousId), { is_latest: false });
      }
      transaction.create(getReference('templates', id), {
        ...request,
        id,
        org_id: caller.org_id,
        is_latest: true,
        is_archived: false,
        created_at: Date.now(),
      });
    });
    return {};
  },
);
