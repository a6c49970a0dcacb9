import { expect } from 'vitest';

export const refused = (status: number, words: string) => ({
  status,
  body: expect.objectContaining({ message: expect.stringContaining(words) }),
});
