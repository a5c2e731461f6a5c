import { afterEach, expect, test, vi } from 'vitest';

import { DirectoryStore } from './directoryStore';

const APPLE = { id: 'a', name: 'Apple' };
const PEAR = { id: 'p', name: 'Pear' };

const buildCursor = (seconds) => ({ seconds, nanoseconds: 0, id: '' });

async function openStore({
  cached = null,
  download = async (cursor) => (cursor ? { records: [], cursor } : buildSnapshot([PEAR, APPLE])),
} = {}) {
  vi.useFakeTimers();
  const stopListening = vi.fn();
  const source = {
    cache: { readSnapshot: async () => cached, writeSnapshot: vi.fn() },
    download: vi.fn(download),
    listen: vi.fn(() => stopListening),
  };
  const store = new DirectoryStore(source);
  const unsubscribe = store.subscribe(() => {});
  await vi.runAllTimersAsync();
  const emitChanges = (records, seconds) =>
    source.listen.mock.lastCall[1].onChanges(records, buildCursor(seconds));
  return { store, source, unsubscribe, stopListening, emitChanges };
}

function buildSnapshot(records, seconds = 1) {
  return { records, cursor: buildCursor(seconds) };
}

afterEach(() => vi.useRealTimers());

test('sorts downloaded records by name', async () => {
  const { store } = await openStore();

  expect(store.getState().data).toEqual([APPLE, PEAR]);
});

test('downloads only the changes after a cached snapshot', async () => {
  const { source } = await openStore({ cached: buildSnapshot([APPLE], 7) });

  expect(source.download).toHaveBeenCalledExactlyOnceWith(buildCursor(7));
});

test('listens from the cursor of a cached snapshot', async () => {
  const { source } = await openStore({ cached: buildSnapshot([APPLE], 7) });

  expect(source.listen).toHaveBeenCalledWith(buildCursor(7), expect.anything());
});

test('replaces a changed record and keeps the order', async () => {
  const { store, emitChanges } = await openStore();

  emitChanges([{ id: 'a', name: 'Quince' }], 2);

  expect(store.getState().data).toEqual([PEAR, { id: 'a', name: 'Quince' }]);
});

test('caches records together with their cursor', async () => {
  const { source, emitChanges } = await openStore({ cached: buildSnapshot([APPLE]) });

  emitChanges([PEAR], 2);

  expect(source.cache.writeSnapshot).toHaveBeenCalledWith(buildSnapshot([APPLE, PEAR], 2));
});

test('does not rewrite an unchanged cache', async () => {
  const { source, emitChanges } = await openStore({ cached: buildSnapshot([APPLE]) });

  emitChanges([], 1);

  expect(source.cache.writeSnapshot).not.toHaveBeenCalled();
});

test('keeps the later copy of a record that a download returns twice', async () => {
  const renamed = { id: 'a', name: 'Apricot' };

  const { store } = await openStore({ download: async () => buildSnapshot([APPLE, renamed]) });

  expect(store.getState().data).toEqual([renamed]);
});

test('still follows changes to cached records after a failed download', async () => {
  const { store, emitChanges } = await openStore({
    cached: buildSnapshot([APPLE]),
    download: () => Promise.reject(new Error()),
  });

  emitChanges([PEAR], 2);

  expect(store.getState()).toEqual({ data: [APPLE, PEAR], error: null });
});

test('stops listening when the last subscriber leaves', async () => {
  const { unsubscribe, stopListening } = await openStore();

  unsubscribe();

  expect(stopListening).toHaveBeenCalledOnce();
});

test('drops a pending cache write when the last subscriber leaves', async () => {
  const { source, unsubscribe, emitChanges } = await openStore();
  emitChanges([APPLE], 2);
  emitChanges([PEAR], 3);

  unsubscribe();
  await vi.runAllTimersAsync();

  expect(source.cache.writeSnapshot).toHaveBeenCalledOnce();
});

test('resumes from the latest cursor for a new subscriber', async () => {
  const { store, source, unsubscribe, emitChanges } = await openStore();
  emitChanges([PEAR], 5);
  unsubscribe();

  store.subscribe(() => {});
  await vi.runAllTimersAsync();

  expect(source.listen).toHaveBeenLastCalledWith(buildCursor(5), expect.anything());
});

test('reports a failed download', async () => {
  const error = new Error('unreachable');

  const { store } = await openStore({ download: () => Promise.reject(error) });

  expect(store.getState().error).toBe(error);
});

test('downloads again on reconnect after a failure', async () => {
  const { store, source } = await openStore({ download: () => Promise.reject(new Error()) });
  source.download.mockResolvedValue(buildSnapshot([APPLE]));

  store.reconnect();
  await vi.runAllTimersAsync();

  expect(store.getState()).toEqual({ data: [APPLE], error: null });
});
