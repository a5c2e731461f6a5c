import { useNavigation } from '@react-navigation/native';
import { getOutletDistanceM, isTaskDone } from '@shelfroute/core/dayProgress';
import { getDay } from '@shelfroute/core/days';
import type { Coordinates } from '@shelfroute/core/geo';
import { TASK_STEPS } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { StatusLabel } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { STEP_ICONS } from '../../constants/icons';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSession } from '../../hooks/useSession';
import type { LocalTask } from '../../types/records';

interface Props {
  task: LocalTask;
  /** The day under which the card is listed. A time on another day is shown as its date. */
  day: string;
  position: Coordinates | null;
}

export function TaskCard({ task, day, position }: Props) {
  const { t } = useTranslation(['task', 'domain']);
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const timeZone = useSession().organisation.time_zone;
  const { formatTime, formatDate, formatDistance } = useFormatters();
  const formatDue = (instant: number) =>
    getDay(instant, timeZone) === day ? formatTime(instant) : formatDate(instant);
  const fromText = formatDue(task.due_from);
  const toText = formatDue(task.due_to);
  const distanceM = getOutletDistanceM(position, task);
  const location = [task.outlet_address, distanceM !== null && formatDistance(distanceM)]
    .filter(Boolean)
    .join(' · ');
  const steps = isTaskDone(task) ? [] : TASK_STEPS.filter((step) => task.steps.includes(step));
  const comment = task.status === 'returned' ? task.manager_comment : null;
  const notice = task.change ? t(`change.${task.change}`) : comment;
  const status = t(`domain:status.${task.status}`);

  return (
    <Touchable
      label={[task.outlet_name, status, fromText, location, notice].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Card style={styles.card}>
        <View style={styles.columns}>
          <View style={styles.times}>
            <Text variant="bodyStrong" isTabular>
              {fromText}
            </Text>
            {task.origin === 'planned' && (
              <Text variant="caption" color="muted" isTabular>
                {toText === fromText ? formatTime(task.due_to) : toText}
              </Text>
            )}
          </View>
          <View style={styles.details}>
            <View style={styles.titleRow}>
              <Text variant="heading" numberOfLines={2} style={styles.name}>
                {task.outlet_name}
              </Text>
              {!isNarrow && <StatusLabel status={task.status} />}
            </View>
            <Text color="muted" numberOfLines={2}>
              {location}
            </Text>
            {(isNarrow || steps.length > 0) && (
              <View style={[styles.steps, isNarrow && styles.narrowSteps]}>
                {isNarrow && <StatusLabel status={task.status} />}
                {steps.map((step) => (
                  <Icon key={step} name={STEP_ICONS[step]} size="md" />
                ))}
              </View>
            )}
          </View>
        </View>
        {Boolean(notice) && (
          <View style={styles.notice}>
            <Text color="warning" numberOfLines={3}>
              {notice}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  times: { minWidth: 44, paddingTop: 2 },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  name: { flex: 1, paddingTop: 1 },
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 2,
  },
  narrowSteps: { gap: spacing.xs, marginTop: spacing.xs },
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.label,
    backgroundColor: colors.warningTint,
  },
});
