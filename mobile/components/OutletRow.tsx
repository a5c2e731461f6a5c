import type { Outlet } from '@shelfroute/core/records/outlet';
import { statusTones } from '@shelfroute/core/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTLET_ICONS } from '../constants/icons';
import { spacing } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { Icon } from './base/Icon';
import { ListRow } from './base/ListRow';
import { StatusLabel } from './base/StatusLabel';
import { Text } from './base/Text';

interface Props {
  outlet: Outlet;
  /** Replaces the last visit date. */
  caption?: string;
  /** By default an approved outlet has no label. */
  showsStatus?: boolean;
  onPress: () => void;
}

export function OutletRow({ outlet, caption, showsStatus, onPress }: Props) {
  const { t } = useTranslation(['outlets', 'domain']);
  const { formatDate } = useFormatters();
  const { name, address, status, last_visit_at } = outlet;
  const hasLabel = showsStatus ?? status !== 'approved';
  const lastVisit =
    last_visit_at === null
      ? t('neverVisited')
      : t('lastVisit', { date: formatDate(last_visit_at, 'withYear') });
  const detail = caption ?? lastVisit;

  return (
    <ListRow
      icon={OUTLET_ICONS[outlet.type]}
      tone={hasLabel ? statusTones[status] : 'primary'}
      title={name}
      label={[name, address, hasLabel && t(`domain:status.${status}`), detail]
        .filter(Boolean)
        .join(', ')}
      trailing={<Icon name="chevron-right" color="outline" />}
      onPress={onPress}
    >
      <Text color="muted" numberOfLines={2}>
        {address}
      </Text>
      <View style={styles.details}>
        {hasLabel && <StatusLabel status={status} />}
        <Text variant="caption" color="muted" style={styles.caption}>
          {detail}
        </Text>
      </View>
      {status === 'rejected' && Boolean(outlet.review_comment) && (
        <Text color="error" numberOfLines={3} style={styles.comment}>
          {outlet.review_comment}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginTop: spacing.xs,
  },
  caption: { flexShrink: 1 },
  comment: { marginTop: spacing.xs },
});
