import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useAudioCapture } from './useAudioCapture';

const mockAddMedia = jest.fn();
let mockRecorder;
let mockIsVisible;

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ goBack: jest.fn() }),
  usePreventRemove: jest.fn(),
}));
jest.mock('../components/base/Snackbar', () => ({ useSnackbar: () => ({ showError: jest.fn() }) }));
jest.mock('./useDependencies', () => ({
  useDependencies: () => ({ useAudioRecorder: () => mockRecorder }),
}));
jest.mock('./useIsScreenVisible', () => ({ useIsScreenVisible: () => mockIsVisible }));
jest.mock('./useVisitEditor', () => ({ useVisitEditor: () => ({ addMedia: mockAddMedia }) }));

// By default React Query notifies in a timer, which fires after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

async function renderRecording() {
  mockAddMedia.mockReset();
  mockIsVisible = true;
  mockRecorder = {
    isInterrupted: false,
    durationS: 12,
    start: async () => undefined,
    stop: async () => ({ uri: 'file:///note.m4a', durationS: mockRecorder.durationS }),
  };
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  const hook = renderHook(() => useAudioCapture('visit-1'), { wrapper });
  await act(async () => hook.result.current.start());
  return hook;
}

function expectSavedDuration(durationS) {
  expect(mockAddMedia.mock.calls).toEqual([
    [expect.objectContaining({ uri: 'file:///note.m4a', durationS })],
  ]);
}

test('saves the recording when a call interrupts it', async () => {
  const { rerender } = await renderRecording();

  mockRecorder.isInterrupted = true;
  await act(async () => rerender());

  expectSavedDuration(12);
});

test('saves the recording when the app goes to the background', async () => {
  const { rerender } = await renderRecording();

  mockIsVisible = false;
  await act(async () => rerender());

  expectSavedDuration(12);
});

test('saves the recording when it reaches five minutes', async () => {
  const { rerender } = await renderRecording();

  mockRecorder.durationS = 300.6;
  await act(async () => rerender());

  expectSavedDuration(300);
});

test('saves once when stop is pressed twice', async () => {
  const { result } = await renderRecording();

  await act(async () => {
    result.current.stop();
    result.current.stop();
  });

  expectSavedDuration(12);
});

test('discards a recording that is shorter than a second', async () => {
  const { result } = await renderRecording();
  mockRecorder.durationS = 0.3;

  await act(async () => result.current.stop());

  expect(mockAddMedia).not.toHaveBeenCalled();
});
