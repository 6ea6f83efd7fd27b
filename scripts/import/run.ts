import type { Firestore } from 'firebase-admin/firestore';
import { compareRows } from './compare';
import type { Options } from './options';
import { readRows } from './read';
import { describeComparison, describeProblems, describeReading } from './report';
import { writeRows } from './write';

/** With no project it only checks the file. False when the operator has something to mend. */
export async function runImport(
  options: Options,
  db: Firestore | undefined,
  say: (line: string) => void,
): Promise<boolean> {
  const { kind, path, choices, isDryRun, skipsBadRows, overwritesLive, printsJson } = options;
  const sayAll = (lines: string[]): void => lines.forEach((line) => say(line));

  say(`Reading ${kind.name}…`);
  const reading = await readRows(kind, path, choices);
  sayAll(describeReading(reading));

  if (db) say(`Comparing with the project${process.env.FIRESTORE_EMULATOR_HOST ? ' on the emulator' : ''}…`);
  const comparison = db && (await compareRows(db, kind, reading.rows, overwritesLive));
  if (comparison) sayAll([...describeComparison(comparison), ...describeProblems(comparison.warnings, reading)]);

  const problems = reading.problems.concat(comparison?.problems ?? []);
  const bad = new Set(problems.map(({ row }) => row));
  const good = reading.rows.filter(({ number }) => !bad.has(number));
  if (printsJson) process.stdout.write(good.map(({ id, fields }) => `${JSON.stringify({ id, ...fields })}\n`).join(''));
  sayAll(describeProblems(problems, reading));
  say(`Rows: ${good.length} good, ${bad.size} bad.`);

  if (bad.size > 0 && !skipsBadRows) {
    say('Nothing was written. Mend the bad rows, or leave them out with --skip-bad.');
    return false;
  }
  if (!db || !comparison || isDryRun) {
    say(
      db
        ? 'Nothing was written: this was a dry run.'
        : 'Nothing was written. Add --project ID to check references and write.',
    );
    return true;
  }
  const failures = await writeRows(db, kind, comparison, (done, total) => say(`Writing: ${done} of ${total}…`));
  sayAll(describeProblems(failures, reading));
  say(`Written: ${comparison.added.length + comparison.changed.length - failures.length}.`);
  if (failures.length > 0) say(`Not written: ${failures.length}. It is safe to run the import again.`);
  return failures.length === 0;
}
