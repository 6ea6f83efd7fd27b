import { bareCode } from '../../domain/codes';
import { matchColumns, requireColumns, type Choices } from './columns';
import { readTable } from './formats';
import type { Kind } from './kinds';
import { quote, type Problem } from './problems';
import { RowReader, type Row } from './rows';
import { ImportError, requireRowCount } from './table';

export interface Reading {
  /** The good ones. */
  rows: Row[];
  problems: Problem[];
  /** The header of each field that the file has. */
  headers: Map<string, string>;
  unusedHeaders: string[];
}

/** Codes that a scan could not tell apart give the same key. */
export function uniqueKey(field: string, value: unknown): string {
  return `${field} ${field === 'id' ? value : bareCode(String(value))}`;
}

/** Remembers the row's id and codes in `seen`, unless an earlier row had one of them. */
function findRepeats({ unique = [] }: Kind, { number, id, fields }: Row, seen: Map<string, number>): Problem[] {
  const values = new Map(unique.filter((field) => fields[field]).map((field) => [field, fields[field]])).set('id', id);
  for (const [field, value] of values) {
    const earlier = seen.get(uniqueKey(field, value));
    if (earlier) return [{ row: number, field, cause: `${quote(value)} repeats row ${earlier}` }];
  }
  for (const [field, value] of values) seen.set(uniqueKey(field, value), number);
  return [];
}

/** Everything that can be checked without a project. */
export async function readRows(kind: Kind, path: string, choices: Choices = {}): Promise<Reading> {
  const table = await readTable(path, kind.name, (cells) => matchColumns(kind, cells, choices).size);
  requireRowCount(table.rows.length, kind.maxDocuments);
  const [first] = table.rows;
  if (!first) throw new ImportError('The file has no rows.');
  if (table.headers.length === 0 && first.fault)
    throw new ImportError(`No row can be read. Row ${first.number}: ${first.fault}.`);

  const columns = requireColumns(kind, table.headers, choices);
  const reader = new RowReader(kind, table, columns);
  const rows: Row[] = [];
  const problems: Problem[] = [];
  const seen = new Map<string, number>();
  for (const cells of table.rows) {
    const row = reader.read(cells);
    const found = Array.isArray(row) ? row : findRepeats(kind, row, seen);
    problems.push(...found);
    if (!Array.isArray(row) && found.length === 0) rows.push(row);
  }

  const headers = new Map([...columns].map(([field, place]) => [field, table.headers[place] ?? '']));
  const used = new Set(headers.values());
  return { rows, problems, headers, unusedHeaders: table.headers.filter((header) => header && !used.has(header)) };
}
