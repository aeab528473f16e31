import { gatewaySms, smtpMail } from './account/delivery/smtp';
import { reportToSentry } from './core/reportToSentry';
import { taskQueue } from './core/taskQueue';
import { createFunctions } from './createFunctions';

export = createFunctions({
  clock: { now: async () => Date.now() },
  timers: taskQueue,
  mail: smtpMail,
  sms: gatewaySms,
  reportError: reportToSentry,
});
