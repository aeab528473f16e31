import { LOOPBACK, PORTS } from '@/dev/addresses';
import { startServer } from './processes';

export function startInbox(logFile: string) {
  return startServer({
    name: 'inbox',
    command: [
      'maildev',
      `--ip=${LOOPBACK}`,
      `--smtp=${PORTS.smtp}`,
      `--web-ip=${LOOPBACK}`,
      `--web=${PORTS.inbox}`,
      // Its certificate is self-signed, so a sender that took up the offer would refuse it.
      '--hide-extensions=STARTTLS',
    ],
    ready: new RegExp(`:${PORTS.inbox}`),
    logFile,
  });
}
