import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

export const PHOTO_TILE_STYLE = { width: 88, height: 88, borderRadius: radii.control };

export function AddPhotoTile({ hasError, onPress }: { hasError?: boolean; onPress: () => void }) {
  const { t } = useTranslation('media');
  return (
    <Touchable
      label={t('add.photo')}
      onPress={() => onPress()}
      style={[PHOTO_TILE_STYLE, styles.tile, hasError && styles.invalid]}
    >
      <Icon name="camera-plus-outline" size="xl" color={hasError ? 'error' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  invalid: { borderColor: colors.error },
});
