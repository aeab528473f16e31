import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { deleteAll, forEachDocument } from '@/functions/src/core/forEachDocument';
import { db } from '@/test/support/admin';
import { randomId } from '@/test/support/client';

async function collectionOf(size) {
  const items = db.collection(`walk-${randomId()}`);
  const batch = db.batch();
  range(size).forEach((n) => batch.set(items.doc(), { n, due: n % 3 }));
  await batch.commit();
  return items;
}

test('a walk covers every page, goes past a failure, and then says that it failed', async () => {
  const items = await collectionOf(250);

  const walk = forEachDocument(items.where('due', '<=', 2).orderBy('due'), async (item) => {
    if (item.get('n') === 3) throw new Error('bad item');
    await item.ref.delete();
  });

  await expect(walk).rejects.toMatchObject({ errors: [new Error('bad item')] });
  expect((await items.get()).docs.map((item) => item.get('n'))).toEqual([3]);
});

test('a deletion covers every page, and spares what the query does not find', async () => {
  const items = await collectionOf(600);

  await deleteAll(items.where('n', '>', 0));

  expect((await items.get()).docs.map((item) => item.get('n'))).toEqual([0]);
});
