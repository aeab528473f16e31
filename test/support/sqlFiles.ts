import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { SqlConnection, SqlFiles } from '@/lib/sqlite';

export function nodeSqlConnection(path = ':memory:'): SqlConnection {
  const sqlite = new Sqlite(path);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(params),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    closeAsync: async () => void sqlite.close(),
  };
}

export function nodeSqlFiles(folder: string): SqlFiles {
  return {
    open: async (name) => nodeSqlConnection(join(folder, name)),
    delete: (name) => rm(join(folder, name)),
  };
}
