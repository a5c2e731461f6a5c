import { callFunction } from '@shelfroute/client/callFunction';
import { AppError } from '@shelfroute/core/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { SnackbarProvider } from '../../components/base/Snackbar';
import { SessionManagerContext } from '../../hooks/sessionContexts';
import { createQueryClient } from '../../hooks/useLocalQuery';
import { createAppStore } from '../../store/store';
import { SignInScreen } from './SignInScreen';

jest.mock('@shelfroute/client/callFunction');
jest.useFakeTimers();

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

beforeEach(() => {
  callFunction.mockReset().mockResolvedValue({ resend_delay_s: 60 });
  render(
    <Provider store={createAppStore()}>
      <QueryClientProvider client={createQueryClient()}>
        <SessionManagerContext value={{ dependencies: { firebase: {} } }}>
          <SafeAreaProvider initialMetrics={SAFE_AREA}>
            <SnackbarProvider>
              <SignInScreen />
            </SnackbarProvider>
          </SafeAreaProvider>
        </SessionManagerContext>
      </QueryClientProvider>
    </Provider>,
  );
});

function submitEmail(email = 'anna@example.com') {
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('points out an incomplete address', () => {
  submitEmail('anna@');

  expect(screen.getByText('Enter an address like name@company.com.')).toBeOnTheScreen();
});

test('tells an unknown user to ask for an invitation', async () => {
  callFunction.mockRejectedValue(new AppError('unknown_user', 'no such user'));

  submitEmail();

  expect(await screen.findByText('Ask your administrator for an invitation.')).toBeOnTheScreen();
});

test.each(['timeout', 'unreachable'])('offers Retry after the error %s', async (code) => {
  callFunction.mockRejectedValue(new AppError(code, code));

  submitEmail();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test.each([
  ['wrong_code', "That code isn't right. Attempts left: 4."],
  ['code_expired', 'That code has expired. Request a new one.'],
])('explains the error %s once six digits are entered', async (code, expectedMessage) => {
  submitEmail();
  const codeField = await screen.findByLabelText('Six-digit code');
  callFunction.mockRejectedValue(new AppError(code, code, { remaining_attempt_count: 4 }));

  fireEvent.changeText(codeField, '123 456');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('holds back a new code until the resend delay has passed', async () => {
  submitEmail();

  expect(await screen.findByRole('button', { name: 'New code in 1:00' })).toBeDisabled();
});
