import * as z from 'zod';
import { idParams } from './fields';
import { route } from './http';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_IMAGE_BYTES = 1_000_000;
export const MAX_IMAGE_EDGE = 1600;

export const UPLOADS_PATH = '/api/uploads/';

/** The `url` that `POST /uploads` returned. */
export const uploadUrl = z
  .string('An image must be the address of an upload.')
  .regex(/^\/api\/uploads\/[0-9a-f-]{36}$/, 'An image must be uploaded to this server first.');

export const uploadRoutes = {
  upload: route({
    method: 'POST',
    path: '/uploads',
    summary: 'Upload an image. It is resized and stripped of its metadata.',
    file: { maxBytes: MAX_UPLOAD_BYTES },
    reply: z.object({ url: z.string() }),
  }),
  download: route({
    method: 'GET',
    path: '/uploads/:id',
    summary: 'Read an image as JPEG, if the caller can read something that shows it.',
    params: idParams,
    reply: z.unknown(),
  }),
};
