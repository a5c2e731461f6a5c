import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'transparent',
  isDisabled,
  style,
}: Props) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
