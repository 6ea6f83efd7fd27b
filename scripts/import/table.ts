/** What is wrong with a file or a command as a whole. It is printed as it is, with no stack. */
export class ImportError extends Error {}

export interface TableRow {
  /** As the operator sees it: a spreadsheet's row, a line of JSON Lines or the place in a JSON list, from 1. */
  number: number;
  cells: unknown[];
  /** Why it could not be split into cells. */
  fault?: string;
}

/** A file of any format, once read. */
export interface Table {
  headers: string[];
  rows: TableRow[];
  /** Spreadsheets separate cells with semicolons where the comma is the decimal mark. */
  mayHaveDecimalCommas?: boolean;
}

/** How many of these cells name a column of the kind being imported. */
export type CountColumns = (cells: readonly unknown[]) => number;

export const MAX_TITLE_ROWS = 50;
const MAX_ROWS = 100_000;

export function requireRowCount(count: number, limit = MAX_ROWS): void {
  if (count > limit) throw new ImportError(`The file has more than ${limit} rows, which is the limit.`);
}

export function isBlank(cell: unknown): boolean {
  return cell === undefined || cell === null || (typeof cell === 'string' && cell.trim() === '');
}

/** The header is the row that names most columns. What stands above it is a title. */
export function findHeader(grid: readonly unknown[][], countColumns: CountColumns): number {
  const counts = grid.slice(0, MAX_TITLE_ROWS).map((cells) => (cells.every(isBlank) ? -1 : countColumns(cells)));
  return counts.indexOf(Math.max(...counts));
}

export function gridToTable(grid: readonly unknown[][], countColumns: CountColumns): Table {
  const header = findHeader(grid, countColumns);
  return {
    headers: (grid[header] ?? []).map((cell) => String(cell ?? '').trim()),
    rows: grid
      .map((cells, index) => ({ number: index + 1, cells }))
      .filter(({ cells }, index) => index > header && !cells.every(isBlank)),
  };
}
