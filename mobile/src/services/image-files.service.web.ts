// Images that wait to be sent, in IndexedDB: local storage is too small for them.
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FilePart } from './create-call';

const files = createStore('campus', 'unsent-images');

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const sizeOf = async (temporaryUri: string): Promise<number> =>
  (await blobAt(temporaryUri)).size;

export const keepFile = async (temporaryUri: string, name: string): Promise<void> =>
  set(name, await blobAt(temporaryUri), files);

export const readFile = (name: string): Promise<FilePart | undefined> => get<Blob>(name, files);

export const removeFile = (name: string): Promise<void> => del(name, files);

export async function removeFilesOf(accountId: string): Promise<void> {
  const names = await keys<string>(files);
  await delMany(
    names.filter(name => name.startsWith(accountId)),
    files
  );
}
