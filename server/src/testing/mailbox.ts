// A real SMTP server on the loopback address, which keeps what it is sent.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../mail/mailer';
import { eventually } from './eventually';

export interface Mailbox {
  url: string;
  mails: Mail[];
  /** The addresses to refuse, each with its SMTP reply, such as `550 5.1.1 Unknown`. */
  refusals: Map<string, string>;
  /** How long a mail that has been kept waits for its answer, as behind a virus scan. */
  scanMs: number;
  /** Takes the oldest mail to that address, waiting for it if need be. */
  take(to: string): Promise<Mail>;
  /** The 6-digit code in the mail that `take` returns. */
  takeCode(to: string): Promise<string>;
  close(): Promise<void>;
}

export async function openMailbox(): Promise<Mailbox> {
  const mails: Mail[] = [];
  const refusals = new Map<string, string>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const reply = refusals.get(address);
      if (!reply) return done();
      done(Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }));
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        setTimeout(done, mailbox.scanMs);
      }, done);
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function take(to: string): Promise<Mail> {
    const mail = await eventually(`a mail to ${to}`, () => mails.find(sent => sent.to === to));
    mails.splice(mails.indexOf(mail), 1);
    return mail;
  }

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    refusals,
    scanMs: 0,
    take,
    takeCode: async to => (await take(to)).text.match(/\b\d{6}\b/)?.[0] ?? '',
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
  return mailbox;
}
