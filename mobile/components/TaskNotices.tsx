import { isTaskDone } from '@shelfroute/core/dayProgress';
import { useTranslation } from 'react-i18next';

import type { LocalTask } from '../types/records';
import { Banner } from './base/Banner';

/** What the manager changed, asked to correct, or wrote as instructions. */
export function TaskNotices({ task }: { task: LocalTask }) {
  const { t } = useTranslation('task');

  return (
    <>
      {task.change && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t(`change.${task.change}`)}
          message={t(task.is_visit_open ? 'change.openVisit' : 'change.finishedVisit')}
        />
      )}
      {task.manager_comment && !isTaskDone(task) ? (
        <Banner
          tone="warning"
          icon="message-reply-text-outline"
          title={t('managerComment')}
          message={task.manager_comment}
        />
      ) : null}
      {task.instructions !== '' && (
        <Banner icon="information-outline" title={t('instructions')} message={task.instructions} />
      )}
    </>
  );
}
