import { Share } from 'react-native';
import type { Point } from '../../domain/geo';

/** The link opens in any browser, so whoever gets it needs no app. Resolves to false when nothing could share it. */
export function sharePlace(name: string, { lat, lng }: Point): Promise<boolean> {
  return Share.share({ message: `${name}\nhttps://www.google.com/maps/search/?api=1&query=${lat}%2C${lng}` }).then(
    () => true,
    // A browser also rejects when the rider only closes its share sheet.
    (error: Error) => error.name === 'AbortError',
  );
}
