import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle-outline" size="md" color="error" />
      <Text color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
