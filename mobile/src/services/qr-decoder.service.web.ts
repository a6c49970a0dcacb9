import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => wasmUrl };

/** Left alone, expo-camera's decoder would fetch its wasm from a public CDN. */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // A failed load is otherwise remembered.
    purgeZXingModule();
    throw error;
  }
}
