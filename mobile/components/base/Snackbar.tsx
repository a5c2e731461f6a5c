import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { KeyboardOverlay } from './KeyboardOverlay';
import type { Action } from './States';

const DURATION_MS = 4000;
/** Clears the tab bar and a screen's bottom action. */
const BOTTOM_OFFSET = 76;

interface Message {
  id: number;
  text: string;
  action?: Action;
}

interface SnackbarControls {
  showMessage: (text: string, action?: Action) => void;
  showError: (error: unknown) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);
  const getErrorMessage = useErrorMessage();
  const controls = useMemo<SnackbarControls>(() => {
    const showMessage = (text: string, action?: Action) =>
      setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, text, action }));
    return { showMessage, showError: (error) => showMessage(getErrorMessage(error)) };
  }, [getErrorMessage]);

  return (
    <SnackbarContext value={controls}>
      <Portal.Host>{children}</Portal.Host>
      <KeyboardOverlay>
        {message && (
          <Snackbar
            key={message.id}
            visible
            duration={DURATION_MS}
            action={message.action}
            onDismiss={() => setMessage(null)}
            wrapperStyle={styles.wrapper}
          >
            {message.text}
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
