import type { Lock, LockContent } from '@/domain/futurelock/lock';
import { EACH, type Database } from '../database';
import type { Side } from './lockFeed';

const MIGRATIONS = [
  `CREATE TABLE lock_lists (side TEXT PRIMARY KEY, locks TEXT NOT NULL);
   CREATE TABLE opened_locks (id TEXT PRIMARY KEY, content TEXT NOT NULL);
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
    async readLists(): Promise<Partial<Record<Side, Lock[]>>> {
      const rows = await database.all<{ side: Side; locks: string }>('SELECT * FROM lock_lists');
      return Object.fromEntries(rows.map(({ side, locks }) => [side, JSON.parse(locks) as Lock[]]));
    },
    saveList: (side: Side, locks: Lock[]) =>
      database.run('REPLACE INTO lock_lists VALUES (?, ?)', [side, JSON.stringify(locks)]),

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
