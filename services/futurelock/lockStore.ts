import type { Lock, LockContent } from '@/domain/futurelock/lock';
import { EACH, type Database } from '../database';
import { openStoredLists } from '../storedLists';
import type { Side } from './lockFeed';

const MIGRATIONS = [
  `CREATE TABLE opened_locks (id TEXT PRIMARY KEY, content TEXT NOT NULL);
   CREATE TABLE lock_draft (slot INTEGER PRIMARY KEY CHECK (slot = 1), box TEXT NOT NULL);`,
];

interface OpenedRow {
  id: string;
  content: string;
}

const contentOf = ({ content }: OpenedRow) => JSON.parse(content) as LockContent;

/** The list, what has been opened and the encrypted draft: all that works without a network. */
export async function openLockStore(database: Database) {
  await database.migrate('futurelock', MIGRATIONS);

  return {
    ...(await openStoredLists<Side, Lock>(database, 'futurelock')),

    async readOpened(id: string): Promise<LockContent | undefined> {
      const [row] = await database.all<OpenedRow>('SELECT * FROM opened_locks WHERE id = ?', [id]);
      return row && contentOf(row);
    },
    async readOpenedExcept(ids: string[]) {
      const rows = await database.all<OpenedRow>(
        `SELECT * FROM opened_locks WHERE id NOT IN ${EACH}`,
        [JSON.stringify(ids)],
      );
      return rows.map((row) => ({ id: row.id, ...contentOf(row) }));
    },
    saveOpened: (id: string, content: LockContent) =>
      database.run('REPLACE INTO opened_locks VALUES (?, ?)', [id, JSON.stringify(content)]),
    deleteOpened: (id: string) => database.run('DELETE FROM opened_locks WHERE id = ?', [id]),

    readDraftBox: async () =>
      (await database.all<{ box: string }>('SELECT box FROM lock_draft'))[0]?.box,
    saveDraftBox: (box: string) => database.run('REPLACE INTO lock_draft VALUES (1, ?)', [box]),
    deleteDraftBox: () => database.run('DELETE FROM lock_draft'),
  };
}

export type LockStore = Awaited<ReturnType<typeof openLockStore>>;
