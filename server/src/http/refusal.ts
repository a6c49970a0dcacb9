import type { ErrorReply } from '@campus/contract/http';

/** A request that the rules turn down. Its message is shown to the member as it stands. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly details: Omit<ErrorReply, 'message'> = {}
  ) {
    super(message);
  }
}

export const forbidden = (message: string): Refusal => new Refusal(403, message);

/** Also the answer for another school's things, so that nothing shows that they exist. */
export const notFound = (thing: string): Refusal =>
  new Refusal(404, `That ${thing} does not exist or is not open to you.`);

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(422, message, field ? { fields: { [field]: message } } : {});

/** For a create whose client-made id belongs to something else. */
export const idInUse = (): Refusal => new Refusal(409, 'That id is already in use.');
