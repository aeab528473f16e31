import type { Witness } from '@/domain/ludo/audit';
import type { Database } from '../database';

export async function openWitnesses(database: Database) {
  await database.migrate('ludo-witnesses', [
    `CREATE TABLE ludo_witnesses (
      gameId TEXT PRIMARY KEY, uid TEXT NOT NULL, seedHash TEXT NOT NULL, salt TEXT NOT NULL
    )`,
  ]);

  return {
    save: (gameId: string, { uid, seedHash, salt }: Witness) =>
      database.run('REPLACE INTO ludo_witnesses VALUES (?, ?, ?, ?)', [
        gameId,
        uid,
        seedHash,
        salt,
      ]),

    async find(gameId: string) {
      const [witness] = await database.all<Witness>(
        'SELECT uid, seedHash, salt FROM ludo_witnesses WHERE gameId = ?',
        [gameId],
      );
      return witness;
    },
  };
}
