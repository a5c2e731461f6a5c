import { useTranslation } from 'react-i18next';

import { IconButton } from '../base/IconButton';

export function TorchButton({ isOn, onChange }: { isOn: boolean; onChange(isOn: boolean): void }) {
  const { t } = useTranslation('media');
  return (
    <IconButton
      icon={isOn ? 'flashlight' : 'flashlight-off'}
      label={t(isOn ? 'camera.torchOff' : 'camera.torchOn')}
      color={isOn ? 'text' : 'inverse'}
      background={isOn ? 'inverse' : 'transparent'}
      onPress={() => onChange(!isOn)}
    />
  );
}
