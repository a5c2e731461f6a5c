import { useEffect, useState } from 'react';

/** Returns focus to the opener of a dialog that closes by unmounting, which Mantine does not do. */
export function useRestoreFocus(): void {
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}
