import { browserLocalPersistence } from 'firebase/auth';
import { Refusal } from '@/domain/refusal';
import type { Adapters } from '@/services/adapters';
import { LOOPBACK } from './addresses';
import { sharedStandIns } from './standIns';

export const adapters: Adapters = {
  ...sharedStandIns(LOOPBACK),
  authPersistence: browserLocalPersistence,
  async openSystemSettings() {
    throw new Refusal('failed-precondition', "Allow it in the browser's settings for this site.");
  },
};
