// Turns an upload's address, or a local image's, into something that expo-image can show.
import { Image, type ImageSource } from 'expo-image';
import { fileNameOf, isLocalImage } from '@/lib/local-image';
import { SERVER_URL } from '@/lib/server-url';
import { bearer } from './api';
import { readFile } from './image-files.service';

export async function imageSource(url: string, token: string): Promise<ImageSource> {
  if (isLocalImage(url)) return (await readFile(fileNameOf(url))) as ImageSource;
  return { uri: SERVER_URL + url, headers: { Authorization: bearer(token) } };
}

export async function forgetShownImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
