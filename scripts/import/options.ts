import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { columnNames, type Choices } from './columns';
import { kindNamed, KINDS, type Kind } from './kinds';
import { ImportError } from './table';

export const USAGE = `Usage: npm run import -- KIND FILE [options]

KIND, in the order to import them: ${KINDS.map(({ name }) => name).join(', ')}
FILE: CSV, TSV, .xlsx, JSON, JSON Lines, GeoJSON or a GTFS stops.txt. There are templates in scripts/import/templates.

  --project ID           Write to this Firebase project. Without it, the file is only checked.
  --dry-run              Compare with the project, and write nothing.
  --skip-bad             Write the good rows even though some are bad.
  --overwrite-live       Also replace stored stock, charge, odometers, bikes' statuses and where bikes and batteries are.
  --column FIELD=HEADER  Say which column holds a field, or with no header that none does. It can be repeated.
  --json                 Print the good rows as JSON Lines.`;

export interface Options {
  kind: Kind;
  path: string;
  choices: Choices;
  projectId: string | undefined;
  isDryRun: boolean;
  skipsBadRows: boolean;
  overwritesLive: boolean;
  printsJson: boolean;
}

const FLAGS = {
  project: { type: 'string' },
  'dry-run': { type: 'boolean', default: false },
  'skip-bad': { type: 'boolean', default: false },
  'overwrite-live': { type: 'boolean', default: false },
  column: { type: 'string', multiple: true },
  json: { type: 'boolean', default: false },
} as const;

function readChoice(kind: Kind, choice: string): [string, string] {
  const [field = '', header] = choice.split(/=(.*)/s).map((part) => part.trim());
  const fields = columnNames(kind);
  if (header === undefined || !fields.includes(field))
    throw new Error(`--column takes FIELD=HEADER, for one of ${fields.join(', ')}.`);
  return [field, header];
}

export function readOptions(args: string[]): Options {
  try {
    const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
    const file = positionals.pop();
    // "pickup points" may come as two words.
    const typedKind = positionals.join(' ');
    if (!file || !typedKind) throw new Error('Give a kind and a file.');
    const kind = kindNamed(typedKind);
    if (!kind) throw new Error(`There is no kind "${typedKind}".`);
    if (values.project === '') throw new Error('--project needs an id.');
    return {
      kind,
      // npm runs scripts in the project's root, wherever it was called from.
      path: resolve(process.env.INIT_CWD ?? '.', file),
      choices: Object.fromEntries((values.column ?? []).map((choice) => readChoice(kind, choice))),
      projectId: values.project,
      isDryRun: values['dry-run'],
      skipsBadRows: values['skip-bad'],
      overwritesLive: values['overwrite-live'],
      printsJson: values.json,
    };
  } catch (error) {
    throw new ImportError(`${(error as Error).message}\n\n${USAGE}`);
  }
}
