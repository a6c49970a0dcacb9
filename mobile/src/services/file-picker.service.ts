// Lets the person choose a file from the phone's storage or a cloud drive.
import { Directory, File, Paths } from 'expo-file-system';
import type { FilePart } from './create-call';

export interface PickedFile {
  name: string;
  size: number;
  part: FilePart;
}

/**
 * Android gives a numbered address in place of a file. A copy has the file's own name, and a
 * length that an upload can state, which a cloud drive's stream lacks.
 */
async function localCopy(file: File): Promise<File> {
  const folder = new Directory(Paths.cache, 'picked');
  if (folder.exists) folder.delete();
  folder.create();
  await file.copy(folder);
  return folder.list()[0] as File;
}

/**
 * Offers every type, because phones do not agree on a CSV file's. Undefined if cancelled.
 * A file over `maxBytes` is left unread, for the caller to refuse.
 */
export async function pickFile(maxBytes: number): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  const { uri, name, size } = file.size > maxBytes ? file : await localCopy(file);
  return { name, size, part: { uri, name: 'file', type: 'application/octet-stream' } };
}
