import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mailer } from '../../server/src/platform/mail/mailer';
import { createSmtpMailer } from '../../server/src/platform/mail/adapters/smtp-mailer';
import type { StandIn, StandInOptions } from './stand-in';

/** An SMTP server that delivers to the inbox, behind the real SMTP adapter. */
export async function startMailStandIn({
  inbox,
}: Pick<StandInOptions, 'inbox'>): Promise<StandIn<{ mailer: Mailer }> & { smtpUrl: string }> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          inbox.addMessage({ channel: 'mail', to: address, subject, text: text.trim() });
        }
        done();
      }, done);
    },
  });
  // A killed client resets its connection, which would otherwise end this process.
  smtp.on('error', () => undefined);
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const smtpUrl = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return {
    smtpUrl,
    services: { mailer: createSmtpMailer(smtpUrl, 'no-reply@region.example') },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
