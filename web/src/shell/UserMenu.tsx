import { Avatar, Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { mdiCheck, mdiLogout, mdiUnfoldMoreHorizontal } from '@mdi/js';
import { awaitResponse } from '@shelfroute/client/request';
import { type Locale, LOCALES } from '@shelfroute/core/records/fields';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { useTranslation } from 'react-i18next';

import { Icon } from '../components/Icon';
import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';
import { useSession } from '../hooks/useSession';
import { notifyError } from '../notifications';
import classes from './Shell.module.css';

export function UserMenu() {
  const { t } = useTranslation(['common', 'domain']);
  const { auth } = useDependencies();
  const { user, organisation, liteFirestore } = useSession();
  const { formatRegion } = useFormatters();

  function saveLocale(locale: Locale) {
    awaitResponse(updateDoc(doc(liteFirestore, 'users', user.id), { locale })).catch(notifyError);
  }

  return (
    <Menu position="top-start" width={240}>
      <Menu.Target>
        <UnstyledButton className={classes.account}>
          <Avatar name={user.full_name} color="primary" variant="filled" size={32} aria-hidden />
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} c="white" truncate>
              {user.full_name}
            </Text>
            <Text size="xs" truncate>
              {t(`domain:role.${user.role}`)}
              {user.region && ` · ${formatRegion(user.region)}`}
            </Text>
          </Box>
          <Icon path={mdiUnfoldMoreHorizontal} size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Box px="sm" py="xs">
          <Text size="sm" fw={600} truncate>
            {organisation.name}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {user.email}
          </Text>
        </Box>
        <Menu.Divider />
        <Menu.Label>{t('account.language')}</Menu.Label>
        {LOCALES.map((locale) => (
          <Menu.Item
            key={locale}
            lang={locale}
            rightSection={locale === user.locale && <Icon path={mdiCheck} size={16} />}
            onClick={() => saveLocale(locale)}
          >
            {t(`domain:language.${locale}`)}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<Icon path={mdiLogout} size={18} />}
          onClick={() => void auth.signOut()}
        >
          {t('account.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
