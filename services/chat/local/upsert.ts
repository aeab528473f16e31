import type { Sql } from '../../database';

interface Target<Row> {
  table: string;
  columns: readonly (keyof Row & string)[];
  /** Which rows to take. `value` is the row, as JSON. */
  where?: string;
  /** What follows `DO UPDATE SET`. By default a row replaces one with an earlier `updatedAt`. */
  merge?: string;
}

/** Writes any number of rows in one call to SQLite, since each call crosses to another thread. */
export async function upsert<Row>(sql: Sql, rows: Row[], target: Target<Row>): Promise<void> {
  if (rows.length === 0) return;
  const { table, columns, where = 'true' } = target;
  const merge =
    target.merge ??
    `${columns.map((name) => `${name} = excluded.${name}`)} WHERE excluded.updatedAt > updatedAt`;
  await sql.run(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((name) => `value ->> '${name}'`)} FROM json_each(?) WHERE ${where}
     ON CONFLICT DO UPDATE SET ${merge}`,
    [JSON.stringify(rows)],
  );
}
