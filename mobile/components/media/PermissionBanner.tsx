import { useTranslation } from 'react-i18next';

import { CAPTURE_PERMISSION_ICONS, type CapturePermission } from '../../constants/icons';
import { usePermission } from '../../hooks/usePermission';
import { Banner } from '../base/Banner';

/** Renders nothing unless the permission is denied. */
export function PermissionBanner({ name, message }: { name: CapturePermission; message: string }) {
  const { t } = useTranslation(['media', 'common']);
  const { state, openSettings } = usePermission(name);
  if (state !== 'denied') return null;

  return (
    <Banner
      tone="warning"
      icon={CAPTURE_PERMISSION_ICONS[name]}
      title={t(`permission.${name}`)}
      message={message}
      action={{ label: t('common:openSettings'), onPress: openSettings }}
    />
  );
}
