import { AppError } from '@shelfroute/core/errors';
import { act, renderHook, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../../locales/i18n';
import { SnackbarProvider, useSnackbar } from './Snackbar';

jest.useFakeTimers();
beforeEach(() => i18n.changeLanguage('en'));

function renderSnackbar() {
  const wrapper = ({ children }) => (
    <PaperProvider>
      <SnackbarProvider>{children}</SnackbarProvider>
    </PaperProvider>
  );
  return renderHook(useSnackbar, { wrapper }).result.current;
}

test('a message on screen follows a change of language', async () => {
  const { showMessage } = renderSnackbar();
  act(() => showMessage('visit:finished'));

  await act(() => i18n.changeLanguage('ru'));

  expect(screen.getByText('Визит завершён.')).toBeOnTheScreen();
});

test('an error on screen follows a change of language', async () => {
  const { showError } = renderSnackbar();
  act(() => showError(new AppError('timeout', 'the request timed out')));

  await act(() => i18n.changeLanguage('ru'));

  expect(screen.getByText(/^Сервер/)).toBeOnTheScreen();
});
