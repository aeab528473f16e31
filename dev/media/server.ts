import { createHmac, randomUUID } from 'node:crypto';
import { Router, type ErrorRequestHandler, type Request } from 'express';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { FORMATS } from '@/domain/media/formats';
import { uploaderOf } from '@/domain/media/keys';
import { MAX_BYTES, MB } from '@/domain/media/limits';
import { Refusal, type RefusalCode } from '@/domain/refusal';
import { HOUR } from '@/domain/time';
import { admittedMember, bearerOf } from './admittedMember';
import { openDisk } from './disk';
import { SECRET_PATH } from './eraser';

const ACCEPTED = [
  { ...FORMATS.photo, maxBytes: MAX_BYTES.photo },
  { ...FORMATS.video, maxBytes: MAX_BYTES.video },
  { ...FORMATS.voice, maxBytes: 30 * MB },
  // Sealing adds a little to the largest video.
  { ...FORMATS.sealed, maxBytes: MAX_BYTES.video + MB },
];

const STATUS: Partial<Record<RefusalCode, number>> = {
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
};

/** HTTP holds a body to its declared length, so a file is refused before any of it is stored. */
function acceptedFormat(request: Request) {
  const format = ACCEPTED.find(({ contentType }) => contentType === request.get('content-type'));
  const bytes = Number(request.get('content-length'));
  if (!format || !bytes) throw new Refusal('invalid-argument', "That kind of file can't be sent.");
  if (bytes > format.maxBytes) {
    throw new Refusal('invalid-argument', `That file is over ${format.maxBytes / MB} MB.`);
  }
  return format;
}

const answerRefusal: ErrorRequestHandler = (error, request, response, next) => {
  if (error instanceof Refusal) {
    response.status(STATUS[error.code] ?? 400).json({ code: error.code, message: error.message });
  } else if (!request.readableAborted) next(error);
};

export function createMediaRouter({
  directory,
  ...admin
}: {
  directory: string;
  auth: Auth;
  db: Firestore;
}) {
  const disk = openDisk(directory);
  const secret = randomUUID();
  admin.db.doc(SECRET_PATH).set({ secret }).catch(console.error);

  const sign = (mediaKey: string, until: number) =>
    createHmac('sha256', secret).update(`${mediaKey} ${until}`).digest('hex');

  function storedName(mediaKey: string) {
    const name = disk.find(mediaKey);
    if (!name) throw new Refusal('not-found', 'This file is no longer available.');
    return name;
  }

  async function requireUploader(request: Request, mediaKey: string) {
    const { uid } = await admittedMember(admin, request);
    if (uid !== uploaderOf(mediaKey))
      throw new Refusal('permission-denied', "That file isn't yours.");
  }

  return Router()
    .param('key', (_request, _response, next, mediaKey: string) => {
      if (!uploaderOf(mediaKey)) throw new Refusal('invalid-argument', "That isn't a media key.");
      next();
    })
    .put('/:key', async (request, response) => {
      await requireUploader(request, request.params.key);
      await disk.save(request.params.key, acceptedFormat(request).extension, request);
      response.sendStatus(204);
    })
    .delete('/:key', async (request, response) => {
      if (bearerOf(request) !== secret) await requireUploader(request, request.params.key);
      await disk.delete(request.params.key);
      response.sendStatus(204);
    })
    .get('/:key/pass', async (request, response) => {
      await admittedMember(admin, request);
      storedName(request.params.key);
      const until = Date.now() + HOUR;
      response.set('cache-control', 'no-store').type('text');
      response.send(`until=${until}&signature=${sign(request.params.key, until)}`);
    })
    .get('/:key', ({ params, query }, response) => {
      const until = Number(query.until);
      if (!(until > Date.now()) || query.signature !== sign(params.key, until)) {
        throw new Refusal('unauthenticated', 'This address has lapsed.');
      }
      response
        .set('cache-control', 'no-store')
        .sendFile(storedName(params.key), { root: directory });
    })
    .use(answerRefusal);
}
