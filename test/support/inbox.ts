import '@/dev/emulatorEnvironment';
import { localUrl } from '@/dev/urls';
import { eventually } from './eventually';

interface Mail {
  id: string;
  subject: string;
  text: string;
  to: { address: string }[];
}

const taken = new Set<string>();
const code = /\b\d{6}\b/;

/** An SMS is a mail to the number at the gateway. */
const addressOf = (contact: string) =>
  contact.includes('@')
    ? contact.trim().toLowerCase()
    : `${contact.replace(/\D/g, '')}@${process.env.SMS_GATEWAY_DOMAIN}`;

/** All that an e-mail address or a phone number has been sent, oldest first. */
export async function mailsTo(contact: string) {
  const mails: Mail[] = await (await fetch(`${localUrl('inbox')}/api/email`)).json();
  return mails.filter(({ to }) => to.some(({ address }) => address === addressOf(contact)));
}

/** Waits for a matching mail that is newer than the last one that this gave for the contact. */
export function waitForMail(contact: string, pattern = /./) {
  return eventually(async () => {
    const mail = (await mailsTo(contact)).findLast(({ text }) => pattern.test(text));
    if (!mail || taken.has(mail.id)) throw new Error(`Nothing new has reached ${contact}.`);
    taken.add(mail.id);
    return mail;
  });
}

export async function waitForCode(contact: string) {
  return (await waitForMail(contact, code)).text.match(code)![0];
}
