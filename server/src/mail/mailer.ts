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

const TIMEOUT_MS = 10_000;

/** The mail server will never take mail for this address, so there is no use in trying again. */
export function isAddressRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as NodemailerError;
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings): Mailer {
  const from = MAIL_FROM ?? `Campus <campus@${new URL(PUBLIC_URL ?? 'http://localhost').hostname}>`;
  const transport = SMTP_URL
    ? createTransport({
        url: SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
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
