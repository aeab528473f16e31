import path from 'node:path';
import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { MINUTE, SECOND } from '@/domain/time';
import { LOOPBACK, PORTS } from '../addresses';
import '../emulatorEnvironment';
import { createMediaRouter } from '../media/server';
import { createPushRouter } from '../push/server';
import { invoke } from './invoke';
import { mailResetLinks } from './resetLinks';
import { runTimers } from './timerRunner';

const { values: settings } = parseArgs({
  options: {
    media: { type: 'string', default: '.data/dev/media' },
    // Tests start such work themselves, at the moment that they mean to.
    periodic: { type: 'boolean' },
  },
});

initializeApp();
void runTimers();

if (settings.periodic) {
  setInterval(() => invoke('sweep').catch(console.error), MINUTE);
  setInterval(() => mailResetLinks().catch(console.error), 2 * SECOND);
}

const admin = { auth: getAuth(), db: getFirestore() };
express()
  .use(cors())
  .use('/media', createMediaRouter({ ...admin, directory: path.resolve(settings.media) }))
  .use('/push', createPushRouter(admin))
  .listen(PORTS.standIns, LOOPBACK)
  .on('listening', () => console.log('The stand-ins are ready.'));
