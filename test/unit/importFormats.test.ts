import fc from 'fast-check';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { readFileSync, truncateSync } from 'node:fs';
import { unparse } from 'papaparse';
import { describe, expect, it } from 'vitest';
import { read, saved } from '../support/importFiles';

const ROWS = [
  { id: '1', name: 'ตลาดร่มเย็น', lat: 13.7445, lng: 100.5312 },
  { id: '2', name: 'Siam, Cabinet B', lat: 18.7991, lng: 98.9676 },
];
const BODY = '1,ตลาดร่มเย็น,13.7445,100.5312\n2,"Siam, Cabinet B",18.7991,98.9676\n';
const CSV = `id,name,lat,lng\n${BODY}`;
const LINES = ROWS.map((row) => JSON.stringify(row)).join('\n');
const json = (reshape) => JSON.stringify(ROWS.map(reshape), null, 2);
const feature = (coordinates, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties,
});
const stations = (content, name, choices) => read('stations', saved(content, name), choices);

describe('the same rows come from', () => {
  it.each([
    ['a clean file', CSV],
    ['Excel’s UTF-8', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['Thai Excel’s windows-874', encode(CSV, 'windows-874')],
    ['Excel’s Unicode text', encode(unparse(ROWS, { delimiter: '\t' }), 'utf-16'), 'list.txt'],
    ['Thai headers', `รหัสสถานี,ชื่อสถานี,ละติจูด,ลองจิจูด\n${BODY}`],
    ['English headers in any case', `Station ID, NAME (TH) ,Latitude (deg),LON\n${BODY}`],
    ['the only header that can hold names', `id,sta_name,lat,lng,province_name\n${BODY}`],
    [
      'a title, and empty rows and columns',
      `Stations, 2027\n\n${CSV.replace(/^(?=.)/gm, ',').replaceAll('\n', ',\n,,,\n')}`,
    ],
    [
      'semicolons with decimal commas',
      'สถานี\nid;name;lat;lng\n1;ตลาดร่มเย็น;13,7445;100,5312\n2;Siam, Cabinet B;18,7991;98,9676',
    ],
    ['Thai digits and stray spaces', CSV.replace('1,ตลาดร่มเย็น,13.7445', '๑ ,\u00a0ตลาดร่มเย็น ,๑๓.๗๔๔๕')],
    [
      'one column of coordinates',
      'id,name,พิกัด\n1,ตลาดร่มเย็น,"13.7445, 100.5312"\n2,"Siam, Cabinet B","(18,7991; 98,9676)"',
    ],
    ['quotes after a space', CSV.replace(',ตลาดร่มเย็น', ', "ตลาดร่มเย็น"')],
    ['a JSON list', json((row) => row), 'list.json'],
    ['a list inside an answer', JSON.stringify({ notes: [{ id: 9 }], result: { records: ROWS } }), 'list.json'],
    ['nested JSON', json(({ id, name, ...location }) => ({ id, name: { th: name }, location })), 'list.json'],
    ['JSON pairs', json(({ lat, lng, ...row }) => ({ ...row, geo: [lat, lng] })), 'list.json'],
    ['JSON Lines', LINES, 'list.jsonl'],
    ['JSON Lines under another name', LINES, 'list.json'],
    [
      'GeoJSON',
      `{"type":"FeatureCollection","features":${json(({ lat, lng, ...row }) => feature([lng, lat], row))}}`,
      'a.geojson',
    ],
    ['GeoJSON in metres that also has degrees', json((row) => feature([667582, 1526572], row)), 'a.geojson'],
  ])('%s', async (_, content, name) => expect(await stations(content, name)).toEqual({ rows: ROWS, problems: [] }));

  it('the sheet of a workbook that has the columns', async () => {
    expect(await read('stations', 'test/fixtures/import/workbook.xlsx')).toEqual({ rows: ROWS, problems: [] });
  });

  it('columns that the operator names, or leaves out', async () => {
    const file = `id,จุดบริการ,lat,Longtiude,stock\n${BODY.replaceAll('\n', ',many\n')}`;
    const choices = { name: 'จุดบริการ', lng: 'Longtiude', chargedAvailable: '' };
    expect(await stations(file, 'list.csv', choices)).toEqual({ rows: ROWS, problems: [] });
  });

  it('any separator, encoding and line end, whatever the names hold', () => {
    const name = fc.array(fc.constantFrom('ปั๊ม', 'Big C', ',', ';', '|', '"'), { maxLength: 6 });
    const form = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
    });
    const encoding = fc.constantFrom('utf-8', 'utf-16', 'windows-874');
    const holds = fc.asyncProperty(fc.array(name, { minLength: 1 }), form, encoding, async (names, how, charset) => {
      const rows = names.map((parts, index) => ({ ...ROWS[0], id: `s${index}`, name: `ตลาด${parts.join('')}` }));
      expect(await stations(encode(unparse(rows, how), charset))).toEqual({ rows, problems: [] });
    });
    return fc.assert(holds);
  });
});

