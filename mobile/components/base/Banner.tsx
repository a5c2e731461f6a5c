import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import type { Action } from './States';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  /** Rendered under the message when there is a title, and beside it otherwise. */
  action?: Action;
}

/** An inline notice on a tinted background. */
export function Banner({ icon, message, title, tone = 'primary', action }: Props) {
  const actionButton = action && (
    <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
      <Text variant="bodyStrong" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.banner, !title && styles.centred, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size="md" color={tone} />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'body' : 'bodyMedium'} color={tone}>
          {message}
        </Text>
        {Boolean(title) && actionButton}
      </View>
      {!title && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  centred: { alignItems: 'center' },
  text: { flex: 1, gap: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
