import { weeklyHours } from '../../domain/hours';
import type { Change, Comparison } from './compare';
import { quote, type Problem } from './problems';
import type { Reading } from './read';
import type { Row } from './rows';

const MAX_LISTED = 20;
const KEPT_TITLE = 'Rows that keep their stored location or readings (--overwrite-live replaces them)';

export function describeProblems(problems: Problem[], { headers }: Reading): string[] {
  return [...problems]
    .sort((a, b) => a.row - b.row)
    .map(({ row, field = '', cause }) => {
      const header = (field === 'lat' && headers.get('position')) || headers.get(field);
      if (header) return `Row ${row}, column ${quote(header)}: ${cause}`;
      return field === 'id' ? `Row ${row}: its generated id ${cause}` : `Row ${row}: ${cause}`;
    });
}

export function describeReading({ headers, unusedHeaders, rows }: Reading): string[] {
  const columns = [...headers].map(([field, header]) => (header === field ? field : `${field} from ${quote(header)}`));
  const lines = [`Columns: ${columns.join(', ')}`];
  if (unusedHeaders.length > 0) lines.push(`Not used: ${shorten(unusedHeaders, quote).join(', ')}`);
  const unclear = rows.filter(({ fields: { hours } }) => typeof hours === 'string' && !weeklyHours(hours));
  if (unclear.length > 0) {
    const numbers = shorten(unclear, ({ number }) => String(number)).join(', ');
    lines.push(`Hours that the app cannot read, and will show as written: row ${numbers}`);
  }
  return lines;
}

function shorten<Item>(items: Item[], describe: (item: Item) => string): string[] {
  const listed = items.slice(0, MAX_LISTED).map((item) => describe(item));
  return items.length > MAX_LISTED ? [...listed, `and ${items.length - MAX_LISTED} more`] : listed;
}

function describeRow({ id, fields: { name } }: Row): string {
  return name ? `${id} ${quote(name)}` : id;
}

function describeChange({ id, fields, stored }: Change): string {
  const changes = Object.keys(fields).map(
    (field) => `${field} ${quote(stored.fields[field])} → ${quote(fields[field])}`,
  );
  return `${id}: ${changes.join(', ')}`;
}

function describeKept({ id, fields, stored }: Change): string {
  const values = Object.keys(fields).map(
    (field) => `${field} ${quote(stored.fields[field])} (not ${quote(fields[field])})`,
  );
  return `${id}: ${values.join(', ')}`;
}

function section<Item>(title: string, items: Item[], describe: (item: Item) => string): string[] {
  return [`${title}: ${items.length}`, ...shorten(items, describe).map((line) => `  ${line}`)];
}

export function describeComparison({ added, changed, unchanged, inUse, kept }: Comparison): string[] {
  return [
    ...section('New', added, describeRow),
    ...section('Changed', changed, describeChange),
    `Unchanged: ${unchanged.length}`,
    ...(inUse.length > 0 ? section('Left alone, since a rental has them', inUse, describeChange) : []),
    ...(kept.length > 0 ? section(KEPT_TITLE, kept, describeKept) : []),
  ];
}
