import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { ListRow } from '../../components/base/ListRow';
import { useLockMutation, useLockSettings } from '../../hooks/useAppLock';
import { useBiometrics } from '../../hooks/useBiometrics';
import { SwitchRow } from './SwitchRow';

export function LockSettingsCard() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const biometrics = useBiometrics();
  const { data: settings } = useLockSettings();

  const setUsesBiometrics = useLockMutation(async (lock, isOn: boolean) => {
    await lock.setUsesBiometrics(isOn && (await biometrics.authenticate()));
  });

  return (
    <ListCard>
      <SwitchRow
        icon="lock-outline"
        title={t('lock.title')}
        subtitle={t('lock.hint')}
        isOn={Boolean(settings)}
        onChange={(isOn) => navigation.navigate('PinSetup', { action: isOn ? 'create' : 'remove' })}
      />
      {settings && biometrics.isAvailable && (
        <SwitchRow
          icon="fingerprint"
          title={t('lock.biometrics')}
          subtitle={t('lock.biometricsHint')}
          isOn={settings.usesBiometrics}
          onChange={setUsesBiometrics.mutate}
        />
      )}
      {settings && (
        <ListRow
          icon="dialpad"
          title={t('lock.changePin')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('PinSetup', { action: 'change' })}
        />
      )}
    </ListCard>
  );
}
