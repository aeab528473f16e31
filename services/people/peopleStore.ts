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
      // As one row, since each row crosses from another thread.
      const rows = await database.all<{ people: string }>(
        `SELECT printf('[%s]', group_concat(person)) AS people FROM people`,
      );
      return rows.flatMap(({ people }) => JSON.parse(people) as Person[]);
    },
    savePeople: (people: Person[]) =>
      database.run(`REPLACE INTO people SELECT value ->> 'uid', value FROM json_each(?)`, [
        JSON.stringify(people),
      ]),
  };
}

export type PeopleStore = Awaited<ReturnType<typeof openPeopleStore>>;