it('reads Thai in windows-874 at the end of a long list in English', async () => {
  const english = Array.from({ length: 8000 }, (_, index) => `e${index},Tamarind Garden Hotel,13.7,100.5\n`).join('');
  const { rows } = await stations(encode(`id,name,lat,lng\n${english}${BODY}`, 'windows-874'));
  expect(rows.slice(-2)).toEqual(ROWS);
});

it.each([
  ['lat\tlng', '13°45′00″N\t100°30′00″E'],
  ['location', 'N 13° 45′ E 100° 30′'],
  ['location', 'https://www.google.com/maps?q=13.75,100.5'],
])('reads %s written as %s', async (headers, cells) => {
  expect((await stations(`name\t${headers}\nA\t${cells}`)).rows).toMatchObject([{ lat: 13.75, lng: 100.5 }]);
});

it('reads GTFS stops as landmarks, with both names and without entrances', async () => {
  const stops = `stop_id,stop_name,stop_lat,stop_lon,location_type
    7,ท่าดินแดง;Tha Din Daeng,13.7365,100.5034,
    8,Exit 2,13.7366,100.5035,2`.replace(/^ +/gm, '');
  expect((await read('landmarks', saved(stops, 'stops.txt'))).rows).toEqual([
    { id: 'stop-7', kind: 'stop', name: 'ท่าดินแดง', nameEn: 'Tha Din Daeng', lat: 13.7365, lng: 100.5034 },
  ]);
});

describe('a whole file is refused, with the cause', () => {
  it.each([
    ['', 'list.csv', 'The file is empty'],
    ['id,name,lat,lng\n', 'list.csv', 'The file has no rows'],
    [`id,name,lat,east\n${BODY}`, 'list.csv', "No column for lng. The file's headers are: id, name, lat, east."],
    [`id,name,lat,lng,lat\n${BODY}`, 'list.csv', 'Two columns are called "lat"'],
    [`${CSV}3,"Open,13,100\n4,Next,13,100`, 'list.csv', 'Row 4 has a quotation mark that is not closed'],
    ['[{"name":"a"},]', 'list.json', 'not valid JSON'],
    [CSV, 'list.xlsx', 'not a workbook'],
    [readFileSync('assets/favicon.png'), 'list.csv', 'neither text nor .xlsx'],
    [`name,lat,lng\n${'a,1,1\n'.repeat(100_001)}`, 'list.csv', 'more than 100000 rows'],
  ])('$2', (content, name, cause) => expect(stations(content, name)).rejects.toThrow(cause));

  it('when it is too large, packed or not', async () => {
    const path = saved(CSV);
    truncateSync(path, 900e6);
    await expect(read('stations', path)).rejects.toThrow('The file is 900 MB, and the limit is 50 MB');
    const workbook = zipSync({ 'sheet1.xml': new Uint8Array(51e6) }, { level: 1 });
    await expect(stations(workbook, 'list.xlsx')).rejects.toThrow('Unpacked, the workbook is 51 MB');
  });

  it('when two sheets fit equally well', () =>
    expect(read('stations', 'test/fixtures/import/two-lists.xlsx')).rejects.toThrow('"Bangkok", "Phuket"'));
});
