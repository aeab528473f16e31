import { expect, test } from 'vitest';
import { openDatabase } from '@/services/database';
import { nodeSqlConnection } from '@/test/support/sqlFiles';

const FIRST = 'CREATE TABLE notes (text TEXT NOT NULL)';
const SECOND = 'ALTER TABLE notes ADD COLUMN stars INTEGER NOT NULL DEFAULT 0';

async function withOneNote() {
  const connection = nodeSqlConnection();
  const database = await openDatabase(connection);
  await database.migrate('notes', [FIRST]);
  await database.run('INSERT INTO notes VALUES (?)', ['kept']);
  return { database, reopen: () => openDatabase(connection) };
}

test('a later release runs only its new steps, and keeps what is stored', async () => {
  const later = await (await withOneNote()).reopen();
  await later.migrate('notes', [FIRST, SECOND]);
  expect(await later.all('SELECT * FROM notes')).toEqual([{ text: 'kept', stars: 0 }]);
});

test('a migration that fails half way changes nothing, and can run again', async () => {
  const { database, reopen } = await withOneNote();
  await expect(database.migrate('notes', [FIRST, SECOND, 'NONSENSE'])).rejects.toThrow('syntax');
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);

  await (await reopen()).migrate('notes', [FIRST, SECOND]);
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: 'kept', stars: 0 }]);
});

test("an older release refuses a newer one's data", async () => {
  const { database, reopen } = await withOneNote();
  await database.migrate('notes', [FIRST, SECOND]);
  await expect((await reopen()).migrate('notes', [FIRST])).rejects.toThrow('Update Morrow');
});

test('no one sees a transaction that fails, and work asked for meanwhile is not undone', async () => {
  const { database } = await withOneNote();
  const failing = database.transaction(async (sql) => {
    await sql.run('DELETE FROM notes');
    throw new Error('cut short');
  });
  const read = database.all('SELECT text FROM notes');
  const write = database.run('INSERT INTO notes VALUES (?)', ['later']);

  await expect(failing).rejects.toThrow('cut short');
  expect(await read).toEqual([{ text: 'kept' }]);
  expect(await write).toBe(1);
  expect(await database.all('SELECT text FROM notes')).toHaveLength(2);
});
