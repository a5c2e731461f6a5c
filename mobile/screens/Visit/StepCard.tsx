import type { TaskStep } from '@shelfroute/core/records/task';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { STEP_ICONS } from '../../constants/icons';
import { spacing } from '../../constants/theme';

const APPEARANCES = {
  done: { tone: 'success', mark: 'check-circle', markColor: 'success' },
  notDone: { tone: 'muted', mark: 'circle-outline', markColor: 'outline' },
  invalid: { tone: 'error', mark: 'alert-circle', markColor: 'error' },
  optional: { tone: 'muted', mark: 'chevron-right', markColor: 'muted' },
} as const;

interface Props {
  step: TaskStep;
  state: keyof typeof APPEARANCES;
  summary: string;
  onPress: () => void;
  children?: ReactNode;
}

export function StepCard({ step, state, summary, onPress, children }: Props) {
  const { t } = useTranslation(['visit', 'domain']);
  const { tone, mark, markColor } = APPEARANCES[state];
  const title = t(`domain:step.${step}`);

  return (
    <Card isFlush>
      <ListRow
        icon={STEP_ICONS[step]}
        tone={tone}
        title={title}
        subtitle={summary}
        subtitleColor={state === 'invalid' ? 'error' : 'muted'}
        label={`${title}, ${t(`stepState.${state}`)}, ${summary}`}
        trailing={<Icon name={mark} color={markColor} />}
        onPress={onPress}
      />
      {Boolean(children) && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
