import { Anchor, Group, Stack, Text } from '@mantine/core';
import { LOCALES } from '@shelfroute/core/records/fields';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '../../components/Logo';
import { usePageTitle } from '../../hooks/usePageTitle';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { RouteIllustration } from './RouteIllustration';
import classes from './SignInPage.module.css';
import type { SentCode } from './useRequestCode';

export function SignInPage() {
  const { t, i18n } = useTranslation(['signIn', 'domain']);
  usePageTitle(t('title'));
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isEditingEmail, setIsEditingEmail] = useState(false);

  function showCodeForm(code: SentCode) {
    setSentCode(code);
    setIsEditingEmail(false);
  }

  return (
    <div className={classes.root}>
      <header className={classes.brand}>
        <Logo />
        <Stack gap="xs" className={classes.introduction}>
          <RouteIllustration />
          <Text size="xl" fw={700} lh={1.2} mt="lg">
            {t('headline')}
          </Text>
          <Text opacity={0.8}>{t('description')}</Text>
        </Stack>
      </header>
      <main className={classes.main}>
        <Stack gap="xl" w={380} maw="100%">
          {sentCode && !isEditingEmail ? (
            <CodeForm
              key={sentCode.resendAt}
              sentCode={sentCode}
              onResent={showCodeForm}
              onChangeEmail={() => setIsEditingEmail(true)}
            />
          ) : (
            <EmailForm initialEmail={sentCode?.email ?? ''} onSent={showCodeForm} />
          )}
          <Group>
            {LOCALES.map((locale) => (
              <Anchor
                key={locale}
                component="button"
                size="sm"
                lang={locale}
                c={locale === i18n.language ? 'black' : 'dimmed'}
                fw={locale === i18n.language ? 600 : 400}
                aria-pressed={locale === i18n.language}
                onClick={() => void i18n.changeLanguage(locale)}
              >
                {t(`domain:language.${locale}`)}
              </Anchor>
            ))}
          </Group>
        </Stack>
      </main>
    </div>
  );
}
