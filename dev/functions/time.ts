import { getFirestore } from 'firebase-admin/firestore';
import type { Clock, TimerQueue } from '@/functions/src/core/server';

// The emulator gives each function a process of its own, so both stand-ins live in Firestore.

/** Holds `offset`: how many milliseconds the server's clock is ahead of the real one. */
export const clockDocument = () => getFirestore().doc('dev/clock');

/** Holds each `Timer` until the timer runner delivers it. */
export const timerCollection = () => getFirestore().collection('devTimers');

export const movableClock: Clock = {
  now: async () => Date.now() + Number((await clockDocument().get()).get('offset') ?? 0),
};

export const storedTimers: TimerQueue = {
  async schedule(timer) {
    await timerCollection().add(timer);
  },
};
