import { buildQuestion } from '@shelfroute/dev/testing/builders';
import { createOfflinePhone } from '@shelfroute/dev/testing/phone/offlinePhone';
import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { createQueryClient, invalidateTopics } from './useLocalQuery';
import { createVisitEditor } from './useVisitEditor';
import { getVisitQueryOptions } from './useVisits';

/** Connects an editor and a visible visit query to SQLite, as DataProvider does. */
async function openEditor() {
  const { context, database, hardware, startTask } = await createOfflinePhone();
  const visitId = await startTask({}, [buildQuestion({ id: 'note', type: 'text' })]);
  const queryClient = createQueryClient();
  const options = getVisitQueryOptions(context, visitId);
  await queryClient.fetchQuery(options);
  database.subscribe((topics) => void invalidateTopics(queryClient, topics));
  const shownTexts: string[] = [];
  new QueryObserver(queryClient, options).subscribe(({ data }) => {
    const text = String(data?.visit.answers.note ?? '');
    if (text !== shownTexts.at(-1)) shownTexts.push(text);
  });
  return { editor: createVisitEditor(context, queryClient, visitId), hardware, shownTexts };
}

test('shows an edit before it is saved', async () => {
  const { editor, shownTexts } = await openEditor();

  const saving = editor.setAnswer('note', 'a');

  expect(shownTexts).toEqual(['a']);
  await saving;
});

test('a refetch never shows an earlier keystroke again', async () => {
  const { editor, shownTexts } = await openEditor();

  await editor.setAnswer('note', 'a');
  await Promise.all([editor.setAnswer('note', 'ab'), editor.setAnswer('note', 'abc')]);
  await editor.setAnswer('note', 'abcd');

  expect(shownTexts).toEqual(['a', 'ab', 'abc', 'abcd']);
});

test('shows the stored text again when saving fails', async () => {
  const { editor, hardware, shownTexts } = await openEditor();
  await editor.setAnswer('note', 'a');
  hardware.sqlDriver.failAfterWrites(1, 'error');

  await expect(editor.setAnswer('note', 'ab')).rejects.toMatchObject({ code: 'storage_full' });

  await expect.poll(() => shownTexts).toEqual(['a', 'ab', 'a']);
});
