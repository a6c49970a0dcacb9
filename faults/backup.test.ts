import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { conversationRoutes } from '@campus/contract/conversations';
import { uploadRoutes } from '@campus/contract/uploads';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { runCommand } from '../server/src/testing/command';
import { test } from '../server/src/testing/test';
import { addGroupOf, startChatter } from './support/chatter';
import { serve } from './support/program';

test('a backup of a running server restores with its images, and devices start afresh', async ({
  campus,
}) => {
  const group = await addGroupOf(campus, 3);
  const [ann, bo] = group.members;
  const album = await campus.addGroup('Album', ann, [bo]);
  const file = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const { url: imageUrl } = await ann.call(uploadRoutes.upload, { file });
  await ann.send(album, 'in the backup', { imageUrl });
  const chatter = await startChatter([campus.url], group);
  await chatter.progress();
  const folder = path.join(campus.env.DATA_DIR, 'backup');

  expect(await runCommand(['backup', folder], campus.env)).toMatchObject({ code: 0 });

  await chatter.expectNothingLost();
  await ann.send(album, 'after the backup');
  const { mark } = await bo.call(conversationRoutes.sync);
  await campus.halt();
  await serve(campus, { DATA_DIR: folder });
  // Enough writes to pass the revision in the mark, which must still not be honoured.
  while ((await ann.send(group.group, 'new')).revision <= Number(mark.split('.')[1]));

  expect((await bo.call(conversationRoutes.sync, { query: { mark } })).full).toBe(true);
  await expect.poll(() => chatter.talkers[1].device.texts(album)).toEqual(['in the backup']);
  const image = await bo.attempt(uploadRoutes.download, {
    params: { id: path.basename(imageUrl) },
  });
  expect((await sharp(image.body).metadata()).width).toBe(9);
});

test('a backup copied over a crashed server is refused until the old WAL is gone', async ({
  campus,
}) => {
  const { DATA_DIR } = campus.env;
  const {
    group,
    members: [ann],
  } = await addGroupOf(campus, 2);
  const folder = await mkdtemp(path.join(tmpdir(), 'campus-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await campus.halt();
  const server = await serve(campus);
  await ann.send(group, 'in the backup');
  await runCommand(['backup', folder], campus.env);
  await ann.send(group, 'after the backup');
  await server.stop('SIGKILL');

  await cp(folder, DATA_DIR, { recursive: true });

  const addSchool = 'school add --name B --admin-no 1 --admin-name Bo --admin-email bo@b.example';
  for (const command of ['serve', 'demo', addSchool]) {
    expect(await runCommand(command.split(' '), campus.env)).toMatchObject({
      code: 1,
      output: expect.stringContaining('campus.db-wal is left from the database that it replaced'),
    });
  }
  for (const name of ['campus.db-wal', 'campus.db-shm']) await rm(path.join(DATA_DIR, name));
  await serve(campus);
  const { conversations } = await ann.call(conversationRoutes.list);
  expect(conversations[0].lastMessage.body).toBe('in the backup');
});

test('a backup never overwrites, and says when there is nothing to copy', async ({ campus }) => {
  const { DATA_DIR } = campus.env;

  expect(await runCommand(['backup', DATA_DIR], campus.env)).toEqual({
    code: 1,
    output: `campus: ${DATA_DIR} is not empty.\n`,
  });
  expect((await runCommand(['backup', import.meta.filename], campus.env)).output).toContain(
    'is a file'
  );
  const missing = await runCommand(['backup', path.join(DATA_DIR, 'copy')], {
    DATA_DIR: path.join(DATA_DIR, 'none'),
  });
  expect(missing).toMatchObject({
    code: 1,
    output: expect.stringContaining('There is no school in DATA_DIR'),
  });
});
