import { PhoneHardware } from '@shelfroute/dev/testing/phone/PhoneHardware';
import { expect, onTestFinished, test } from 'vitest';

import { SqlDatabase } from './SqlDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('first');";

function createOpener() {
  const hardware = new PhoneHardware();
  onTestFinished(() => hardware.dispose());
  return (...migrations: string[]) => SqlDatabase.open(hardware.sqlDriver, 'test.db', migrations);
}

function listNotes(database: SqlDatabase) {
  return database.read((sql) => sql.getAll('SELECT * FROM notes'));
}

test('an update applies only the new migrations and keeps the data', async () => {
  const open = createOpener();
  await (await open(CREATE_NOTES)).close();

  const database = await open(CREATE_NOTES, 'ALTER TABLE notes ADD COLUMN author TEXT;');

  expect(await listNotes(database)).toEqual([{ text: 'first', author: null }]);
});

test('a failed migration changes nothing', async () => {
  const open = createOpener();
  await (await open(CREATE_NOTES)).close();

  await expect(open(CREATE_NOTES, 'DELETE FROM notes; NOT SQL;')).rejects.toThrow();

  expect(await listNotes(await open(CREATE_NOTES))).toEqual([{ text: 'first' }]);
});

test('a rollback does not undo a write that was requested meanwhile', async () => {
  const database = await createOpener()(CREATE_NOTES);

  await Promise.allSettled([
    database.write([], async (sql) => {
      await sql.run('DELETE FROM notes');
      throw new Error('rolled back');
    }),
    database.write([], (sql) => sql.run("INSERT INTO notes VALUES ('second')")),
  ]);

  expect(await listNotes(database)).toEqual([{ text: 'first' }, { text: 'second' }]);
});
