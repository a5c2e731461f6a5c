import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  /** Rendered beside the title only, which leaves the full width to what is under it. */
  titleTrailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** The accessibility label of a pressable row. Defaults to its title and subtitle. */
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = 'muted',
  icon,
  tone,
  trailing,
  titleTrailing,
  children,
  onPress,
  label = [title, subtitle].filter(Boolean).join(', '),
}: Props) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={2} style={styles.text}>
            {title}
          </Text>
          {titleTrailing}
        </View>
        {Boolean(subtitle) && <Text color={subtitleColor}>{subtitle}</Text>}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
