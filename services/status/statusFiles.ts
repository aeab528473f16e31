import type { MediaFile } from '@/domain/media/types';
import type { StatusContent } from '@/domain/status/status';
import { EACH, type Database } from '../database';

const MIGRATIONS = [
  'CREATE TABLE status_files (id TEXT PRIMARY KEY, kind TEXT NOT NULL, mediaKey TEXT NOT NULL)',
];

/** Remembers which files on this device belong to statuses, so that none outlives its status. */
export async function openStatusFiles(database: Database) {
  await database.migrate('status', MIGRATIONS);

  return {
    async note(id: string, content: StatusContent): Promise<void> {
      if (content.kind === 'text') return;
      await database.run('REPLACE INTO status_files VALUES (?, ?, ?)', [
        id,
        content.kind,
        content.mediaKey,
      ]);
    },

    async keepOnly(liveIds: string[], forget: (file: MediaFile) => Promise<void>): Promise<void> {
      const ended = await database.all<MediaFile & { id: string }>(
        `SELECT * FROM status_files WHERE id NOT IN ${EACH}`,
        [JSON.stringify(liveIds)],
      );
      for (const file of ended) {
        await forget(file);
        await database.run('DELETE FROM status_files WHERE id = ?', [file.id]);
      }
    },
  };
}

export type StatusFiles = Awaited<ReturnType<typeof openStatusFiles>>;
