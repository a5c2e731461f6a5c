import { UNASSIGNED_REGION } from '@shelfroute/core/records/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/base/Card';
import { Label } from '../../components/base/StatusLabel';
import { Text } from '../../components/base/Text';
import { colors, spacing } from '../../constants/theme';
import { useSession } from '../../hooks/useSession';

const AVATAR_SIZE = 56;

function getInitials(fullName: string): string {
  const words = fullName.split(/\s+/).slice(0, 2);
  return words.map(([initial]) => initial?.toUpperCase()).join('');
}

export function AccountCard() {
  const { t } = useTranslation('domain');
  const { user } = useSession();

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="inverse">
          {getInitials(user.full_name)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="title" numberOfLines={3}>
          {user.full_name}
        </Text>
        <Text color="muted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <View style={styles.labels}>
          <Label text={t(`role.${user.role}`)} tone="primary" />
          {user.region !== UNASSIGNED_REGION && <Label text={user.region ?? t('region.all')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
  details: { flex: 1 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
