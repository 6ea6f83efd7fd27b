import { landmarkSchema } from '../../domain/packs/landmarks';
import type { Landmark } from '../../domain/places/landmark';
import { landmarks, stations, type Kind } from '../../scripts/import/kinds';
import { readRows } from '../../scripts/import/read';
import { describeProblems } from '../../scripts/import/report';
import type { Row } from '../../scripts/import/rows';
import { ImportError } from '../../scripts/import/table';
import { SetupProblem } from '../stack/processes';
import { inventService, type SeedStation } from './stations';

/** Nothing is at stake in a local run, so it names the bad rows and goes on without them. */
async function goodRows(kind: Kind, path: string): Promise<Row[]> {
  // A short id gives a station a code that is easy to type.
  const reading = await readRows({ ...kind, makeId: (_, row) => `line${row}` }, path).catch((error: unknown) => {
    throw error instanceof ImportError ? new SetupProblem(`--${kind.name}: ${error.message}`) : error;
  });
  for (const problem of describeProblems(reading.problems, reading)) console.warn(`--${kind.name} skips: ${problem}`);
  if (reading.rows.length === 0) throw new SetupProblem(`${path} holds no ${kind.name} that can be used.`);
  return reading.rows;
}

/** Invents hours and stock for those that have none. Codes are always the local stack's own. */
export async function loadStations(path: string): Promise<SeedStation[]> {
  const fields = Object.fromEntries(Object.entries(stations.fields).filter(([field]) => field !== 'qrCode'));
  const rows = await goodRows({ ...stations, fields }, path);
  return rows.map((row) => ({ address: '', ...inventService(row.id), ...row.fields, id: row.id }) as SeedStation);
}

export async function loadLandmarks(path: string): Promise<(Landmark & { id: string })[]> {
  return (await goodRows(landmarks, path)).map(({ id, fields }) => ({ id, ...landmarkSchema.parse(fields) }));
}
