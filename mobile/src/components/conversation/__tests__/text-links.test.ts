import { expect, test } from 'vitest';
import { partsOf } from '../message/text-links';

test.each([
  ['See https://example.edu/a?b=1, then rest.', ['https://example.edu/a?b=1']],
  ['(www.example.edu) or HTTP://EXAMPLE.EDU', ['https://www.example.edu', 'HTTP://EXAMPLE.EDU']],
  ['请看https://example.edu/通知。谢谢', ['https://example.edu/通知']],
  ['main.py, ftp://example.edu, javascript:alert(1) and https://', []],
])('finds the web links in %s', (text, hrefs) => {
  const parts = partsOf(text);
  expect(parts.flatMap(part => part.href ?? [])).toEqual(hrefs);
  expect(parts.map(part => part.text).join('')).toBe(text);
});
