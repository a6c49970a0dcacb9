// Picks images from the photo library and compresses them to the upload limits.
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@campus/contract/uploads';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import { sizeOf } from './image-files.service';

const SHRINK_STEP = 0.8;

async function compress(asset: ImagePickerAsset): Promise<ImageResult> {
  const loader = ImageManipulator.manipulate(asset.uri);
  const original = await loader.renderAsync();
  const { width, height } = original;
  // JPEG turns transparent parts black. A browser can lay them on white first, and a phone cannot,
  // so it saves WebP and the server does that.
  const inBrowser = Platform.OS === 'web';
  const opaque = inBrowser || /jpe?g|hei[cf]/.test(asset.mimeType ?? '');
  const format = opaque ? SaveFormat.JPEG : SaveFormat.WEBP;
  let scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  for (;;) {
    const size = {
      width: Math.ceil(width * scale - 0.01),
      height: Math.ceil(height * scale - 0.01),
    };
    const edit = ImageManipulator.manipulate(original).resize(size);
    if (inBrowser) edit.extent({ ...size, backgroundColor: 'white' });
    const resized = await edit.renderAsync();
    const result = await resized.saveAsync({ format, compress: 0.8 });
    for (const held of [edit, resized]) held.release();
    if ((await sizeOf(result.uri)) <= MAX_IMAGE_BYTES) {
      // Each holds the whole picture, which the garbage collector would be slow to free.
      for (const held of [loader, original]) held.release();
      return result;
    }
    scale *= SHRINK_STEP;
  }
}

export async function pickCompressed(limit: number): Promise<ImageResult[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // A browser's file dialog cannot be told the limit.
  if (assets && assets.length > limit) throw new Error(`Choose at most ${limit} images.`);
  const results: ImageResult[] = [];
  for (const asset of assets ?? []) {
    results.push(
      await compress(asset).catch(() => {
        throw new Error(`${asset.fileName ?? 'That file'} could not be read as an image.`);
      })
    );
  }
  return results;
}
