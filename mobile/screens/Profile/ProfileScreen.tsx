import { LOCALES } from '@shelfroute/core/records/fields';
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { ChoiceGroup } from '../../components/base/ChoiceGroup';
import { TabHeader } from '../../components/base/Header';
import { Screen } from '../../components/base/Screen';
import { SectionTitle } from '../../components/base/SectionTitle';
import { useSnackbar } from '../../components/base/Snackbar';
import { Text } from '../../components/base/Text';
import { useSession, useSetLocale } from '../../hooks/useSession';
import { AccountCard } from './AccountCard';
import { LockSettingsCard } from './LockSettingsCard';
import { SignOutDialog } from './SignOutDialog';

export function ProfileScreen() {
  const { t } = useTranslation(['profile', 'common', 'domain']);
  const { organisation, locale } = useSession();
  const { showError } = useSnackbar();
  const setLocale = useSetLocale();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<TabHeader title={t('common:tabs.Profile')} subtitle={organisation.name} />}>
      <AccountCard />
      <SectionTitle>{t('language')}</SectionTitle>
      <ChoiceGroup
        label={t('language')}
        options={LOCALES.map((value) => ({ value, label: t(`domain:language.${value}`) }))}
        selectedValues={[locale]}
        onPress={(value) => setLocale.mutate(value, { onError: showError })}
      />
      <SectionTitle>{t('security')}</SectionTitle>
      <LockSettingsCard />
      <Button
        label={t('signOut.action')}
        icon="logout"
        variant="dangerText"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <Text variant="caption" color="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
      <SignOutDialog
        isVisible={isConfirmingSignOut}
        onDismiss={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
