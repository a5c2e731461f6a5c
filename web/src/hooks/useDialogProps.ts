import { useModals } from '@mantine/modals';
import { useEffect, useState } from 'react';

/**
 * Returns the props of a dialog that is open while it is mounted. It yields the keyboard to a
 * confirmation above it, and returns focus to its opener on unmounting, which Mantine does not do.
 */
export function useDialogProps() {
  const isConfirming = useModals().modals.length > 0;
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
  return { opened: true, closeOnEscape: !isConfirming, trapFocus: !isConfirming };
}
