import { readOptions, USAGE } from './options';
import { runImport } from './run';
import { ImportError } from './table';

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) return console.log(USAGE);
  if (!(await runImport(readOptions(args)))) process.exitCode = 1;
}

main(process.argv.slice(2)).catch((error: unknown) => {
  // A refusal by Firestore or the file system has a code, and its message says enough.
  const isExpected = error instanceof ImportError || (error instanceof Error && 'code' in error);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
