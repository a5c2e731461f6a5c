import { type ReactNode, useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

function subscribeToKeyboard(onChange: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTop(): number | undefined {
  return Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined;
}

/** A touch-transparent layer that ends at the keyboard, for absolutely positioned children. */
export function KeyboardOverlay({ children }: { children: ReactNode }) {
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted, as after a search.
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);

  // iOS reports a top of 0 when "Prefer Cross-Fade Transitions" is on.
  return <View style={[styles.layer, { height: keyboardTop || '100%' }]}>{children}</View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
