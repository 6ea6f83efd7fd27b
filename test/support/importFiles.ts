import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { KINDS } from '../../scripts/import/kinds';
import { readRows } from '../../scripts/import/read';
import { describeProblems } from '../../scripts/import/report';

/** A file that lasts until the test ends. */
export function saved(content, name = 'list.csv') {
  const folder = mkdtempSync(join(tmpdir(), 'paitor import '));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

/** The good rows as `--json` prints them, and the bad ones as the operator is told of them. */
export async function read(kindName, path, choices) {
  const kind = KINDS.find(({ name }) => name === kindName);
  const reading = await readRows(kind, path, choices);
  return {
    rows: reading.rows.map(({ id, fields }) => ({ id, ...fields })),
    problems: describeProblems(reading.problems, reading),
  };
}
