import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/base/Touchable';
import { colors, radii } from '../../constants/theme';

const RING_SIZE = 76;
const DISC_SIZE = 60;
const STOP_SIZE = 30;

interface Props {
  action: 'takePhoto' | 'startRecording' | 'stopRecording';
  isDisabled: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function ShutterButton({ action, isDisabled, isLoading, onPress }: Props) {
  const { t } = useTranslation('media');
  return (
    <Touchable
      label={t(action)}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      {isLoading ? <ActivityIndicator color={colors.inverse} /> : <View style={styles[action]} />}
    </Touchable>
  );
}

const disc = { width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2 };

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.inverse,
    borderWidth: 4,
    borderRadius: RING_SIZE / 2,
  },
  disabled: { opacity: 0.4 },
  takePhoto: { ...disc, backgroundColor: colors.inverse },
  startRecording: { ...disc, backgroundColor: colors.error },
  stopRecording: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    borderRadius: radii.label,
    backgroundColor: colors.error,
  },
});
