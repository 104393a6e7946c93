import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../../loopback';
import type { Mailer } from '../mailer';

/** nodemailer's defaults are up to 10 minutes, and a user is waiting for the sign-in code. */
const SMTP_TIMEOUT_MS = 10_000;

/** `url` is smtps://, or smtp://, on which STARTTLS is mandatory except on loopback. */
export function createSmtpMailer(url: string, from: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transport = createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopbackHost(hostname),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      // An address object is not parsed as a list, so `to` cannot add recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
