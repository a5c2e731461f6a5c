import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { CameraProps } from '../../types/device';
import { EmptyState } from '../base/States';

interface Props extends Omit<CameraProps, 'onReady' | 'onError'> {
  /** Keeps the camera while the screen is hidden: iOS discards a capture when it is released. */
  isCapturing?: boolean;
  onReadyChange?: (isReady: boolean) => void;
  /** Drawn over the picture. */
  children?: ReactNode;
}

/** Holds the camera only while the screen is visible. */
export function Viewfinder({ isCapturing, onReadyChange, children, ...cameraProps }: Props) {
  const { t } = useTranslation(['media', 'common']);
  const { Camera } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);
  const isVisible = useIsScreenVisible();
  const isMounted = (isVisible || Boolean(isCapturing)) && !hasFailed;

  useEffect(() => {
    if (isMounted) return () => onReadyChange?.(false);
  }, [isMounted, onReadyChange]);

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="error"
        title={t('camera.failed')}
        message={t('camera.failedHint')}
        action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
        isOnDark
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isMounted && (
        <Camera
          {...cameraProps}
          onReady={() => onReadyChange?.(true)}
          onError={() => setHasFailed(true)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
});
