import { readFileSync, statSync } from 'node:fs';
import { z } from 'zod';
import { tidyTyped } from '../../domain/typed-text';
import { landmarkSchema } from '../../domain/packs/landmarks';
import type { Landmark } from '../../domain/places/landmark';
import { landmarks, stations as stationKind, type Kind } from '../../scripts/import/kinds';
import { readRows } from '../../scripts/import/read';
import { describeProblems } from '../../scripts/import/report';
import type { Row } from '../../scripts/import/rows';
import { ImportError } from '../../scripts/import/table';
import { SetupProblem } from '../stack/processes';
import { inventService, type SeedStation } from './stations';

const numeric = (range: z.ZodNumber): z.ZodType<number> =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(tidyTyped(value)) : value), range);

const lineSchema = z.object({
  id: z.coerce
    .string()
    .trim()
    .regex(/^[\p{L}\p{N}][^/]{0,99}$/u, 'must start with a letter or digit and hold no slash')
    .optional(),
  name: z.string().trim().min(1),
  nameEn: z.string().optional(),
  address: z.string().default(''),
  addressEn: z.string().optional(),
  lat: numeric(z.number().min(-85).max(85)),
  lng: numeric(z.number().min(-180).max(180)),
  hours: z.string().optional(),
  chargedAvailable: numeric(z.int().min(0)).optional(),
});

function readLine(line: string): z.output<typeof lineSchema> | string {
  try {
    const { data, error } = lineSchema.safeParse(JSON.parse(line, (_, value: unknown) => value ?? undefined));
    return data ?? error.issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
  } catch {
    return 'not JSON; the file needs one whole object on each line';
  }
}

/** Reads places in JSON Lines, and invents hours and stock for those that have none. */
export function readStationsFile(path: string): SeedStation[] {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) throw new SetupProblem(`There is no file at ${path}.`);
  const stations = new Map<string, SeedStation>();
  for (const [index, line] of new TextDecoder()
    .decode(readFileSync(path))
    .split(/\r\n?|\n/)
    .entries()) {
    if (line.trim() === '') continue;
    const place = readLine(line);
    const where = `${path}, line ${index + 1}`;
    if (typeof place === 'string') throw new SetupProblem(`${where}: ${place}.`);
    if (line.includes('\ufffd')) throw new SetupProblem(`${where}: not UTF-8 text; save the file as UTF-8.`);
    const id = place.id ?? `line${index + 1}`;
    if (stations.has(id)) throw new SetupProblem(`${where}: the id ${id} is used twice.`);
    stations.set(id, { ...inventService(id), ...place, id });
  }
  if (stations.size === 0) throw new SetupProblem(`${path} holds no stations.`);
  return [...stations.values()];
}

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
  const fields = Object.fromEntries(Object.entries(stationKind.fields).filter(([field]) => field !== 'qrCode'));
  const rows = await goodRows({ ...stationKind, fields }, path);
  return rows.map((row) => ({ address: '', ...inventService(row.id), ...row.fields, id: row.id }) as SeedStation);
}

export async function loadLandmarks(path: string): Promise<(Landmark & { id: string })[]> {
  return (await goodRows(landmarks, path)).map(({ id, fields }) => ({ id, ...landmarkSchema.parse(fields) }));
}
