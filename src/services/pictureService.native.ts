import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { withTimeout } from './timeout';

const WRITE_ONLY = true;

/** Puts it among the phone's photos, which is where a bank's app looks for a QR code. */
export async function savePng(fileName: string, uri: string): Promise<void> {
  const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
  if (!granted) throw new Error('The rider did not allow saving photos.');
  const file = new File(Paths.cache, fileName);
  if (uri.startsWith('data:')) {
    file.create({ overwrite: true });
    file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
  } else {
    await withTimeout(() => File.downloadFileAsync(uri, file, { idempotent: true }));
  }
  await Asset.create(file.uri);
}
