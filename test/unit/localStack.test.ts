import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, vi } from 'vitest';
import { inventService, inventStations } from '../../dev/seed/stations';
import { loadLandmarks, loadStations } from '../../dev/seed/stationsFile';
import { requireFreePorts } from '../../dev/stack/processes';
import { weeklyHours } from '../../domain/hours';
import { saved } from '../support/importFiles';

describe('--stations and --landmarks', () => {
  const line = '{"id":"a","name":"ตลาด","lat":13.7,"lng":100.5}';
  const load = (text, name = 'places') => loadStations(saved(text, name));

  it('read what the import reads, and invent only what it lacks', async () => {
    const stations = await load('ชื่อ,พิกัด,stock,QR\nตลาด,"13.7, 100.5",0,ITS-OWN', 'places.csv');
    const place = { id: 'line2', name: 'ตลาด', lat: 13.7, lng: 100.5 };
    expect(stations).toEqual([{ ...inventService('line2'), ...place, address: '', chargedAvailable: 0 }]);
    expect(await loadLandmarks(saved(line, 'places.jsonl'))).toEqual([{ ...place, id: 'a', kind: 'place' }]);
  });

  it('read JSON Lines under any name, as Windows saves it', async () => {
    const windows = '\ufeff{"id":"a","name":" ตลาด ","address":null,"lat":"๑๓.๗","lng":" 100.5"}\r\n\r\n';
    expect(await load(windows)).toEqual(await load(line));
  });

  it('name a bad row and go on, unless no row is good', async () => {
    const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
    expect(await load(`${line}\n\n{oops`)).toHaveLength(1);
    expect(warn.mock.calls).toEqual([['--stations skips: Row 3: not a whole JSON object']]);
    await expect(load('{"name":"x","lat":0,"lng":0}')).rejects.toThrow('holds no stations');
  });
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
