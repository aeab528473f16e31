import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { PROJECT_ID } from '@/dev/addresses';
import { localUrl } from '@/dev/urls';

const ROOT = `projects/${PROJECT_ID}/databases/(default)/documents`;
const PAGE_SIZE = 10_000;

/** The Admin SDK has no query across all collections, so this asks the emulator itself. */
async function* everyDocument(after?: string) {
  const response = await fetch(`${localUrl('firestore')}/v1/${ROOT}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ allDescendants: true }],
        orderBy: [{ field: { fieldPath: '__name__' } }],
        startAt: after && { values: [{ referenceValue: after }], before: false },
        limit: PAGE_SIZE,
      },
    }),
  });
  const page = (await response.json()).flatMap(({ document }) => document ?? []);
  yield* page;
  if (page.length === PAGE_SIZE) yield* everyDocument(page.at(-1).name);
}

/** Each document whose path or content holds one of the traces, the stand-ins' own aside. */
export async function documentsHolding(traces: string[]) {
  const found = [];
  for await (const document of everyDocument()) {
    const path = document.name.slice(ROOT.length + 1);
    const text = JSON.stringify(document);
    if (/^dev[A-Z/]/.test(path) || !traces.some((trace) => text.includes(trace))) continue;
    const collection = path
      .split('/')
      .filter((_, index) => index % 2 === 0)
      .join('/');
    found.push({ path, collection, text });
  }
  return found;
}

/** The keys of all that the media store holds from a member. */
export async function filesFrom({ uid }) {
  const names = await readdir(process.env.MEDIA_FOLDER);
  return names.filter((name) => name.startsWith(uid)).map((name) => parse(name).name);
}
