// A browser's image tag sends no bearer header, so images are fetched and shown as blobs.
import type { ImageSource } from 'expo-image';
import { fileNameOf, isLocalImage } from '@/lib/local-image';
import { http } from './api';
import { readFile } from './image-files.service';

const MAX_HELD = 200;
const held = new Map<string, Promise<string>>();

const download = async (url: string): Promise<Blob> =>
  isLocalImage(url)
    ? ((await readFile(fileNameOf(url))) as Blob)
    : (await http.get<Blob>(url, { baseURL: '', responseType: 'blob' })).data;

function release(url: string): void {
  held.get(url)?.then(URL.revokeObjectURL, () => {});
  held.delete(url);
}

export async function imageSource(url: string, _token: string): Promise<ImageSource> {
  const objectUrl = held.get(url) ?? download(url).then(URL.createObjectURL);
  held.delete(url);
  held.set(url, objectUrl);
  if (held.size > MAX_HELD) release(held.keys().next().value!);
  try {
    return { uri: await objectUrl };
  } catch (error) {
    release(url);
    throw error;
  }
}

export async function forgetShownImages(): Promise<void> {
  [...held.keys()].forEach(release);
}
