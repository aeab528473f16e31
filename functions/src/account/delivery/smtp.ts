import { defineInt, defineSecret, defineString, select } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import { SECOND } from '@/domain/time';
import type { MailSender, SmsSender } from './senders';

const host = defineString('SMTP_HOST');
const port = defineInt('SMTP_PORT', { default: 587 });
const security = defineString('SMTP_SECURITY', {
  default: 'starttls',
  input: select(['starttls', 'tls', 'none']),
});
const user = defineString('SMTP_USER', { default: '' });
const from = defineString('MAIL_FROM');
const gatewayDomain = defineString('SMS_GATEWAY_DOMAIN');

export const smtpPassword = defineSecret('SMTP_PASSWORD');

/** Well inside the time for which the app waits for an answer. */
const TIMEOUT = 8 * SECOND;

export const smtpMail: MailSender = {
  async send(address, { subject, text }) {
    const isPlain = security.value() === 'none';
    const transport = createTransport({
      host: host.value(),
      port: port.value(),
      secure: security.value() === 'tls',
      requireTLS: !isPlain,
      ignoreTLS: isPlain,
      auth: user.value() ? { user: user.value(), pass: smtpPassword.value() } : undefined,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    });
    await transport.sendMail({ from: from.value(), to: { name: '', address }, subject, text });
  },
};

/** Sends an SMS as a mail to `<digits>@<the gateway's domain>`. */
export const gatewaySms: SmsSender = {
  send: (number, text) =>
    smtpMail.send(`${number.slice(1)}@${gatewayDomain.value()}`, { subject: 'Morrow', text }),
};
