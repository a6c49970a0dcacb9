import { expect } from 'vitest';
import { runCommand } from '../../testing/command';
import { test } from '../../testing/test';

test.for([
  [{ SMTP_URL: '' }, /Set SMTP_URL/],
  [{ SMTP_URL: 'mail.school.edu' }, /SMTP_URL must be an address such as/],
  [{ PORT: 'eighty' }, /PORT must be a whole number/],
  [{ DATABASE_URL: '', REDIS_URL: 'redis://127.0.0.1:1' }, /also need DATABASE_URL/],
  [{}, /Port \d+ is in use/],
])('campus serve names a wrong setting: %o', async ([change, message], { campus }) => {
  const { code, output } = await runCommand(['serve'], { ...campus.env, ...change });

  expect(code).toBe(1);
  expect(output).toMatch(message);
  expect(output).not.toMatch(/\n\s+at /);
});
