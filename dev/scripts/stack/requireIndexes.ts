import { readFile } from 'node:fs/promises';
import { PROJECT_ID } from '@/dev/addresses';
import { localUrl } from '@/dev/urls';
import { describeIndex, isServed, type DeclaredIndexes, type Index } from './indexes';
import { Obstacle } from './script';

interface Usage {
  reports: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

/** The emulator needs no index, but tells which ones the queries that it ran would have needed. */
export async function requireIndexes(): Promise<void> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${localUrl('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Obstacle('The emulator did not say which indexes were used.');
  const { reports = [] }: Partial<Usage> = await response.json();
  const declared: DeclaredIndexes = JSON.parse(await readFile('firestore.indexes.json', 'utf8'));

  const missing = reports
    .map(({ index }) => ({ ...index, collectionGroup: index.name.split('/').at(-3) ?? '' }))
    // Collections such as devTimers belong to the stand-ins.
    .filter((index) => !/^dev[A-Z]/.test(index.collectionGroup) && !isServed(index, declared));
  if (missing.length > 0) {
    throw new Obstacle(['firestore.indexes.json lacks:', ...missing.map(describeIndex)].join('\n'));
  }
}
