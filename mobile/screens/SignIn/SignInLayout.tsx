import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '../../assets/icon.png';
import { OfflineStrip } from '../../components/base/OfflineStrip';
import { Screen } from '../../components/base/Screen';
import { Text } from '../../components/base/Text';
import { radii, sizes, spacing } from '../../constants/theme';

interface Props {
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function SignInLayout({ title, message, footer, children }: Props) {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();

  return (
    <Screen
      header={
        <View style={{ paddingTop: insets.top }}>
          <OfflineStrip message={t('offline')} />
        </View>
      }
      footer={footer}
    >
      <View style={styles.brand}>
        <Image source={appIcon} style={styles.logo} aria-hidden />
        <View style={styles.brandText}>
          <Text variant="title" color="navy">
            {t('appName')}
          </Text>
          <Text color="muted">{t('tagline')}</Text>
        </View>
      </View>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text variant="bodyLarge" color="muted" style={styles.message}>
        {message}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.xl,
  },
  brandText: { flex: 1 },
  logo: { width: sizes.button, height: sizes.button, borderRadius: radii.control },
  message: { marginBottom: spacing.sm },
});
