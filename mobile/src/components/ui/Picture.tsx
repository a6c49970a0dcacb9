import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  source: ImageSource;
  fit: 'cover' | 'contain';
  onError: () => void;
}

/** Fills its parent with an image that has been located already. */
export default function Picture({ source, fit, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      contentFit={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
