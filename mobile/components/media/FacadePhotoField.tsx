import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { CapturedFile } from '../../types/records';
import { Button } from '../base/Button';
import { AddPhotoTile, PHOTO_TILE_STYLE } from './AddPhotoTile';
import { PermissionBanner } from './PermissionBanner';

interface Props {
  /** The `facadePhoto` parameter of the NewOutlet route, which the camera sets. */
  photo: CapturedFile | undefined;
  hasError?: boolean;
}

export function FacadePhotoField({ photo, hasError }: Props) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const openCamera = () => navigation.navigate('FacadeCamera');

  return (
    <View style={styles.field}>
      {photo ? (
        <View style={styles.row}>
          <Image source={photo.uri} alt={t('facade.title')} style={PHOTO_TILE_STYLE} />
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
