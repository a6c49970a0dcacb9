import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startCampus } from '../../testing/campus';

test("a screen's address serves the app, and puts no warning in the log", async () => {
  const webDir = await mkdtemp(path.join(tmpdir(), 'campus-web-'));
  await writeFile(path.join(webDir, 'index.html'), '<title>Campus</title>');
  const campus = await startCampus({ webDir });
  const warnings = [];
  const note = warning => warnings.push(warning.message);
  process.on('warning', note);
  onTestFinished(async () => {
    process.off('warning', note);
    await campus.stop();
    await rm(webDir, { recursive: true });
  });

  const page = await fetch(`${campus.url}/conversation/7`);

  expect(await page.text()).toBe('<title>Campus</title>');
  expect((await fetch(`${campus.url}/api/nothing`)).status).toBe(404);
  expect(warnings).toEqual([]);
});
