// npm run landmarks: writes the landmarks that ship with the app.
import { readFileSync, writeFileSync } from 'node:fs';
import type { ProvinceRecord, SpotRow } from '../../domain/places/built-in';
import { readProvince } from './areas';
import { installSources } from './sources';

const SPOTS = 'scripts/landmarks/spots.txt';
const OUTPUT = 'domain/places/built-in.generated.json';

function readSpots({ province: [province], districts }: Omit<ProvinceRecord, 'spots'>): SpotRow[] {
  const section = readFileSync(SPOTS, 'utf8')
    .split('\n\n')
    .find((text) => text.startsWith(`[${province}]`));
  const lines = section?.trim().split('\n').slice(1) ?? [];
  return lines.map((line) => {
    const [kind = '', name = '', nameEn = '', lat, lng, district = '', otherNames] = line.split(' | ');
    if (!districts.some(([known]) => known === district)) throw new Error(`${province} has no district ${district}.`);
    return [name, nameEn, Number(lat), Number(lng), kind, district, otherNames?.split(', ') ?? []];
  });
}

async function main(): Promise<void> {
  const sources = installSources();
  const records: ProvinceRecord[] = [];
  for (const province of await sources.getProvinces()) {
    const areas = await readProvince(sources, province);
    records.push({ ...areas, spots: readSpots(areas) });
  }
  writeFileSync(OUTPUT, `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
  const count = (key: 'districts' | 'towns' | 'spots'): string =>
    `${records.reduce((sum, record) => sum + record[key].length, 0)} ${key}`;
  console.log(`${OUTPUT}: ${records.length} provinces, ${count('districts')}, ${count('towns')}, ${count('spots')}`);
}

void main();
