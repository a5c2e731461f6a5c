import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useMedia } from '../../hooks/useMedia';
import { useOpenMediaPreview } from '../../hooks/useOpenMediaPreview';
import type { MediaTarget } from '../../types/media';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { MediaTile } from './MediaTile';
import { PermissionBanner } from './PermissionBanner';

const TILE_SIZE = 88;

interface Props {
  target: MediaTarget;
  maxCount?: number;
  hasError?: boolean;
}

/** The photos of a question, a facade or a not-possible visit, with a tile that opens the camera. */
export function PhotoField({ target, maxCount, hasError }: Props) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const { data: items = [] } = useMedia(target);
  const photos = items.filter(({ kind }) => kind === 'photo');
  const openPreview = useOpenMediaPreview(photos, true);

  return (
    <View style={styles.field}>
      <View style={styles.tiles}>
        {photos.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            index={index}
            onPress={openPreview}
            style={styles.tile}
          />
        ))}
        {photos.length < (maxCount ?? Infinity) && (
          <Touchable
            label={t('add.photo')}
            onPress={() => navigation.navigate('Camera', { target, mode: 'photo', maxCount })}
            style={[styles.tile, styles.addTile, hasError && styles.invalid]}
          >
            <Icon name="camera-plus-outline" size="xl" color={hasError ? 'error' : 'primary'} />
          </Touchable>
        )}
      </View>
      <PermissionBanner name="camera" message={t('permission.cameraPurpose')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  invalid: { borderColor: colors.error },
});
