import { getOutletCoordinates, getOutletDistanceM } from '@shelfroute/core/dayProgress';
import type { Task } from '@shelfroute/core/records/task';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './base/Card';
import { IconButton } from './base/IconButton';
import { preventLineBreaks } from './base/preventLineBreaks';
import { useSnackbar } from './base/Snackbar';
import { Text } from './base/Text';
import { OutletLocationMap } from './OutletLocationMap';
import { spacing } from '../constants/theme';
import { useCurrentPosition } from '../hooks/useCurrentPosition';
import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../hooks/useFormatters';

/** A longer name is set in smaller type, so that it leaves room for the rest of the screen. */
const MAX_TITLE_LENGTH = 40;

type OutletFields = Pick<
  Task,
  'outlet_id' | 'outlet_name' | 'outlet_address' | 'outlet_lat' | 'outlet_lon'
>;

export function OutletCard({ outlet }: { outlet: OutletFields }) {
  const { t } = useTranslation('task');
  const { formatDistance } = useFormatters();
  const { showMessage } = useSnackbar();
  const { openDirections } = useDependencies();
  const position = useCurrentPosition();
  const coordinates = getOutletCoordinates(outlet);
  const distanceM = getOutletDistanceM(position, outlet);
  const { outlet_id: id, outlet_name: name, outlet_address: address } = outlet;
  const details = [
    address,
    distanceM !== null &&
      preventLineBreaks(t('distanceAway', { distance: formatDistance(distanceM) })),
    !coordinates && t('noCoordinates'),
  ];

  return (
    <Card isFlush>
      {coordinates && (
        <OutletLocationMap pin={{ id, name, address, ...coordinates }} position={position} />
      )}
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>{name}</Text>
          <Text color="muted">{details.filter(Boolean).join(' · ')}</Text>
        </View>
        {coordinates && (
          <IconButton
            icon="directions"
            color="primary"
            background="primaryTint"
            label={t('directions')}
            onPress={() =>
              void openDirections({ name, ...coordinates }).catch(() =>
                showMessage('task:noMapsApp'),
              )
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
