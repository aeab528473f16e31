import { Refusal } from '@/domain/refusal';
import type { SqlConnection, SqlValue } from '@/lib/sqlite';
import { oneAtATime } from '@/utils/oneAtATime';

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Gives the number of rows changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
}

/** One member's database on this device. Work runs in the order in which it was asked for. */
export interface Database extends Sql {
  /** All or nothing. Use only the `sql` handed in: the database itself waits for the end. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Runs the steps that have not run yet. Released steps never change; new ones are appended. */
  migrate(owner: string, steps: readonly string[]): Promise<void>;
  close(): Promise<void>;
}

/** A list for `IN`, bound as one JSON array. */
export const EACH = '(SELECT value FROM json_each(?))';

const SET_UP = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS migrations (owner TEXT PRIMARY KEY, version INTEGER NOT NULL);`;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const inTurn = oneAtATime();
  const direct: Sql = {
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    run: async (sql, params = []) => (await connection.runAsync(sql, params)).changes,
  };

  const transaction: Database['transaction'] = (work) =>
    inTurn(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await work(direct);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // A full disk rolls back by itself; the first error is the one that matters.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  await connection.execAsync(SET_UP);
  const applied = await direct.all<{ owner: string; version: number }>('SELECT * FROM migrations');
  const versions = new Map(applied.map(({ owner, version }) => [owner, version]));

  return {
    all: (sql, params) => inTurn(() => direct.all(sql, params)),
    run: (sql, params) => inTurn(() => direct.run(sql, params)),
    transaction,
    async migrate(owner, steps) {
      const version = versions.get(owner) ?? 0;
      if (version === steps.length) return;
      if (version > steps.length) {
        throw new Refusal('failed-precondition', 'Update Morrow to open what is on this phone.');
      }
      await transaction(async (sql) => {
        for (const step of steps.slice(version)) await connection.execAsync(step);
        await sql.run('REPLACE INTO migrations VALUES (?, ?)', [owner, steps.length]);
      });
      versions.set(owner, steps.length);
    },
    close: () => inTurn(() => connection.closeAsync()),
  };
}
