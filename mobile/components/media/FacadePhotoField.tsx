import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenMediaPreview } from '../../hooks/useOpenMediaPreview';
import type { ViewableMedia } from '../../types/media';
import { Button } from '../base/Button';
import { AddPhotoTile, PHOTO_TILE_STYLE } from './AddPhotoTile';
import { MediaTile } from './MediaTile';
import { PermissionBanner } from './PermissionBanner';

interface Props {
  photo: ViewableMedia | null;
  hasError?: boolean;
}

export function FacadePhotoField({ photo, hasError }: Props) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const openPreview = useOpenMediaPreview(photo ? [photo] : []);
  const openCamera = () => navigation.navigate('FacadeCamera');

  return (
    <View style={styles.field}>
      {photo ? (
        <View style={styles.row}>
          <MediaTile item={photo} index={0} onPress={openPreview} style={PHOTO_TILE_STYLE} />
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
