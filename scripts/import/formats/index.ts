import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { readFileSync, statSync } from 'node:fs';
import { extname } from 'node:path';
import { ImportError, type CountColumns, type Table } from '../table';
import { readDelimited } from './delimited';
import { isGtfsStops, readGtfsStops } from './gtfs';
import { readJson, readJsonLines } from './json';
import { readWorkbook, unpackedSize } from './workbook';

const MAX_MEGABYTES = 50;
// With windows-1252 among them, a Thai Excel file that is mostly in English is taken for that.
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp874'];

function requireSize(bytes: number, what: string): void {
  if (bytes <= MAX_MEGABYTES * 1e6) return;
  throw new ImportError(`${what} is ${Math.ceil(bytes / 1e6)} MB, and the limit is ${MAX_MEGABYTES} MB. Split it.`);
}

function toText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'utf-8',
    maxBytes: bytes.length,
  });
  if (!encoding) throw new ImportError('The file is neither text nor .xlsx. Unpack it, or save it as .xlsx or CSV.');
  return decode(bytes, encoding).replace(/\r\n?/g, '\n');
}

/** By its content, since people name JSON Lines .json, and a JSON list .jsonl or .txt. */
function readText(text: string, extension: string, countColumns: CountColumns): Table {
  if (!extension.includes('json') && !/^[\s[]*\{/.test(text)) return readDelimited(text, countColumns);
  const startsAsLines = /^\s*\{.*\} *\n\s*\{/.test(text);
  const isNamedAsLines = ['.jsonl', '.ndjson'].includes(extension) && !/^\s*\[/.test(text);
  return startsAsLines || isNamedAsLines ? readJsonLines(text) : readJson(text, countColumns);
}

export async function readTable(path: string, kindName: string, countColumns: CountColumns): Promise<Table> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) throw new ImportError(`There is no file at ${path}.`);
  if (file.size === 0) throw new ImportError('The file is empty.');
  requireSize(file.size, 'The file');

  const bytes = readFileSync(path);
  const extension = extname(path).toLowerCase();
  const isWorkbook = extension === '.xlsx';
  if (isWorkbook) requireSize(unpackedSize(bytes), 'Unpacked, the workbook');
  const table = isWorkbook
    ? await readWorkbook(bytes, kindName, countColumns)
    : readText(toText(bytes), extension, countColumns);
  return isGtfsStops(table) ? readGtfsStops(table) : table;
}
