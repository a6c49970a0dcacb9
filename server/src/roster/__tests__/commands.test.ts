import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import type { TestCampus } from '../../testing/campus';
import { runCommand } from '../../testing/command';
import { test } from '../../testing/test';

const ADMIN = ['--admin-no', 'a1', '--admin-name', 'Ida Roy', '--admin-email', 'ida@hill.example'];

async function importText(campus: TestCampus, text: string, ...options: string[]) {
  const file = path.join(campus.env.DATA_DIR!, 'roster.csv');
  await writeFile(file, text);
  return runCommand(['roster', 'import', file, ...options], campus.env);
}

const numbersOn = async ({ ctx }: TestCampus) =>
  (await ctx.db.selectFrom('roster_entries').select('memberNo').orderBy('memberNo').execute()).map(
    entry => entry.memberNo
  );

test('"school add" makes a school once, with an entry for its admin', async ({ campus }) => {
  const add = (...more: string[]) =>
    runCommand(['school', 'add', '--name', 'Hill College', ...ADMIN, ...more], campus.env);

  expect(await add('--admin-email', 'ida')).toEqual({
    code: 1,
    output: expect.stringContaining('Enter an e-mail address'),
  });
  expect((await add()).code).toBe(0);
  expect(await add()).toEqual({
    code: 1,
    output: 'campus: There is already a school named Hill College.\n',
  });
  expect(await numbersOn(campus)).toEqual(['A1']);

  const roster = 'id,name,email\nS1,Al,al@hill.example';
  expect((await importText(campus, roster)).output).toContain('"Hill College", "Test University"');
  const whole = await importText(
    campus,
    roster,
    '--school',
    'hill college',
    '--whole-roster',
    '-y'
  );
  expect(whole).toEqual({ code: 1, output: expect.stringContaining('Without Ida Roy') });
});

test('"roster import" previews, imports, and reaches a running server', async ({ campus }) => {
  const mia = await campus.addMember('Mia');
  const socket = await mia.connect();
  const roster = `id,name,email,orgs\n${mia.memberNo},Mia Wu,${mia.email},Rowing\nS1,Al,al@test.example,`;

  expect((await importText(campus, roster, '--preview')).output).toMatch(
    /Added: 1\n.*\nChanged: 1/
  );
  expect(await numbersOn(campus)).toEqual([mia.memberNo]);

  const { code, output } = await importText(campus, roster, '--kind', 'rowing=club');
  expect([code, output]).toEqual([0, expect.stringMatching(/Rowing \(club\)[^]*Writing: 100%/)]);
  expect(await numbersOn(campus)).toEqual([mia.memberNo, 'S1']);
  await socket.waitFor('account:changed');
});

test('"roster import" names what is wrong, and suspends only when told to', async ({ campus }) => {
  const mia = await campus.addMember('Mia');
  const failure = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

  expect(await runCommand(['roster', 'import', 'absent.csv'], campus.env)).toEqual(
    failure('campus: There is no file absent.csv.')
  );
  expect(await importText(campus, 'id,name,email\nS1,Al,')).toEqual(
    failure('Row 2: It has no e-mail.')
  );
  expect(
    await importText(campus, 'id,name,email\nS1,Al,al@test.example', '--whole-roster')
  ).toEqual(failure('Add --yes'));
  expect(await numbersOn(campus)).toEqual([mia.memberNo]);
});
