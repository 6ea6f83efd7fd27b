import { parse } from 'papaparse';
import {
  findHeader,
  gridToTable,
  ImportError,
  isBlank,
  MAX_TITLE_ROWS,
  requireRowCount,
  type CountColumns,
  type Table,
} from '../table';

function readGrid(text: string, delimiter: string | undefined): string[][] {
  const grid: string[][] = [];
  let filledRows = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The parser keeps the quotes of a cell that follows ", ".
    transform: (cell) => cell.replace(/^ +"([^"]*)"$/, '$1'),
    step({ data, errors }) {
      grid.push(data);
      if (errors.length > 0) throw new ImportError(`Row ${grid.length} has a quotation mark that is not closed.`);
      if (!data.every(isBlank)) filledRows += 1;
      requireRowCount(filledRows - MAX_TITLE_ROWS);
    },
  });
  return grid;
}

/** CSV and TSV. */
export function readDelimited(text: string, countColumns: CountColumns): Table {
  // The separator is taken from the header alone, where no title, address or decimal comma can mislead the parser.
  const lines = text.split('\n', MAX_TITLE_ROWS).map((line) => parse<string[]>(line));
  const header = findHeader(
    lines.map(({ data }) => data[0] ?? []),
    countColumns,
  );
  const delimiter = lines[header]?.meta.delimiter;

  const table = gridToTable(readGrid(text, delimiter), countColumns);
  for (const row of table.rows) {
    if (row.cells.slice(table.headers.length).every(isBlank)) continue;
    row.fault = `more cells than the header has; put a text that holds "${delimiter}" in quotes, with no space before them`;
  }
  return { ...table, mayHaveDecimalCommas: delimiter === ';' };
}
