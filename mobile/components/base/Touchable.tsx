import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label, has a role, and dims while pressed. */
export function Touchable({ label, role = 'button', style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
