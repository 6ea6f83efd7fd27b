import type { Fields } from '../../../domain/stored';
import { ImportError, type CountColumns, type Table, type TableRow } from '../table';

interface Item {
  number: number;
  value: unknown;
}

/** Objects whose own fields are the columns, as in `{ "location": { "lat": … } }` or OpenStreetMap's `tags`. */
const WRAPPER = /^(pos|position|location|geo|coords|coordinates|center|tags|attributes)$/i;
const MAX_DEPTH = 4;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isFlat(cell: unknown): boolean {
  return [cell].flat().every((value) => typeof value !== 'object' || value === null);
}

/** `{ "name": { "en": … } }` has the column `name.en`. */
function columnsOf(object: Fields): [string, unknown][] {
  const own: [string, unknown][] = [];
  const nested: [string, unknown][] = [];
  for (const [key, value] of Object.entries(object)) {
    if (!isObject(value)) own.push([key, value]);
    else for (const inner in value) nested.push([WRAPPER.test(key) ? inner : `${key}.${inner}`, value[inner]]);
  }
  return [...nested, ...own];
}

function fieldsOfFeature({ id, properties, geometry }: Fields): Fields | null {
  if (!isObject(geometry) || geometry.type !== 'Point' || !Array.isArray(geometry.coordinates)) return null;
  const [lng, lat]: unknown[] = geometry.coordinates;
  const fields = { ...(id !== undefined && { id }), ...(isObject(properties) && properties) };
  // Thai open data often has its geometry in UTM metres, and the degrees among its properties.
  return Math.abs(Number(lat)) > 180 ? { lat, lng, ...fields } : { ...fields, lat, lng };
}

function itemsToTable(items: Item[]): Table {
  const places = new Map<string, number>();
  const rows = items.map(({ number, value }): TableRow => {
    const cells: unknown[] = [];
    if (!isObject(value)) return { number, cells, fault: 'not a whole JSON object' };
    const fields = value.type === 'Feature' ? fieldsOfFeature(value) : value;
    if (!fields) return { number, cells, fault: 'its geometry is not a point' };
    for (const [header, cell] of columnsOf(fields)) {
      const place = places.get(header) ?? places.size;
      places.set(header, place);
      cells[place] = isFlat(cell) ? cell : {};
    }
    return { number, cells };
  });
  return { headers: [...places.keys()], rows };
}

function listsIn(value: unknown, depth = 0): unknown[][] {
  if (Array.isArray(value)) return [value];
  return isObject(value) && depth < MAX_DEPTH ? Object.values(value).flatMap((inner) => listsIn(inner, depth + 1)) : [];
}

function parse(text: string): { value?: unknown; error?: string } {
  try {
    return { value: JSON.parse(text) };
  } catch (error) {
    return { error: (error as SyntaxError).message.replace(/\s+/g, ' ') };
  }
}

export function readJsonLines(text: string): Table {
  return itemsToTable(
    text.split('\n').flatMap((line, index) => (line.trim() ? { number: index + 1, value: parse(line).value } : [])),
  );
}

/** One object, a list of them, or an answer such as GeoJSON's that holds the list somewhere inside. */
export function readJson(text: string, countColumns: CountColumns): Table {
  const { value: root, error } = parse(text);
  if (error) throw new ImportError(`The file is not valid JSON: ${error}`);
  return [...listsIn(root), [root]]
    .map((list) => itemsToTable(list.map((value, index) => ({ number: index + 1, value }))))
    .reduce((best, table) => (countColumns(table.headers) > countColumns(best.headers) ? table : best));
}
