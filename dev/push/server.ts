import { json, Router, type Request, type Response } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { SECOND } from '@/domain/time';
import { admittedMember } from '../media/admittedMember';
import { mailboxOf } from './mailbox';

/** Shorter than the time after which a phone gives a silent request up. */
const LONGEST_WAIT = 25 * SECOND;

/** Answers as soon as the mailbox holds something. A push stays in it until the device names it. */
async function answerWithPushes(address: string, request: Request, response: Response) {
  const received: unknown[] = [request.body?.received].flat();
  const { docs } = await mailboxOf(address).get();
  await Promise.all(docs.filter(({ id }) => received.includes(id)).map(({ ref }) => ref.delete()));
  if (response.closed) return;

  const answer = (waiting: object[]) => !response.headersSent && response.json(waiting);
  const timeout = setTimeout(() => answer([]), LONGEST_WAIT);
  const stop = mailboxOf(address).onSnapshot((mailbox) => {
    if (!mailbox.empty)
      answer(mailbox.docs.map((each) => ({ id: each.id, push: each.get('push') })));
  });
  response.on('close', () => {
    clearTimeout(timeout);
    stop();
  });
}

/** A device's address is its id, so it can fetch no pushes but its own. */
export function createPushRouter(admin: { auth: Auth; db: Firestore }) {
  return Router()
    .use(json(), async (request, response, next) => {
      const member = await admittedMember(admin, request).catch(() => null);
      response.locals.address = member?.deviceId;
      if (member) next();
      else response.sendStatus(401);
    })
    .post('/register', (_request, response) => response.json(response.locals.address))
    .post('/next', (request, response) =>
      answerWithPushes(response.locals.address, request, response),
    );
}
