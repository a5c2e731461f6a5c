import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text variant="label" color="muted" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs },
});
