// Picks images from the photo library and compresses them to the upload limits.
import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@campus/contract/uploads';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { sizeOf } from './image-files.service';

const SHRINK_STEP = 0.8;

async function compress(asset: ImagePickerAsset): Promise<ImageResult> {
  const original = await ImageManipulator.manipulate(asset.uri).renderAsync();
  const { width, height } = original;
  // JPEG would turn transparent parts black. The server lays a PNG on white.
  const format = /png|webp|gif/.test(asset.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  let scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  for (;;) {
    const resized = await ImageManipulator.manipulate(original)
      .resize({ width: Math.ceil(width * scale - 0.01), height: Math.ceil(height * scale - 0.01) })
      .renderAsync();
    const result = await resized.saveAsync({ format, compress: 0.8 });
    resized.release();
    if ((await sizeOf(result.uri)) <= MAX_IMAGE_BYTES) {
      original.release();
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
