import { type Status, statusTones } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../constants/theme';
import { Text } from './Text';

export function Label({ text, tone = 'muted' }: { text: string; tone?: Tone }) {
  return (
    <View style={[styles.label, { backgroundColor: tones[tone].tint }]}>
      <Text variant="label" color={tone} isTabular>
        {text}
      </Text>
    </View>
  );
}

/** The label of a task, review or outlet status. */
export function StatusLabel({ status }: { status: Status }) {
  const { t } = useTranslation('domain');
  return <Label text={t(`status.${status}`)} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.label },
});
