import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { inventStations } from '../../dev/seed/stations';
import { readStationsFile } from '../../dev/seed/stationsFile';
import { requireFreePorts } from '../../dev/stack/processes';
import { weeklyHours } from '../../domain/hours';

function read(text) {
  const file = join(mkdtempSync(join(tmpdir(), 'paitor-')), 'places.jsonl');
  writeFileSync(file, text);
  return readStationsFile(file);
}

describe('--stations', () => {
  const line = '{"id":"a","name":"ตลาด","lat":13.7,"lng":100.5}';

  it('reads a file as Windows and spreadsheets save it', () => {
    expect(read('\ufeff{"id":"a","name":" ตลาด ","address":null,"lat":"๑๓.๗","lng":" 100.5"}\r\n\r\n')).toEqual(
      read(line),
    );
  });

  it.each([
    ['{oops', /line 3: not JSON/],
    ['{"name":"x","lat":"","lng":100}', /line 3: lat/],
    [line, /line 3: the id a is used twice/],
  ])('names the bad line %s', (bad, message) => expect(() => read(`${line}\n\n${bad}`)).toThrow(message));
});

it.each([
  ['full', ({ chargedAvailable }) => chargedAvailable > 12],
  ['empty', ({ chargedAvailable }) => chargedAvailable === 0],
  ['closed', ({ hours }) => weeklyHours(hours)?.flat().length === 0],
  ['overnight', ({ hours }) => weeklyHours(hours)?.[0][0]?.to > 1440],
  ['stale', ({ silent }) => silent],
  ['Thai-only', ({ nameEn }) => !nameEn],
])('seeds %s stations', (_, isOfKind) => expect(inventStations().some(isOfKind)).toBe(true));

it('names a busy port', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await expect(requireFreePorts([port], '127.0.0.1')).rejects.toThrow(`Port ${port} is busy`);
  server.close();
});

it('says in one sentence that Java is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { PATH: '/nowhere' },
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, 'The Firestore emulator needs Java: install Java 11 or later and try again.\n']);
});
