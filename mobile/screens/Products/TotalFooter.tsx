import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import type { Action } from '../../components/base/States';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';

/** A longer total does not fit beside the button on a narrow phone. */
const MAX_INLINE_TOTAL_LENGTH = 12;

interface Props {
  caption: string;
  total: string;
  action: Action & { isDisabled?: boolean };
}

export function TotalFooter({ caption, total, action }: Props) {
  const isInline = total.length <= MAX_INLINE_TOTAL_LENGTH;
  return (
    <View style={[styles.footer, isInline && styles.inline]}>
      <View style={isInline && styles.figures}>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
      </View>
      <Button {...action} style={isInline && styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1 },
  action: { minWidth: 128, maxWidth: '55%' },
});
