// Lets the person choose a file from the phone's storage or a cloud drive.
import { File } from 'expo-file-system';
import type { FilePart } from './create-call';

export interface PickedFile {
  name: string;
  size: number;
  part: FilePart;
}

/** Offers every type, because phones do not agree on a CSV file's. Undefined if cancelled. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync();
  if (!file) return undefined;
  const part = { uri: file.uri, name: 'file', type: 'application/octet-stream' };
  return { name: file.name, size: file.size, part };
}
