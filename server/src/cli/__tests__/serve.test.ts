import { expect } from 'vitest';
import { runCommand } from '../../testing/command';
import { test } from '../../testing/test';

test.for([
  [{ SMTP_URL: '' }, /Set SMTP_URL/],
  [{ SMTP_URL: 'mail.school.edu' }, /SMTP_URL must be an address such as/],
  [{ PORT: 'eighty' }, /PORT must be a whole number/],
  [{ DATABASE_URL: '', REDIS_URL: 'redis://127.0.0.1:1' }, /also need DATABASE_URL/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must list addresses/],
  [{ MAIL_FROM: 'Campus' }, /MAIL_FROM must hold an address/],
  [{ DATA_DIR: import.meta.filename }, /Cannot use DATA_DIR/],
  [{ DATABASE_URL: 'postgres://127.0.0.1:1/campus' }, /at DATABASE_URL: connect ECONNREFUSED/],
  [{}, /Port \d+ is in use/],
])('campus serve names a wrong setting: %o', async ([change, message], { campus }) => {
  const { code, output } = await runCommand(['serve'], { ...campus.env, ...change });

  expect(code).toBe(1);
  expect(output).toMatch(message);
  expect(output).not.toMatch(/\n\s+at /);
});
