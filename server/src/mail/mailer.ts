import { createTransport, type NodemailerError } from 'nodemailer';
import { OperatorError, type Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has taken it. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

const CONNECT_TIMEOUT_MS = 10_000;
/** A mail server may scan a mail before it answers, and delivers it even if we have given up. */
const REPLY_TIMEOUT_MS = 60_000;

/** The mail server is up, and may well take mail for others. */
export const concernsOneAddress = (error: unknown): boolean =>
  (error as NodemailerError).command === 'RCPT TO';

/** Other permanent refusals, such as a denied relay, end when the operator corrects a setting. */
export const isUnknownAddress = (error: unknown): boolean =>
  /^5\d\d[ -]5\.1\.1\b/.test((error as NodemailerError).response ?? '');

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  const from = MAIL_FROM ?? `Campus <campus@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = SMTP_URL
    ? createTransport({
        url: SMTP_URL,
        connectionTimeout: CONNECT_TIMEOUT_MS,
        greetingTimeout: CONNECT_TIMEOUT_MS,
        socketTimeout: REPLY_TIMEOUT_MS,
      })
    : undefined;
  return {
    async send({ to, subject, text }) {
      if (!transport) throw new OperatorError('SMTP_URL is not set, so no mail can be sent.');
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    close: () => transport?.close(),
  };
}
