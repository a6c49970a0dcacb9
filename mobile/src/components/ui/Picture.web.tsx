// The source is a blob by now, so the browser's own tag does, and expo-image is not downloaded.
import type { ReactNode } from 'react';
import type { PictureProps } from './Picture';

const fill = { position: 'absolute', width: '100%', height: '100%' } as const;

export default function Picture({ source, fit, onError }: PictureProps): ReactNode {
  return <img src={source.uri} alt="" onError={onError} style={{ ...fill, objectFit: fit }} />;
}
