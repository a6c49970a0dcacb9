// An image's way from the photo library to the server.
import { uploadRoutes } from '@campus/contract/uploads';
import { ApiError } from '@/lib/api-error';
import { newId } from '@/lib/ids';
import { fileNameOf, localImageUri, type LocalImage } from '@/lib/local-image';
import { call } from './api';
import { keepFile, readFile, removeFile } from './image-files.service';

export type { LocalImage };

let owner = '';

/** Images picked from now on belong to this account, and are removed when it signs out. */
export function pickImagesFor(accountId: string): void {
  owner = accountId;
}

/** Resolves with none if the person cancels. Throws, with a message to show, on a bad file. */
export async function pickImages(limit: number): Promise<LocalImage[]> {
  const { pickCompressed } = await import('./image-picker.service');
  const picked = await pickCompressed(limit);
  return Promise.all(
    picked.map(async ({ uri, width, height }) => {
      const name = `${owner}/${newId()}`;
      await keepFile(uri, name);
      return { uri: localImageUri(name), width, height };
    })
  );
}

/** Resolves with the upload's address. The local copy stays until it is discarded. */
export async function uploadImage({ uri }: Pick<LocalImage, 'uri'>): Promise<string> {
  const file = await readFile(fileNameOf(uri));
  if (!file) throw new ApiError(410, { message: 'The image is no longer on this device.' });
  return (await call(uploadRoutes.upload, { file })).url;
}

export const discardImage = ({ uri }: Pick<LocalImage, 'uri'>): Promise<void> =>
  removeFile(fileNameOf(uri));
