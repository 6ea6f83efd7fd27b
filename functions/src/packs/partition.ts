import type { Point } from '../../../domain/geo';

// Eight reads for 2,500 stations and 83 for 25,000, at about 25 kB each.
const ROWS_A_PART = 300;
// In base64 this stays under Firestore's 1 MiB a document even if it does not compress at all.
const MAX_PART_BYTES = 700_000;
const KEY_DIGITS = 20;

export interface Slice<Row> {
  from: string;
  rows: Row[];
}

/** The row's place along a Hilbert curve, on which any stretch covers one compact patch of the map. */
function sortKey({ id, lat, lng }: Point & { id: string }): string {
  let x = Math.floor(((lng + 180) / 361) * 2 ** KEY_DIGITS);
  let y = Math.floor(((lat + 180) / 361) * 2 ** KEY_DIGITS);
  let key = '';
  for (let bit = KEY_DIGITS - 1; bit >= 0; bit--) {
    const east = (x >> bit) & 1;
    const north = (y >> bit) & 1;
    key += (3 * east) ^ north;
    // The curve runs mirrored through the two southern quarters.
    if (!north) [x, y] = east ? [~y, ~x] : [y, x];
  }
  return key + id;
}

interface Keyed<Row> {
  key: string;
  row: Row;
}

function cutAt<Row>(sorted: Keyed<Row>[], cuts: readonly string[], minRows: number): Slice<Keyed<Row>>[] {
  const ahead = cuts.filter((cut) => cut !== '');
  let slice: Slice<Keyed<Row>> = { from: '', rows: [] };
  const slices = [slice];
  for (const keyed of sorted) {
    let passed: string | undefined;
    while (ahead[0] !== undefined && ahead[0] <= keyed.key) passed = ahead.shift();
    // A slice that has dwindled takes in the next one.
    if (passed !== undefined && slice.rows.length >= minRows) {
      slice = { from: passed, rows: [] };
      slices.push(slice);
    }
    slice.rows.push(keyed);
  }
  return slices;
}

function splitIfLarge<Row>(slice: Slice<Keyed<Row>>, rowsAPart: number): Slice<Keyed<Row>>[] {
  const { from, rows } = slice;
  const isSmall = rows.length < 2 * rowsAPart && Buffer.byteLength(JSON.stringify(rows)) <= MAX_PART_BYTES;
  if (isSmall) return [slice];
  const count = Math.max(2, Math.floor(rows.length / rowsAPart));
  const startOf = (piece: number): number => Math.floor((piece * rows.length) / count);
  return Array.from({ length: count }, (_, piece) => rows.slice(startOf(piece), startOf(piece + 1))).flatMap(
    (piece, index) => splitIfLarge({ from: index === 0 ? from : (piece[0]?.key ?? from), rows: piece }, rowsAPart),
  );
}

/** Cuts rows into slices of neighbours. It keeps the last cuts, so that one changed row changes one slice. */
export function partition<Row extends Point & { id: string }>(
  rows: readonly Row[],
  lastCuts: readonly string[],
  rowsAPart = ROWS_A_PART,
): Slice<Row>[] {
  if (rows.length === 0) return [];
  const sorted = rows.map((row) => ({ key: sortKey(row), row })).sort((a, b) => (a.key < b.key ? -1 : 1));
  return cutAt(sorted, lastCuts, rowsAPart / 3)
    .flatMap((slice) => splitIfLarge(slice, rowsAPart))
    .map(({ from, rows: keyed }) => ({ from, rows: keyed.map(({ row }) => row) }));
}
