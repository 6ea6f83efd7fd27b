import { stripVTControlCharacters } from 'node:util';
import { tidyTyped } from '../../domain/typed-text';
import type { Table } from './table';

// What a file does to a value, undone. The record's schema then reads the value itself.

export class BadCell extends Error {}

export type ReadCell = (cell: unknown, table: Table) => unknown;

const MAX_CELL_LENGTH = 5000;
const NOTHING = /^(|-+|null|n\/a|nan|#n\/a)$/i;
const SPREADSHEET_ERROR = /^#(div\/0!|name\?|null!|num!|ref!|value!|#+)$/i;

/** Undefined when the cell says nothing. */
export function tidyCell(cell: unknown): unknown {
  if (cell instanceof Date) throw new BadCell('was made a date by the spreadsheet; format the column as text');
  if (typeof cell !== 'string') return cell ?? undefined;
  if (cell.length > MAX_CELL_LENGTH) throw new BadCell('is far too long');
  const tidied = stripVTControlCharacters(cell)
    .normalize()
    .replace(/[^\P{Cc}\n]|[^\S\n]/gu, ' ')
    .trim();
  if (tidied.includes('\ufffd')) throw new BadCell('has characters that cannot be read; save the file as UTF-8');
  if (/\?{3}/.test(tidied)) throw new BadCell('lost its letters when the file was saved; save the original as UTF-8');
  if (SPREADSHEET_ERROR.test(tidied)) throw new BadCell('is a spreadsheet error');
  return NOTHING.test(tidied) ? undefined : tidied;
}

export const asWritten: ReadCell = (cell) => cell;

export const text: ReadCell = (cell) => (typeof cell === 'string' ? cell.replace(/\s+/g, ' ') : cell);

export const code: ReadCell = (cell) => {
  const isRounded = typeof cell === 'number' ? cell >= 1e15 : /^\d(\.\d+)?E\+\d+$/.test(String(cell));
  if (isRounded) throw new BadCell('was rounded as a number; format the column as text');
  return typeof cell === 'string' ? tidyTyped(cell) : cell;
};

export const link: ReadCell = (cell) => {
  if (!/^https:\/\/\S+$/i.test(String(cell))) throw new BadCell('is not an https address');
  return cell;
};

export const list: ReadCell = (cell) => (typeof cell === 'string' ? cell.split(/\s*[;|\n]\s*/).filter(Boolean) : cell);

/** A word in lower case, or what `translations` gives for it. */
export function word(translations: Record<string, string> = {}): ReadCell {
  const words = new Map(Object.entries(translations));
  return (cell) => words.get(String(cell)) ?? String(cell).toLowerCase();
}

function refuseIfAmbiguous(typed: string, mark: string): void {
  const [, whole, found, fraction] = /^\D*([1-9]\d{0,2})([.,])(\d{3})\D*$/.exec(typed) ?? [];
  if (found !== mark) return;
  throw new BadCell(
    `could be ${whole}${fraction} or about ${whole}; write it with no thousands mark and fewer decimals`,
  );
}

export const amount: ReadCell = (cell, { mayHaveDecimalCommas }) => {
  if (typeof cell !== 'string') return cell;
  const typed = tidyTyped(cell);
  if (mayHaveDecimalCommas) for (const mark of ',.') refuseIfAmbiguous(typed, mark);
  // 1.234,5 and 1 234,5
  return typed.replace(
    /^(\D*)(\d{1,3}(?:[. ]\d{3})+)(?=,\d)/,
    (_, unit, whole: string) => unit + whole.replace(/\D/g, ''),
  );
};

/** Baht have two decimals, so three after a point are doubtful in any file. */
export const money: ReadCell = (cell, table) => {
  if (typeof cell === 'string') refuseIfAmbiguous(tidyTyped(cell), '.');
  return amount(cell, table);
};

export const percent: ReadCell = (cell) => {
  // A spreadsheet keeps 95% as 0.95.
  const share = Number(String(cell).replace(',', '.'));
  if (share > 0 && share <= 1)
    throw new BadCell(`could be ${share}% or ${Math.round(share * 100)}%; write it as text, with its % sign`);
  return cell;
};
