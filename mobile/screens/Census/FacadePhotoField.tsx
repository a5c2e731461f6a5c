import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { AddPhotoTile, PHOTO_TILE_STYLE } from '../../components/media/AddPhotoTile';
import { MediaTile } from '../../components/media/MediaTile';
import { PermissionBanner } from '../../components/media/PermissionBanner';
import { spacing } from '../../constants/theme';
import { useOpenMediaViewer } from '../../hooks/useOpenMediaViewer';
import type { ViewableMedia } from '../../types/media';

interface Props {
  photo: ViewableMedia | null;
  hasError?: boolean;
}

export function FacadePhotoField({ photo, hasError }: Props) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const openViewer = useOpenMediaViewer(photo ? [photo] : []);
  const openCamera = () => navigation.navigate('FacadeCamera');

  return (
    <View style={styles.field}>
      {photo ? (
        <View style={styles.row}>
          <MediaTile item={photo} index={0} onPress={openViewer} style={PHOTO_TILE_STYLE} />
          <Button
            label={t('facade.retake')}
            icon="camera-retake-outline"
            variant="text"
            onPress={openCamera}
          />
        </View>
      ) : (
        <AddPhotoTile hasError={hasError} onPress={openCamera} />
      )}
      <PermissionBanner name="camera" message={t('permission.cameraPurpose')} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
