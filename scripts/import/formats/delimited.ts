import { parse } from 'papaparse';
import { findHeader, gridToTable, ImportError, isBlank, MAX_TITLE_ROWS, type CountColumns, type Table } from '../table';

/** CSV and TSV. */
export function readDelimited(text: string, countColumns: CountColumns): Table {
  // The separator is taken from the header alone, where no title, address or decimal comma can mislead the parser.
  const lines = text.split('\n', MAX_TITLE_ROWS).map((line) => parse<string[]>(line));
  const header = findHeader(
    lines.map(({ data }) => data[0] ?? []),
    countColumns,
  );
  const delimiter = lines[header]?.meta.delimiter;

  const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors[0]) throw new ImportError(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed.`);

  const table = gridToTable(data, countColumns);
  for (const row of table.rows) {
    if (row.cells.slice(table.headers.length).every(isBlank)) continue;
    row.fault = `more cells than the header has; put a text that holds "${delimiter}" in quotes, with no space before them`;
  }
  return { ...table, mayHaveDecimalCommas: delimiter === ';' };
}
