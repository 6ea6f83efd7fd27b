/** Left alone, expo-camera's web decoder loads its WebAssembly from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}

const locateFile = (): string => require('zxing-wasm/reader/zxing_reader.wasm');
