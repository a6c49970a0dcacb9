import { InvalidArgumentError } from 'commander';
import type { ZodType } from 'zod';

/** Reads a command's option by one of the contract's rules. */
export const checkedBy =
  <Value>(rule: ZodType<Value>) =>
  (typed: string): Value => {
    const { data, error } = rule.safeParse(typed);
    if (error) throw new InvalidArgumentError(error.issues[0]!.message);
    return data;
  };
