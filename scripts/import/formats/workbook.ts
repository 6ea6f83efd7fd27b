import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { kindNamed } from '../kinds';
import { gridToTable, ImportError, type CountColumns, type Table } from '../table';

const UNREADABLE = 'The file is not a workbook that can be opened. Save it again as .xlsx, without a password.';

/** Read from the archive's index, without unpacking anything. */
export function unpackedSize(bytes: Buffer): number {
  let size = 0;
  try {
    unzipSync(bytes, {
      filter({ originalSize }) {
        size += originalSize;
        return false;
      },
    });
  } catch {
    throw new ImportError(UNREADABLE);
  }
  return size;
}

/** Reads the sheet that is named after the kind, or else the one that has most of its columns. */
export async function readWorkbook(bytes: Buffer, kindName: string, countColumns: CountColumns): Promise<Table> {
  const workbook = await readExcelFile(bytes).catch(() => Promise.reject(new ImportError(UNREADABLE)));
  const sheets = workbook.map(({ sheet, data }) => ({ name: sheet, ...gridToTable(data, countColumns) }));
  const named = sheets.find(({ name }) => kindNamed(name)?.name === kindName);
  if (named) return named;

  const filled = sheets.filter(({ name, rows }) => rows.length > 0 && !kindNamed(name));
  const most = Math.max(...filled.map(({ headers }) => countColumns(headers)));
  const best = filled.filter(({ headers }) => countColumns(headers) === most);
  if (best.length > 1) {
    const names = best.map(({ name }) => `"${name}"`).join(', ');
    throw new ImportError(`The sheets ${names} fit equally well. Name the one to import "${kindName}".`);
  }
  return best[0] ?? { headers: [], rows: [] };
}
