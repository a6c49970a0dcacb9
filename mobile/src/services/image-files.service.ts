// Images that wait to be sent, in the documents folder, which the system never clears.
import { Directory, File, Paths } from 'expo-file-system';
import type { FilePart } from './create-call';

// Files go by name, because iOS moves the app's folder at each update.
const folderOf = (accountId: string): Directory =>
  new Directory(Paths.document, 'unsent', accountId);
const fileNamed = (name: string): File => new File(Paths.document, 'unsent', `${name}.jpg`);

export const sizeOf = async (temporaryUri: string): Promise<number> => new File(temporaryUri).size;

/** `name` is the account's id, a slash and the image's id. */
export async function keepFile(temporaryUri: string, name: string): Promise<void> {
  const file = fileNamed(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(temporaryUri).move(file);
}

export async function readFile(name: string): Promise<FilePart | undefined> {
  const file = fileNamed(name);
  return file.exists ? { uri: file.uri, name: file.name, type: 'image/jpeg' } : undefined;
}

export async function removeFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}

export async function removeFilesOf(accountId: string): Promise<void> {
  const folder = folderOf(accountId);
  if (folder.exists) folder.delete();
}
