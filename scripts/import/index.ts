import { readOptions, USAGE } from './options';
import { connect } from './project';
import { runImport } from './run';
import { ImportError } from './table';

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  const options = readOptions(args);
  const db = options.projectId ? await connect(options.projectId) : undefined;
  // With --json, standard output holds the rows alone.
  const isDone = await runImport(options, db, options.printsJson ? console.error : console.log);
  if (!isDone) process.exitCode = 1;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  // A refusal by Firestore or the file system has a code, and its message says enough.
  const isExpected = error instanceof ImportError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
