import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { KeyboardOverlay } from './KeyboardOverlay';

function renderOverOpenKeyboard() {
  // The module starts following the keyboard when it is first used.
  Keyboard.isVisible();
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
  render(<KeyboardOverlay>{null}</KeyboardOverlay>);
}

test('ends at a keyboard that was already open', () => {
  renderOverOpenKeyboard();

  expect(screen.root).toHaveStyle({ height: 500 });
});

test('fills the screen once the keyboard closes', () => {
  renderOverOpenKeyboard();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(screen.root).toHaveStyle({ height: '100%' });
});
