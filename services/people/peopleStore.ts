import type { Person } from '@/domain/people/person';
import type { Database } from '../database';
import { openStoredLists } from '../storedLists';

export type ListName = 'connectedIds' | 'blockedIds';

const MIGRATIONS = [
  'CREATE TABLE people (uid TEXT PRIMARY KEY, person TEXT NOT NULL) WITHOUT ROWID',
];

/** The names and relations that a start without a network needs. */
export async function openPeopleStore(database: Database) {
  await database.migrate('people', MIGRATIONS);

  return {
    ...(await openStoredLists<ListName, string>(database, 'people')),

    async readPeople(): Promise<Person[]> {
      const rows = await database.all<{ person: string }>('SELECT person FROM people');
      return rows.map(({ person }) => JSON.parse(person) as Person);
    },
    savePeople: (people: Person[]) =>
      database.run(`REPLACE INTO people SELECT value ->> 'uid', value FROM json_each(?)`, [
        JSON.stringify(people),
      ]),
  };
}

export type PeopleStore = Awaited<ReturnType<typeof openPeopleStore>>;
