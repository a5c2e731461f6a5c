import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Card, ListCard } from './Card';

const PULSE_DURATION_MS = 700;

interface Props {
  rowCount?: number;
  /** Gives each row its own card. */
  hasGaps?: boolean;
}

/** Placeholders in the shape of list rows. They pulse unless the user has reduced motion. */
export function Skeleton({ rowCount = 4, hasGaps }: Props) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const [allowsMotion, setAllowsMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setAllowsMotion(!isReduced));
  }, []);

  useEffect(() => {
    if (!allowsMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [allowsMotion, opacity]);

  const Row = hasGaps ? Card : View;
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.titleLine]} />
        <View style={styles.line} />
      </View>
    </Row>
  ));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, { opacity }]}
    >
      {hasGaps ? rows : <ListCard>{rows}</ListCard>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    backgroundColor: colors.mutedTint,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '80%', height: 12, borderRadius: 6, backgroundColor: colors.mutedTint },
  titleLine: { width: '55%', backgroundColor: colors.border },
});
