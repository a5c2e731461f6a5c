import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CAPTURE_PERMISSION_ICONS, type CapturePermission } from '../../constants/icons';
import { usePermission } from '../../hooks/usePermission';
import { PermissionState } from '../base/States';

interface Props {
  name: CapturePermission;
  /** Why the permission is needed. */
  message: string;
  isOnDark?: boolean;
  children: ReactNode;
}

/** Asks for a permission on mount, and renders `children` only while it is granted. */
export function PermissionGate({ name, message, isOnDark, children }: Props) {
  const { t } = useTranslation('media');
  const { state, request, openSettings } = usePermission(name);
  // Android can show the prompt again after a denial.
  const isMissing = state === 'undetermined' || state === 'denied';

  useEffect(() => {
    if (isMissing) void request();
  }, [isMissing, request]);

  if (state === 'granted') return children;
  if (state !== 'denied') return null;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PermissionState
        icon={CAPTURE_PERMISSION_ICONS[name]}
        title={t(`permission.${name}`)}
        message={message}
        isOnDark={isOnDark}
        onOpenSettings={openSettings}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
