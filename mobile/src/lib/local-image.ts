/** A compressed image in lasting storage on this device. It can be stored as JSON. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

const SCHEME = 'local-image:';

export const localImageUri = (fileName: string): string => SCHEME + fileName;
export const isLocalImage = (uri: string): boolean => uri.startsWith(SCHEME);
export const fileNameOf = (uri: string): string => uri.slice(SCHEME.length);
