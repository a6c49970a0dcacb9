// Input fields that many requests share, each with the message that a form shows beside it.
import * as z from 'zod';

// Not a sentence, so the server puts the field's name before it.
export const id = z.guid('not a valid id').toLowerCase();
export const idParams = z.object({ id });

const LAST_INSTANT = Date.UTC(2200, 0);
/** Milliseconds since 1970, UTC. Every time in the API is one of these. */
export const instant = z
  .int('Not a valid date.')
  .min(0, 'Not a valid date.')
  .max(LAST_INSTANT, 'That date is too far away.');

/** Trimmed text that may be empty. PostgreSQL cannot store a NUL, so no field takes one. */
export const optionalText = (label: string, max: number): z.ZodString =>
  z
    .string(`${label} must be text.`)
    .trim()
    .max(max, `${label} can have at most ${max.toLocaleString('en')} characters.`)
    .refine(value => !value.includes('\0'), `${label} cannot hold a NUL character.`);

export const text = (label: string, max: number): z.ZodString =>
  optionalText(label, max).min(1, `${label} cannot be empty.`);

export const email = z
  .string('Enter an e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address can have at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@school.edu.');

export const webAddress = (label: string): z.ZodString =>
  text(label, 2000).check(
    z.url({ protocol: /^https?$/, error: `${label} must start with http:// or https://.` })
  );

/** A reply's enum. Phones update later than servers, so a value added since reads as `fallback`. */
export const openEnum = <const Values extends readonly [string, ...string[]]>(
  values: Values,
  fallback: Values[number]
): z.ZodType<Values[number]> => z.enum(values).catch(fallback as never);
