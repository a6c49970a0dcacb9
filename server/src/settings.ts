// The operator's settings, read from the environment and checked once at start.
import path from 'node:path';
import * as z from 'zod';

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform(folder => path.resolve(folder)),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/campus'),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.school.edu'),
  MAIL_FROM: z
    .string()
    .includes('@', 'must hold an address, such as Campus <campus@school.edu>')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://campus.school.edu'),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(item => proxy.safeParse(item.trim()).success),
      'must list addresses or ranges, such as loopback,10.0.0.0/8'
    )
    .default('loopback'),
  SEND_RATE_LIMIT: wholeNumber(1, 1e9).default(1200),
  FEEDS_ALLOW_PRIVATE: z.stringbool('must be true or false').default(false),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('info'),
  DEMO_PASSWORD: z.string().min(8, 'must have at least 8 characters').optional(),
});
export type Settings = z.output<typeof environment>;

/** A mistake of the operator's. The command line prints its message without a stack. */
export class OperatorError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given);
  if (error) {
    throw new OperatorError(
      error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n')
    );
  }
  if (data.REDIS_URL && !data.DATABASE_URL) {
    throw new OperatorError('REDIS_URL is for several nodes, which also need DATABASE_URL.');
  }
  return data;
}
