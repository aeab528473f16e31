import { kindOfContact } from '@/domain/account/contact';
import type { Server } from '../../core/server';
import type { Letter } from './senders';

/** Sends by mail or SMS, as the contact demands, and tells whether it went out. */
export async function deliver(server: Server, contact: string, letter: Letter): Promise<boolean> {
  const kind = kindOfContact(contact);
  try {
    if (kind === 'email') await server.mail.send(contact, letter);
    else await server.sms.send(contact, letter.text);
    return true;
  } catch (error) {
    // A mail server's own words quote the recipient, so only the kind of failure is reported.
    const { code = 'unknown' } = error as { code?: string };
    await server.reportError(new Error(`Delivery by ${kind} failed: ${code}`));
    return false;
  }
}
