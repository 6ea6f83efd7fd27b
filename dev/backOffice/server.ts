import type { Firestore } from 'firebase-admin/firestore';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { createFinder } from '../../domain/places/finder';
import type { Station } from '../../domain/stations/station';
import { LOOPBACK } from '../stack/addresses';
import { obey } from './commands';
import { renderPage } from './page';

const STATIONS_SHOWN = 3;
const FONT = require.resolve('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf');

export async function serveBackOffice(db: Firestore, stations: readonly Station[], port: number): Promise<Server> {
  const finder = createFinder();
  finder.setStations(stations);

  function findStations(query: string): Station[] {
    if (!query) return stations.slice(-1);
    // The finder builds its index in steps.
    while (finder.step());
    return finder
      .search(query, null)
      .stations.first(STATIONS_SHOWN)
      .map(({ station }) => station);
  }

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const { pathname, search, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === '/font.ttf') return createReadStream(FONT).pipe(response);
    if (request.method === 'POST') {
      await obey(db, new URLSearchParams(await text(request)));
      return response.writeHead(303, { location: `/${search}` }).end();
    }
    const query = searchParams.get('station') ?? '';
    const page = await renderPage(db, query, findStations(query));
    return response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page);
  }

  const server = createServer((request, response) =>
    answer(request, response).catch((error: unknown) =>
      response.writeHead(400, { 'content-type': 'text/plain' }).end(String(error)),
    ),
  );
  await once(server.listen(port, LOOPBACK), 'listening');
  return server;
}
