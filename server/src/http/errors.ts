// Turns whatever a request or a socket event throws into the answer that its caller gets.
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { Refusal } from './refusal';

export const MAX_JSON_BYTES = 256 * 1024;

function describeIssues({ issues }: ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, 20)) fields[path.join('.')] ??= message;
  const [[field, message] = ['', '']] = Object.entries(fields);
  // The contract's own messages are sentences that name the field; zod's defaults are neither.
  const named = message.endsWith('.') ? message : `${field || 'The request'}: ${message}.`;
  return new Refusal(422, named, { fields });
}

export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return describeIssues(error);
  const { statusCode = 500, message, code } = error as FastifyError;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(413, `A request's body can be at most ${MAX_JSON_BYTES / 1024} KB.`);
  }
  if (statusCode < 500) return new Refusal(statusCode, message);
  log.error({ err: error }, 'A request failed');
  return new Refusal(500, 'Something went wrong on the server. Try again shortly.');
}
