// Stores an upload as a JPEG of the server's own making, so that no metadata or hidden content stays.
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE, UPLOADS_PATH } from '@campus/contract/uploads';
import sharp from 'sharp';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { invalid } from '../http/refusal';

const MAX_PIXELS = 50_000_000;
const QUALITIES = [82, 60, 35, 15];

// Only the decoders for photographs: an SVG is a document, which could name other files.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(format => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

export const uploadFile = ({ uploadsDir }: Context, id: string): string =>
  path.join(uploadsDir, `${id}.jpg`);

async function toJpeg(bytes: Buffer): Promise<Buffer> {
  for (const quality of QUALITIES) {
    const jpeg = await sharp(bytes, { limitInputPixels: MAX_PIXELS })
      .rotate()
      .resize(MAX_IMAGE_EDGE, MAX_IMAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
    if (jpeg.length <= MAX_IMAGE_BYTES) return jpeg;
  }
  throw new Error('The image does not compress to the limit');
}

export async function storeUpload(ctx: Context, member: Member, bytes: Buffer): Promise<string> {
  const jpeg = await toJpeg(bytes).catch(() => {
    throw invalid('Send a whole JPEG, PNG, WebP or GIF image of at most 50 megapixels.', 'file');
  });
  const id = randomUUID();
  // The row comes first, so that the sweep of unused uploads finds a half-written file too.
  await ctx.write(({ db, now }) =>
    db
      .insertInto('uploads')
      .values({ id, schoolId: member.schoolId, ownerId: member.id, createdAt: now })
      .execute()
  );
  await writeFile(uploadFile(ctx, id), jpeg, { flush: true });
  return UPLOADS_PATH + id;
}
