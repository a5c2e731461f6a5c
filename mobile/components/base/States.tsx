import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  isOnDark?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  isOnDark,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} size="xl" color={tone} />
      </View>
      <Text variant="heading" color={isOnDark ? 'inverse' : 'text'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={isOnDark ? 'inverseMuted' : 'muted'} align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

interface PermissionStateProps extends Pick<
  EmptyStateProps,
  'icon' | 'title' | 'message' | 'isOnDark'
> {
  onOpenSettings: () => void;
}

export function PermissionState({ onOpenSettings, ...props }: PermissionStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      tone="warning"
      action={{ label: t('openSettings'), onPress: onOpenSettings }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  circle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  action: { minWidth: 140, marginTop: spacing.sm },
});
