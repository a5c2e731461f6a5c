import { NavigationContainer } from '@react-navigation/native';
import { AppError } from '@shelfroute/core/errors';
import { buildOrganisation, buildUser } from '@shelfroute/dev/testing/builders';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import { SnackbarProvider } from '../../components/base/Snackbar';
import { SignedInContext } from '../../hooks/sessionContexts';
import { createQueryClient } from '../../hooks/useLocalQuery';
import { createAppStore } from '../../store/store';
import { TodayScreen } from './TodayScreen';

jest.mock('../../hooks/useCurrentPosition');
jest.mock('../../hooks/usePermission', () => ({ usePermission: () => ({ state: 'granted' }) }));
jest.useFakeTimers();

const EMPTY_DATABASE = { read: (work) => work({ getAll: async () => [] }) };

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));
const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

/** Renders Today for a session that refreshes with `refresh`, and pulls its list down. */
async function pullToRefresh(refresh) {
  const context = { database: EMPTY_DATABASE, deviceEvents: { onForeground: () => () => {} } };
  const account = { user: buildUser(), organisation: buildOrganisation(), locale: 'en' };
  render(
    <Provider store={createAppStore()}>
      <QueryClientProvider client={createQueryClient()}>
        <SignedInContext value={{ session: { context, refresh }, account }}>
          <PaperProvider>
            <SnackbarProvider>
              <NavigationContainer>
                <TodayScreen />
              </NavigationContainer>
            </SnackbarProvider>
          </PaperProvider>
        </SignedInContext>
      </QueryClientProvider>
    </Provider>,
  );
  await flushUpdates();
  fireEvent(getRefreshControl(), 'refresh');
  await flushUpdates();
}

test('a pull refreshes the session', async () => {
  const refresh = jest.fn(async () => {});

  await pullToRefresh(refresh);

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('the spinner stays while the server has not answered', async () => {
  await pullToRefresh(() => new Promise(() => {}));

  expect(getRefreshControl().props.refreshing).toBe(true);
});

test('the spinner stops once the server has answered', async () => {
  await pullToRefresh(async () => {});

  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('a pull that fails says why', async () => {
  await pullToRefresh(() => Promise.reject(new AppError('unreachable', 'the phone is offline')));

  expect(screen.getByText(/^Can't reach the server/)).toBeOnTheScreen();
});
