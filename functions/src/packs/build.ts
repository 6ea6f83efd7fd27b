import { boundsOf, type Point } from '../../../domain/geo';
import type { Head, PartEntry } from '../../../domain/packs/head';
import { packStock } from '../../../domain/packs/stock';
import type { Landmark } from '../../../domain/places/landmark';
import { placeOf, reportOf, type StationDocument } from '../../../domain/stations/document';
import { hashOf } from '../store/hash';
import type { Slice } from './partition';

const ID_LENGTH = 16;

export interface Pack {
  head: Head;
  /** Each part's rows, by its id. */
  parts: Map<string, Point[]>;
}

interface Part extends Pick<PartEntry, 'from' | 'stock'> {
  rows: Point[];
}

function assemble(contents: Part[], readAt: number): Pack {
  const named = contents.map((part) => ({ ...part, id: hashOf(part.rows).slice(0, ID_LENGTH) }));
  return {
    head: { readAt, parts: named.map(({ rows, ...entry }) => ({ ...entry, bounds: boundsOf(rows) })) },
    parts: new Map(named.map(({ id, rows }) => [id, rows])),
  };
}

export function buildStationPack(slices: Slice<StationDocument>[], readAt: number): Pack {
  const parts = slices.map(({ from, rows }) => ({
    from,
    rows: rows.map(placeOf),
    stock: packStock(rows.map(reportOf), readAt),
  }));
  return assemble(parts, readAt);
}

export function buildLandmarkPack(slices: Slice<{ landmark: Landmark }>[], readAt: number): Pack {
  const parts = slices.map(({ from, rows }) => ({ from, rows: rows.map(({ landmark }) => landmark) }));
  return assemble(parts, readAt);
}
