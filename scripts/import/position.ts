import { readPasted } from '../../domain/places/pasted';
import { withPosition } from '../../domain/records/lenient';
import type { Fields } from '../../domain/stored';
import { tidyTyped } from '../../domain/typed-text';
import { quote } from './problems';
import { isBlank } from './table';

const positionSchema = withPosition({});

/** Reads "13.7, 100.5", "(13.7 100.5)", "13,7; 100,5" or a JSON pair. Latitude is first. */
function splitPosition(cell: unknown): Fields {
  const pair = tidyTyped(String(cell)).replace(/^[([] ?| ?[)\]]$/g, '');
  const hasNoDecimalComma = pair.includes('.') || pair === '0,0';
  const parts: unknown[] = Array.isArray(cell) ? cell : pair.split(hasNoDecimalComma ? /[,;/ ]+/ : / ?[;/] ?|,? /);
  return parts.length === 2 ? { lat: parts[0], lng: parts[1] } : { lat: undefined, lng: undefined };
}

/** The `lat` and `lng` of a row that has them in one column, in degrees and minutes, or as a map link. */
export function findCoordinates(cells: Fields): Fields {
  const hasOneColumn = 'position' in cells;
  const written = hasOneColumn ? String(cells.position) : `${cells.lat} ${cells.lng}`;
  // Not for plain numbers, since search takes a swapped pair without a word.
  const pasted = /[NS]\b|:\/\//.test(written) ? readPasted(written) : null;
  if (pasted?.kind === 'point') return { ...pasted.point };
  return hasOneColumn ? splitPosition(cells.position) : {};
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
