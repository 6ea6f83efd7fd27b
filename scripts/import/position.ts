import { withPosition } from '../../domain/records/lenient';
import type { Fields } from '../../domain/stored';
import { tidyTyped } from '../../domain/typed-text';
import { quote } from './problems';
import { isBlank } from './table';

const positionSchema = withPosition({});

/** Reads "13.7, 100.5", "(13.7 100.5)", "13,7; 100,5" or a JSON pair. Latitude is first. */
export function splitPosition(cell: unknown): Fields {
  const pair = tidyTyped(String(cell)).replace(/^[([] ?| ?[)\]]$/g, '');
  const parts: unknown[] = Array.isArray(cell) ? cell : pair.split(pair.includes('.') ? /[,;/ ]+/ : / ?[;/] ?|,? /);
  return parts.length === 2 ? { lat: parts[0], lng: parts[1] } : { lat: undefined, lng: undefined };
}

/** For a position that was refused: a better cause than either coordinate has alone, if there is one. */
export function explainPosition(cells: Fields): string | undefined {
  const { lat, lng, position } = cells;
  const isSwapped = positionSchema.safeParse({ lat: lng, lng: lat }).success;
  if (isSwapped) return `${lat}, ${lng} has latitude and longitude swapped`;
  if (Number(lat) > 100_000 && Number(lng) > 100_000) return `${lat}, ${lng} is in metres (UTM), not degrees (WGS 84)`;
  if (!('position' in cells)) return undefined;
  return isBlank(position) ? 'has no value' : `${quote(position)} is not a position such as 13.7563, 100.5018`;
}
