import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useMedia } from '../../hooks/useMedia';
import { useOpenMediaViewer } from '../../hooks/useOpenMediaViewer';
import type { MediaTarget } from '../../types/media';
import { AddPhotoTile, PHOTO_TILE_STYLE } from './AddPhotoTile';
import { MediaTile } from './MediaTile';
import { PermissionBanner } from './PermissionBanner';

/** The photos of a question or of a not-possible visit, with a tile that opens the camera. */
export function PhotoField({ target, hasError }: { target: MediaTarget; hasError?: boolean }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const photos = useMedia(target).items?.filter(({ kind }) => kind === 'photo');
  const openViewer = useOpenMediaViewer(photos, target.visitId);

  return (
    <View style={styles.field}>
      <View style={styles.tiles}>
        {photos?.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            index={index}
            onPress={openViewer}
            style={PHOTO_TILE_STYLE}
          />
        ))}
        <AddPhotoTile
          hasError={hasError}
          onPress={() => navigation.navigate('Camera', { target, mode: 'photo' })}
        />
      </View>
      <PermissionBanner name="camera" message={t('permission.cameraPurpose')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
