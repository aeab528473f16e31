import { createTransport } from 'nodemailer';
import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses';
import { localUrl } from '../urls';

const inbox = createTransport({ host: LOOPBACK, port: PORTS.smtp });
const mailed = new Set<string>();

/** The Auth emulator only lists the reset links that Firebase would mail. This mails the new ones. */
export async function mailResetLinks() {
  const response = await fetch(`${localUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes }: { oobCodes: { email: string; oobLink: string }[] } = await response.json();

  for (const { email, oobLink } of oobCodes) {
    if (mailed.has(oobLink)) continue;
    mailed.add(oobLink);
    await inbox.sendMail({
      from: process.env.MAIL_FROM,
      to: email,
      subject: 'Reset your password for Morrow',
      text: `The emulator has no form, so end this link with the new password:\n\n${oobLink}&newPassword=`,
    });
  }
}
