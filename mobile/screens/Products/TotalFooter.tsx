import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import type { Action } from '../../components/base/States';
import { Text } from '../../components/base/Text';
import { spacing } from '../../constants/theme';

interface Props {
  caption: string;
  total: string;
  action: Action & { isDisabled?: boolean };
}

export function TotalFooter({ caption, total, action }: Props) {
  return (
    <View style={styles.footer}>
      <View style={styles.figures}>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {total}
        </Text>
      </View>
      <Button {...action} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  figures: { flex: 1 },
  action: { minWidth: 128, maxWidth: '55%' },
});
