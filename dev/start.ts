import { getFirestore } from 'firebase-admin/firestore';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '../domain/time';
import { keepPacked } from '../functions/src/packs';
import { backendInProcess } from './backend/inProcess';
import { printMessages } from './backend/outbox';
import { keepBikesReporting } from './backOffice/bikes';
import { repeat } from './backOffice/repeat';
import { serveBackOffice } from './backOffice/server';
import { keepStockMoving } from './backOffice/stock';
import { drawArtwork } from './seed/artwork';
import { writeCatalogue, writeStationBatteries } from './seed/fleet';
import { SAMPLE_LOGIN, writeSampleRider } from './seed/sampleRider';
import { inventStations, writeStations } from './seed/stations';
import { loadLandmarks, loadStations } from './seed/stationsFile';
import { writeAll } from './seed/writeAll';
import { APP_PORT, BACK_OFFICE_PORT, LOOPBACK } from './stack/addresses';
import { localAdmin } from './stack/admin';
import { checkEmulatorNeeds, startEmulators } from './stack/emulators';
import { launch, requireFreePorts, SetupProblem, startService } from './stack/processes';

function readOptions(): { lan?: boolean; stations?: string; landmarks?: string } {
  try {
    return parseArgs({
      options: { lan: { type: 'boolean' }, stations: { type: 'string' }, landmarks: { type: 'string' } },
    }).values;
  } catch {
    throw new SetupProblem('Usage: npm start -- [--lan] [--stations FILE] [--landmarks FILE]');
  }
}

async function startApp(lan: boolean): Promise<void> {
  const command = ['npx', 'expo', 'start', 'dev/app', '--port', String(APP_PORT), lan ? '--lan' : '--localhost'];
  await startService('bundler', command, /Waiting on/);
  // Bundles now, so that the first visit is not a blank page for half a minute.
  const origin = `http://localhost:${APP_PORT}`;
  const script = /<script src="([^"]+)"/.exec(await (await fetch(origin)).text())?.[1];
  await (await fetch(origin + script)).arrayBuffer();
}

function lanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new SetupProblem('--lan needs a network connection, and this computer has none.');
  return address;
}

launch(async () => {
  const { lan = false, ...files } = readOptions();
  const asTyped = (file: string): string => resolve(process.env.INIT_CWD ?? '.', file);
  const stations = files.stations ? await loadStations(asTyped(files.stations)) : inventStations();
  const landmarks = files.landmarks ? await loadLandmarks(asTyped(files.landmarks)) : [];
  const phoneHost = lan && lanAddress();
  const host = lan ? '0.0.0.0' : LOOPBACK;
  await checkEmulatorNeeds(host);
  await requireFreePorts([APP_PORT, BACK_OFFICE_PORT], host);

  console.log('Starting the emulators and bundling the app. The first time takes a minute or two…');
  const db = getFirestore(localAdmin());
  async function startBackend(): Promise<void> {
    await startEmulators(host);
    await Promise.all([
      writeStations(db, stations),
      writeStationBatteries(db, stations),
      writeAll(db, 'landmarks', landmarks),
      writeCatalogue(db, `http://${phoneHost || 'localhost'}:${APP_PORT}`),
    ]);
    await writeSampleRider(stations);
  }
  drawArtwork();
  if (phoneHost) process.env.LOCAL_APP_ORIGIN = `http://${phoneHost}:${APP_PORT}`;
  await Promise.all([startBackend(), startApp(lan), serveBackOffice(db, stations, BACK_OFFICE_PORT)]);
  keepStockMoving(db, stations);
  keepBikesReporting(db);
  printMessages(db);
  // The emulator fires no schedules.
  const { backend, context } = backendInProcess(localAdmin());
  repeat(MINUTE_MS, backend.sweep);
  repeat(1000, () => keepPacked(context));

  console.log(`\nPaiTor is running with ${stations.length} stations. Ctrl-C stops it.\n`);
  console.log(`  App          http://localhost:${APP_PORT}`);
  console.log(`  Back office  http://localhost:${BACK_OFFICE_PORT}  (codes to scan, payments, text messages)`);
  console.log(`  Sample rider ${SAMPLE_LOGIN.email}, password ${SAMPLE_LOGIN.password}`);
  if (phoneHost)
    console.log(`  On a phone   http://${phoneHost}:${APP_PORT}, or exp://${phoneHost}:${APP_PORT} in Expo Go`);
});
