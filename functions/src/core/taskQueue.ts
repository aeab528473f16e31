import { getFunctions } from 'firebase-admin/functions';
import { DAY } from '@/domain/time';
import type { Timer, TimerQueue } from './server';

/** Cloud Tasks refuses a task more than 30 days ahead. The sweep alone serves those. */
const HORIZON = 29 * DAY;

export const taskQueue: TimerQueue = {
  async schedule(timer) {
    if (timer.at > Date.now() + HORIZON) return;
    await getFunctions()
      .taskQueue<Timer>('timer')
      .enqueue(timer, { scheduleTime: new Date(timer.at) });
  },
};
