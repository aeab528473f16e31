import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK } from '@/dev/addresses';
import { reportToSentry } from '@/functions/src/core/reportToSentry';
import { eventIn, PRIVATE, talkativeError } from '@/test/support/crashes';

vi.mock('firebase-functions/logger');

test("the server's crash report names the member by id, and quotes nothing of theirs", async () => {
  const envelopes = [];
  const sentry = createServer(async (request, response) => {
    envelopes.push(await text(request));
    response.end();
  }).listen(0, LOOPBACK);
  onTestFinished(() => sentry.close());
  await once(sentry, 'listening');
  vi.stubEnv('SENTRY_DSN', `http://key@${LOOPBACK}:${sentry.address().port}/1`);

  await reportToSentry(talkativeError(), 'uid1');

  await expect.poll(() => envelopes.find(eventIn)).toBeDefined();
  const event = eventIn(envelopes.find(eventIn));
  expect(event.user).toEqual({ id: 'uid1' });
  const thrown = event.exception.values.at(-1);
  expect(thrown).toMatchObject({ type: 'TypeError', value: 'EENVELOPE' });
  expect(thrown.stacktrace.frames.at(-1).function).toContain('talkativeError');
  for (const secret of PRIVATE) expect(envelopes.join()).not.toContain(secret);
});
