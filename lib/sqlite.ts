import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that Morrow uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  closeAsync(): Promise<void>;
}

export interface SqlFiles {
  open(name: string): Promise<SqlConnection>;
  delete(name: string): Promise<void>;
}

export const sqlFiles: SqlFiles = { open: openDatabaseAsync, delete: deleteDatabaseAsync };
