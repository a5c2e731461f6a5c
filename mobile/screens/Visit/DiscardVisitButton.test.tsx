import { render, screen, userEvent } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';

import { DiscardVisitButton } from './DiscardVisitButton';

const mockDiscard = jest.fn();
const mockShowError = jest.fn();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ dispatch: jest.fn() }),
}));
jest.mock('../../components/base/Snackbar', () => ({
  useSnackbar: () => ({ showError: mockShowError, showMessage: jest.fn() }),
}));
jest.mock('../../hooks/useVisits', () => ({
  useDiscardVisit: () => ({ mutateAsync: mockDiscard }),
}));

jest.useFakeTimers();
afterEach(() => jest.clearAllMocks());

async function openDialog() {
  render(<DiscardVisitButton visitId="visit-1" isDisabled={false} />, { wrapper: PaperProvider });
  await userEvent.press(screen.getByRole('button', { name: 'Started by mistake?' }));
}

test('discards nothing before the confirmation', async () => {
  await openDialog();

  expect(mockDiscard).not.toHaveBeenCalled();
});

test('shows why a confirmed discard failed', async () => {
  const error = new Error('the phone is offline');
  mockDiscard.mockRejectedValue(error);
  await openDialog();

  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(mockShowError).toHaveBeenCalledWith(error);
});
