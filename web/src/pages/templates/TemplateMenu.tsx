import {
  mdiArchiveArrowUpOutline,
  mdiArchiveOutline,
  mdiContentCopy,
  mdiPencilOutline,
} from '@mdi/js';
import { archiveTemplateContract } from '@shelfroute/core/callables/templates';
import type { Template } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useConfirm } from '../../hooks/useConfirm';

export function TemplateMenu({ template }: { template: Template }) {
  const { template_id, title, is_archived } = template;
  const { t } = useTranslation(['templates', 'common']);
  const navigate = useNavigate();
  const confirm = useConfirm();
  const archive = useCallable(archiveTemplateContract, {
    successMessage: (_, request) =>
      t(request.is_archived ? 'archive.done' : 'restore.done', { title }),
  });

  function requestArchival() {
    confirm({
      title: t('archive.title'),
      message: t('archive.message', { title }),
      confirmLabel: t('archive.action'),
      isDestructive: true,
      onConfirm: () => archive.mutate({ template_id, is_archived: true }),
    });
  }

  return (
    <RowMenu
      label={t('actionsFor', { title })}
      actions={[
        {
          label: t('common:action.edit'),
          icon: mdiPencilOutline,
          onClick: () => void navigate(`/templates/${template_id}`),
        },
        {
          label: t('duplicate'),
          icon: mdiContentCopy,
          onClick: () => void navigate(`/templates/new?copy=${template_id}`),
        },
        is_archived
          ? {
              label: t('restore.action'),
              icon: mdiArchiveArrowUpOutline,
              onClick: () => archive.mutate({ template_id, is_archived: false }),
            }
          : {
              label: t('archive.action'),
              icon: mdiArchiveOutline,
              isDestructive: true,
              onClick: requestArchival,
            },
      ]}
    />
  );
}
