import type { Database } from '../database';

/** A recording: numbered stills at first, and a video once it has been shared. */
export interface Clip {
  id: string;
  gameId: string;
  /** Relative to the clips folder, whose own path changes when iOS updates the app. */
  localUri: string | null;
  createdAt: number;
  stillCount: number;
  isRecording: 0 | 1;
}

export async function openClips(database: Database) {
  await database.migrate('ludo-clips', [
    `CREATE TABLE ludo_clips (
      id TEXT PRIMARY KEY, gameId TEXT NOT NULL UNIQUE, localUri TEXT, createdAt INTEGER NOT NULL,
      stillCount INTEGER NOT NULL, isRecording INTEGER NOT NULL
    )`,
  ]);

  return {
    all: () => database.all<Clip>('SELECT * FROM ludo_clips ORDER BY createdAt DESC'),

    save: ({ id, gameId, localUri, createdAt, stillCount, isRecording }: Clip) =>
      database.run('REPLACE INTO ludo_clips VALUES (?, ?, ?, ?, ?, ?)', [
        id,
        gameId,
        localUri,
        createdAt,
        stillCount,
        isRecording,
      ]),

    delete: ({ id }: Clip) => database.run('DELETE FROM ludo_clips WHERE id = ?', [id]),
  };
}
