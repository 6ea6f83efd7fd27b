import { loosenessOf, mayHoldNames } from './headers';
import { requiredFields, type Kind } from './kinds';
import { ImportError } from './table';

// As many as Excel has.
const MAX_COLUMNS = 16_384;
const MAX_HEADER_LENGTH = 200;

/** Each field's place among a row's cells. */
export type Columns = Map<string, number>;

/** The header that the operator named for a field. An empty one leaves the field out. */
export type Choices = Record<string, string>;

/** `position` is one column that holds both `lat` and `lng`. */
export function columnNames({ fields }: Kind): string[] {
  return 'lat' in fields ? [...Object.keys(fields), 'position'] : Object.keys(fields);
}

/** Pairs headers with fields: the operator's choices first, then the closest matches. */
export function matchColumns(kind: Kind, cells: readonly unknown[], choices: Choices): Columns {
  const matches = cells
    .slice(0, MAX_COLUMNS)
    .flatMap((cell, place) => {
      const header = String(cell ?? '').trim();
      if (header === '' || header.length > MAX_HEADER_LENGTH) return [];
      const looseness = loosenessOf(header, kind.nouns);
      return columnNames(kind).map((field) => {
        if (field in choices) return { field, place, rank: header === choices[field] ? -1 : Infinity };
        return { field, place, rank: looseness(field) };
      });
    })
    .filter((match) => match.rank < Infinity)
    .sort((a, b) => a.rank - b.rank);

  const columns: Columns = new Map();
  for (const { field, place } of matches) {
    if (!columns.has(field) && !isTaken(columns, place)) columns.set(field, place);
  }
  if (columns.has('lat') && columns.has('lng') && !choices.position) columns.delete('position');
  return columns;
}

function isTaken(columns: Columns, place: number): boolean {
  return [...columns.values()].includes(place);
}

/** The one other column that may hold names. With none, the list is in English alone. */
function findNames(columns: Columns, headers: string[]): number | undefined {
  const places = headers.flatMap((header, place) => (mayHoldNames(header) && !isTaken(columns, place) ? place : []));
  return places.length > 1 ? undefined : (places[0] ?? columns.get('nameEn'));
}

/** Refuses a file that lacks a needed column, or has one twice. */
export function requireColumns(kind: Kind, headers: string[], choices: Choices): Columns {
  const columns = matchColumns(kind, headers, choices);
  if ('name' in kind.fields && !columns.has('name') && !choices.name) {
    const place = findNames(columns, headers);
    if (place !== undefined) columns.set('name', place);
  }

  const isInPosition = (field: string): boolean => ['lat', 'lng'].includes(field) && columns.has('position');
  const wanted = new Set([...requiredFields(kind), ...Object.keys(choices).filter((field) => choices[field])]);
  const missing = [...wanted].filter((field) => !columns.has(field) && !isInPosition(field));
  if (missing.length > 0) {
    const found = headers.filter(Boolean).join(', ').slice(0, 600) || 'none';
    throw new ImportError(
      `No column for ${missing.join(', ')}. The file's headers are: ${found}. ` +
        `Rename the right one, or import with --column ${missing[0]}=HEADER.`,
    );
  }
  for (const place of columns.values()) {
    const header = headers[place] ?? '';
    if (headers.lastIndexOf(header) !== place) throw new ImportError(`Two columns are called "${header}". Rename one.`);
  }
  return columns;
}
