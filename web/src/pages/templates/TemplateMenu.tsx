import { mdiArchiveArrowUpOutline, mdiArchiveOutline, mdiContentCopy } from '@mdi/js';
import { archiveTemplateContract } from '@shelfroute/core/callables/templates';
import type { Template } from '@shelfroute/core/records/template';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { RowMenu } from '../../components/RowMenu';
import { useCallable } from '../../hooks/useCallable';
import { useToggleAction } from '../../hooks/useToggleAction';

export function TemplateMenu({ template }: { template: Template }) {
  const { template_id, title, is_archived } = template;
  const { t } = useTranslation('templates');
  const navigate = useNavigate();

  const archive = useCallable(archiveTemplateContract, {
    successMessage: (_, request) =>
      t(request.is_archived ? 'archive.done' : 'restore.done', { title }),
  });
  const toggleAction = useToggleAction({
    isEnabled: !is_archived,
    enable: { label: t('restore.action'), icon: mdiArchiveArrowUpOutline },
    disable: {
      label: t('archive.action'),
      icon: mdiArchiveOutline,
      title: t('archive.title'),
      message: t('archive.message', { title }),
    },
    onChange: (isEnabled) => archive.mutate({ template_id, is_archived: !isEnabled }),
  });

  return (
    <RowMenu
      label={t('actionsFor', { title })}
      onEdit={() => void navigate(`/templates/${template_id}`)}
      actions={[
        {
          label: t('duplicate'),
          icon: mdiContentCopy,
          onClick: () => void navigate(`/templates/new?copy=${template_id}`),
        },
        toggleAction,
      ]}
    />
  );
}
