import { gatewaySms, smtpMail } from '@/functions/src/account/delivery/smtp';
import type { ServerDeps } from '@/functions/src/core/server';
import { mediaEraser } from '../media/eraser';
import { storedPushes } from '../push/mailbox';
import { movableClock, storedTimers } from './time';

export const serverStandIns: ServerDeps = {
  clock: movableClock,
  timers: storedTimers,
  mail: smtpMail,
  sms: gatewaySms,
  media: mediaEraser,
  push: storedPushes,
  reportError: async (error) => console.error('Server fault:', error),
};
