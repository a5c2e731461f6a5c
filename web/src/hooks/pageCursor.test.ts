import { expect, test } from 'vitest';

import { formatPageCursor, parsePageCursor } from './pageCursor';

test('reads back the cursor that it formats', () => {
  const cursor = { offset: 200, sortValue: 1_799_000_000_000, id: 'task_1-a' };

  expect(parsePageCursor(formatPageCursor(cursor))).toEqual(cursor);
});

test.each([undefined, '2', '100.abc.task-1', '100.5.tasks/task-1'])(
  'reads %s as the first page',
  (text) => {
    expect(parsePageCursor(text)).toBeNull();
  },
);
