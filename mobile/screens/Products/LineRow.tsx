import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { spacing } from '../../constants/theme';

interface Props {
  name: string;
  /** Shown opposite the name. */
  trailing: ReactNode;
  details: ReactNode;
  stepper: ReactNode;
  onPress: () => void;
}

/** The layout of a stock or order line. */
export function LineRow({ name, trailing, details, stepper, onPress }: Props) {
  const { t } = useTranslation('visit');

  return (
    <View style={styles.line}>
      <Touchable
        label={t('products.edit', { productName: name })}
        hitSlop={{ top: spacing.md }}
        onPress={onPress}
        style={styles.titleRow}
      >
        <Text variant="heading" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        {trailing}
      </Touchable>
      <View style={styles.detailsRow}>
        <View style={styles.fill}>{details}</View>
        {stepper}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A large amount moves under the name.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1, flexBasis: 130 },
  detailsRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
