import { getRemainingDistanceM, isTaskDone } from '@shelfroute/core/dayProgress';
import type { Coordinates } from '@shelfroute/core/geo';
import { useTranslation } from 'react-i18next';

import { LabelledProgress } from '../../components/base/ProgressBar';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalTask } from '../../types/records';

export function DayProgress({
  tasks,
  position,
}: {
  tasks: LocalTask[];
  position: Coordinates | null;
}) {
  const { t } = useTranslation('today');
  const { formatDistance } = useFormatters();
  const doneCount = tasks.filter(isTaskDone).length;
  const remainingM = position ? Math.round(getRemainingDistanceM(position, tasks)) : 0;

  return (
    <LabelledProgress
      label={t('progress', { doneCount, count: tasks.length })}
      detail={
        remainingM > 0 ? t('distanceToGo', { distance: formatDistance(remainingM) }) : undefined
      }
      fraction={doneCount / tasks.length}
    />
  );
}
