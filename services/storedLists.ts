import type { AreaName } from '@/domain/areas';
import type { Database } from './database';

const MIGRATIONS = [
  `CREATE TABLE lists (
     area TEXT NOT NULL, name TEXT NOT NULL, items TEXT NOT NULL, PRIMARY KEY (area, name)
   )`,
];

/** What an area's listeners last told, each list kept whole, for a start without a network. */
export async function openStoredLists<Name extends string, Item>(
  database: Database,
  area: AreaName,
) {
  await database.migrate('lists', MIGRATIONS);

  return {
    async readLists() {
      const rows = await database.all<{ name: Name; items: string }>(
        'SELECT name, items FROM lists WHERE area = ?',
        [area],
      );
      const lists: Partial<Record<Name, Item[]>> = {};
      for (const { name, items } of rows) lists[name] = JSON.parse(items) as Item[];
      return lists;
    },
    saveList: (name: Name, items: Item[]) =>
      database.run('REPLACE INTO lists VALUES (?, ?, ?)', [area, name, JSON.stringify(items)]),
  };
}
