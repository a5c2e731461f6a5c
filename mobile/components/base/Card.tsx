import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

interface Props extends ViewProps {
  /** Removes the padding, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: Props) {
  return <View style={[styles.card, !isFlush && styles.padded, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface SegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: SegmentProps) {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastSegment: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
