import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { colors, radii, spacing } from '../../constants/theme';
import { Button } from './Button';
import { KeyboardOverlay } from './KeyboardOverlay';
import { Text } from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message?: string;
  onDismiss: () => void;
  /** Rendered in a portal, outside the navigator: route hooks are unavailable here. */
  children?: ReactNode;
}

/** A modal card at the bottom of the screen, above the keyboard and within reach of a thumb. */
export function Dialog({ isVisible, title, message, onDismiss, children }: Props) {
  const { t } = useTranslation();

  return (
    <Portal>
      <KeyboardOverlay>
        <Modal
          visible={isVisible}
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('close')}
          style={styles.overlay}
          contentContainerStyle={styles.container}
        >
          <ScrollView
            role="dialog"
            aria-label={title}
            keyboardShouldPersistTaps="handled"
            style={styles.card}
            contentContainerStyle={styles.content}
          >
            <View style={styles.titles}>
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
              {Boolean(message) && <Text color="muted">{message}</Text>}
            </View>
            {children}
          </ScrollView>
        </Modal>
      </KeyboardOverlay>
    </Portal>
  );
}

interface ConfirmDialogProps extends Props {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  onConfirm,
  children,
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Dialog {...props}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={props.onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  container: { flexShrink: 1 },
  card: {
    flexGrow: 0,
    margin: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
  },
  titles: { gap: spacing.xs },
  content: { padding: spacing.lg, gap: spacing.md },
});
