import type { Person } from '@/domain/people/person';
import type { Database } from '../database';

export type ListName = 'connectedIds' | 'blockedIds';

const MIGRATIONS = [
  `CREATE TABLE people (uid TEXT PRIMARY KEY, person TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE people_lists (name TEXT PRIMARY KEY, uids TEXT NOT NULL);`,
];

/** The names and relations that a start without a network needs. */
export async function openPeopleStore(database: Database) {
  await database.migrate('people', MIGRATIONS);

  return {
    async readPeople(): Promise<Person[]> {
      const rows = await database.all<{ person: string }>('SELECT person FROM people');
      return rows.map(({ person }) => JSON.parse(person) as Person);
    },
    async readLists(): Promise<Partial<Record<ListName, string[]>>> {
      const rows = await database.all<{ name: string; uids: string }>('SELECT * FROM people_lists');
      return Object.fromEntries(rows.map(({ name, uids }) => [name, JSON.parse(uids) as string[]]));
    },
    savePeople: (people: Person[]) =>
      database.run(`REPLACE INTO people SELECT value ->> 'uid', value FROM json_each(?)`, [
        JSON.stringify(people),
      ]),
    saveList: (name: ListName, uids: string[]) =>
      database.run('REPLACE INTO people_lists VALUES (?, ?)', [name, JSON.stringify(uids)]),
  };
}

export type PeopleStore = Awaited<ReturnType<typeof openPeopleStore>>;
