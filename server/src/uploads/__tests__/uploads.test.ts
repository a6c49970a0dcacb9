import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { messageRoutes } from '@campus/contract/messages';
import { DAY } from '@campus/contract/time';
import { uploadRoutes } from '@campus/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { removeMembers } from '../../messages/membership';
import { test } from '../../testing/test';

const plain = (background = 'teal', channels = 3) =>
  sharp({ create: { width: 40, height: 20, channels, background } });
const upload = async (member, image = plain().png()) =>
  (await member.call(uploadRoutes.upload, { file: await image.toBuffer() })).url;
const download = (member, url) =>
  member.attempt(uploadRoutes.download, { params: { id: url.split('/').at(-1) } });

test('an image is turned upright and loses its location', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const photo = plain()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg();

  const { body } = await download(ann, await upload(ann, photo));

  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

test('a large image ends within 1600 px and 1 MB, and transparency turns white', async ({
  campus,
}) => {
  const ann = await campus.addMember('Ann');
  const raw = { width: 1700, height: 1700, channels: 3 };
  const noise = sharp(randomBytes(1700 * 1700 * 3), { raw }).jpeg({ quality: 95 });

  const large = (await download(ann, await upload(ann, noise))).body;
  const clear = (await download(ann, await upload(ann, plain('#0000', 4).png()))).body;

  expect(large.length).toBeLessThanOrEqual(1_000_000);
  expect((await sharp(large).metadata()).width).toBe(1600);
  expect((await sharp(clear).stats()).channels[0].min).toBeGreaterThan(250);
});

test('what is not a photograph, or is too large, is refused by name', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const refusal = async file => {
    const { status, body } = await ann.attempt(uploadRoutes.upload, { file });
    return `${status} ${body.message}`;
  };
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  expect(await refusal(Buffer.from('text'))).toMatch(/^422 .*JPEG, PNG/);
  expect(await refusal(Buffer.from(svg))).toMatch(/^422 .*JPEG, PNG/);
  expect(await refusal(Buffer.alloc(0))).toMatch(/^422/);
  expect(await refusal(undefined)).toMatch(/^422 .*multipart/);
  expect(await refusal(Buffer.alloc(10 * 2 ** 20 + 1))).toBe('413 A file can be at most 10 MB.');
  expect(await refusal(Buffer.alloc(30 * 2 ** 20))).toBe('413 A file can be at most 10 MB.');
});

test("a message's image is for those who can read the message, and goes with it", async ({
  campus,
}) => {
  const [ann, bo, cy] = await Promise.all(['Ann', 'Bo', 'Cy'].map(name => campus.addMember(name)));
  const group = await campus.addGroup('Lab', ann, [bo]);
  const imageUrl = await upload(ann);
  const statusFor = async member => (await download(member, imageUrl)).status;
  expect(await statusFor(bo)).toBe(404);
  await expect(bo.send(group, '', { imageUrl })).rejects.toThrow(/one that you uploaded/);

  const message = await ann.send(group, '', { imageUrl });
  expect(await Promise.all([bo, cy, campus.client()].map(statusFor))).toEqual([200, 404, 401]);

  await campus.ctx.write(tx => removeMembers(tx, group, [bo.id]));
  expect(await statusFor(bo)).toBe(404);
  await ann.call(messageRoutes.remove, { params: { id: message.id } });
  expect(await statusFor(ann)).toBe(404);
  await expect.poll(() => readdir(campus.ctx.uploadsDir)).toEqual([]);
});

test('an upload that nothing shows is removed after a week', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const [used, unused] = [await upload(ann), await upload(ann)];
  await ann.send(await campus.addGroup('Notes', ann, []), '', { imageUrl: used });

  campus.advanceClock(8 * DAY);
  await campus.runDueJobs();

  expect([(await download(ann, used)).status, (await download(ann, unused)).status]).toEqual([
    200, 404,
  ]);
});
