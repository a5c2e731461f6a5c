import type { ParseKeys } from 'i18next';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { KeyboardOverlay } from './KeyboardOverlay';

const DURATION_MS = 4000;
/** Clears the tab bar and a screen's bottom action. */
const BOTTOM_OFFSET = 76;

/** The namespaces that have messages for the snackbar. */
const NAMESPACES = ['common', 'census', 'profile', 'signIn', 'task', 'visit'] as const;

type MessageKey = ParseKeys<typeof NAMESPACES>;

/** It is translated on render, so a message on screen follows a change of language. */
type Content = { key: MessageKey } | { error: unknown };

interface SnackbarControls {
  showMessage: (key: MessageKey) => void;
  showError: (error: unknown) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation(NAMESPACES);
  const [message, setMessage] = useState<(Content & { id: number }) | null>(null);
  const getErrorMessage = useErrorMessage();
  const controls = useMemo<SnackbarControls>(() => {
    const showContent = (content: Content) =>
      setMessage((previous) => ({ ...content, id: (previous?.id ?? 0) + 1 }));
    return {
      showMessage: (key) => showContent({ key }),
      showError: (error) => showContent({ error }),
    };
  }, []);

  return (
    <SnackbarContext value={controls}>
      <Portal.Host>{children}</Portal.Host>
      <KeyboardOverlay>
        {message && (
          <Snackbar
            key={message.id}
            visible
            duration={DURATION_MS}
            onDismiss={() => setMessage(null)}
            wrapperStyle={styles.wrapper}
          >
            {'key' in message ? t(message.key) : getErrorMessage(message.error)}
          </Snackbar>
        )}
      </KeyboardOverlay>
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext);
  if (!controls) throw new Error('useSnackbar must be called inside SnackbarProvider');
  return controls;
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
});
