import type { Table } from '../table';

// Entrances, path nodes and boarding areas: parts of a station, and no places to search near.
const PARTS_OF_A_STATION = ['2', '3', '4'];

export function isGtfsStops({ headers }: Table): boolean {
  return ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'].every((header) => headers.includes(header));
}

/** Gives each stop its kind, and parts the two names that Thailand's national feed joins with a semicolon. */
export function readGtfsStops({ headers, rows, ...table }: Table): Table {
  const id = headers.indexOf('stop_id');
  const name = headers.indexOf('stop_name');
  const type = headers.indexOf('location_type');
  const stops = rows.filter(({ cells }) => !PARTS_OF_A_STATION.includes(String(cells[type])));
  return {
    ...table,
    headers: ['stop_kind', 'stop_name_en', ...headers],
    rows: stops.map((row) => {
      const cells = [...row.cells];
      const [first, ...second] = String(cells[name] ?? '').split(';');
      // Feeds number their stops from 1, as an operator's other lists may.
      cells[id] &&= `stop-${cells[id]}`;
      cells[name] = first;
      return { ...row, cells: ['stop', second.join(';'), ...cells] };
    }),
  };
}
