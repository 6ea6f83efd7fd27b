import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, it } from 'vitest';
import { KINDS } from '../../scripts/import/kinds';
import { readOptions } from '../../scripts/import/options';
import { read, saved } from '../support/importFiles';

const template = (kind) => `scripts/import/templates/${kind}.csv`;

/** The template's first row with some cells changed, in a file with these separators. */
async function readChanged(kind, changes, separator = '\t') {
  const row = { ...(await read(kind, template(kind))).rows[0], ...changes };
  return read(kind, saved([Object.keys(row), Object.values(row)].map((cells) => cells.join(separator)).join('\n')));
}

it.each(KINDS)('the template for $name has every column and no bad row', async ({ name, fields }) => {
  const [header, ...lines] = readFileSync(template(name), 'utf8').trim().split('\n');
  expect(header.split(',').sort()).toEqual(Object.keys(fields).sort());
  expect(await read(name, template(name))).toMatchObject({ rows: { length: lines.length }, problems: [] });
});

it.each([
  ['plans', { priceThb: '฿1,250.50', depositThb: '๑,๐๐๐ บาท' }, { priceThb: 1250.5, depositThb: 1000 }],
  ['plans', { priceThb: '1.250,50', depositThb: '1\u00a0000,5' }, { priceThb: 1250.5, depositThb: 1000.5 }],
  ['plans', { kind: 'รายเดือน' }, { kind: 'monthly' }],
  ['vehicles', { status: 'Maintenance', id: '', plate: '๑กข-123' }, { status: 'maintenance', id: '1กข123' }],
  ['batteries', { chargePct: '1%' }, { chargePct: 1 }],
  ['stations', { active: 'ไม่', qrCode: '007', name: 'ซอย  ๕' }, { active: false, qrCode: '007', name: 'ซอย ๕' }],
])('%s: %o is read as %o', async (kind, cells, fields) => {
  expect(await readChanged(kind, cells)).toMatchObject({ rows: [fields], problems: [] });
});

describe('a bad row is named with its number, column and cause', () => {
  it.each([
    ['stations', { lat: 100.53, lng: 13.74 }, '100.53, 13.74 has latitude and longitude swapped'],
    ['stations', { lat: 0, lng: 0 }, '0, 0 is no position'],
    ['stations', { lat: 1526572, lng: 667582 }, '1526572, 667582 is in metres (UTM)'],
    ['stations', { lng: 'east' }, '"east" is not a number'],
    ['stations', { name: '-' }, 'has no value'],
    ['stations', { name: '????' }, '"????" lost its letters'],
    ['stations', { nameEn: '#REF!' }, '"#REF!" is a spreadsheet error'],
    ['stations', { id: 'a/b' }, '"a/b" is not usable as an id'],
    ['stations', { qrCode: '8.85123E+12' }, '"8.85123E+12" was rounded as a number'],
    ['stations', { chargedAvailable: 2.5 }, '"2.5" is not a whole number'],
    ['stations', { chargedAvailable: -1 }, '"-1" is less than 0'],
    ['stations', { active: 'soon' }, '"soon" is not yes or no'],
    ['brands', { logoUrl: 'logo.png' }, '"logo.png" is not an https address'],
    ['plans', { priceThb: '3.750' }, '"3.750" could be 3750 or about 3'],
    ['plans', { priceThb: '3,750' }, '"3,750" could be 3750 or about 3', ';'],
    ['plans', { priceThb: 0 }, '"0" must be more than 0'],
    ['plans', { kind: 'hourly' }, '"hourly" is not one of daily, weekly, monthly'],
    ['vehicles', { status: 'rented' }, '"rented" is neither available nor maintenance'],
    ['batteries', { chargePct: 0.95 }, '"0.95" could be 0.95% or 95%'],
    ['batteries', { vehicleId: 'v', stationId: 's' }, 'cannot be given together with stationId'],
  ])('%s: %o', async (kind, cells, cause, separator) => {
    const problem = expect.stringContaining(`Row 2, column "${Object.keys(cells)[0]}": ${cause}`);
    expect(await readChanged(kind, cells, separator)).toEqual({ rows: [], problems: [problem] });
  });

  it('as the spreadsheet numbers and heads it, while the good rows are kept', async () => {
    const file = [
      'Title',
      'รหัส,ชื่อ,พิกัด,QR',
      'a,A,13 100,ST-1',
      '',
      'a,B,13 100',
      'c,C,13 100,st 1',
      'd,D,here',
      'e,E,x,13 100,ST-5',
    ];
    expect(await read('stations', saved(file.join('\n')))).toMatchObject({
      rows: [{ name: 'A' }],
      problems: [
        'Row 5, column "รหัส": "a" repeats row 3',
        'Row 6, column "QR": "st 1" repeats row 3',
        'Row 7, column "พิกัด": "here" is not a position such as 13.7563, 100.5018',
        expect.stringContaining('Row 8: more cells than the header has'),
      ],
    });
  });

  it('when Excel has made a date of 24/7', async () => {
    const { problems } = await read('pickup-points', 'test/fixtures/import/workbook.xlsx');
    expect(problems).toEqual([expect.stringMatching(/^Row 2, column "hours": .* was made a date/)]);
  });
});

it('a station needs only a name and a position, and keeps its id wherever it stands in the file', async () => {
  const idsOf = async (...lines) =>
    (await read('stations', saved(['name,lat,lng', ...lines].join('\n')))).rows.map(({ id }) => id);
  const ids = await idsOf('A,13.7,100.5', 'A,13.8,100.5', 'B,13.7,100.5');
  expect(new Set(ids).size).toBe(3);
  expect(await idsOf('B,13.7000001,100.5')).toEqual([ids[2]]);
});

describe('the command', () => {
  it('prints the good rows alone as JSON Lines, names the bad ones and fails', () => {
    const path = saved('id,name,lat,lng\na,A,13,100\nb,B,0,0');
    const args = ['--import', 'tsx', 'scripts/import/index.ts', 'stations', 'list.csv', '--json'];
    expect(spawnSync(process.execPath, args, { encoding: 'utf8', env: { INIT_CWD: dirname(path) } })).toMatchObject({
      status: 1,
      stdout: '{"id":"a","name":"A","lat":13,"lng":100}\n',
      stderr: expect.stringContaining('Row 3, column "lat": 0, 0 is no position'),
    });
  });

  it.each(['pickup-points', 'pickupPoints', 'Pickup points'])('takes the kind %s', (kind) => {
    expect(readOptions([...kind.split(' '), 'a.csv']).kind.collection).toBe('pickupPoints');
  });

  it.each([
    ['stations', 'Give a kind and a file'],
    ['rentals a.csv', 'There is no kind "rentals"'],
    ['vehicles a.csv --column reservedFor=x', '--column takes FIELD=HEADER'],
  ])('refuses "%s"', (typed, message) => expect(() => readOptions(typed.split(' '))).toThrow(message));
});
