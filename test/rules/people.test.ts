import { doc, getDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { asMember, assertFails } from '@/test/support/rules';

const [ana, ben] = await Promise.all([asMember(), asMember()]);

test('a missing block is refused like one that stands, so asking tells nothing', () =>
  assertFails(getDoc(doc(ben.db, `blocks/${ana.uid}_${ben.uid}`))));
