import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { runCommand } from '../../testing/command';
import { createDatabase } from '../../testing/postgres';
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

test.for([['serve'], ['roster', 'import', import.meta.filename]])(
  'campus %s refuses a place that holds no school',
  async (args, { campus }) => {
    const DATA_DIR = path.join(campus.env.DATA_DIR, 'mistyped');
    const DATABASE_URL = campus.env.DATABASE_URL && (await createDatabase(campus.env.DATABASE_URL));

    const { code, output } = await runCommand(args, { ...campus.env, DATA_DIR, DATABASE_URL });

    expect(code).toBe(1);
    expect(output).toContain(
      `There is no school ${DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${DATA_DIR})`}`
    );
    expect(existsSync(path.join(DATA_DIR, 'campus.db'))).toBe(false);
  }
);
