import { randomUUID } from 'node:crypto';
import { backendInProcess } from '../../../dev/backend/inProcess';
import { writeCatalogue, writeStationBatteries } from '../../../dev/seed/fleet';
import { ScriptedRider } from '../../../dev/seed/ScriptedRider';
import { writeStations } from '../../../dev/seed/stations';
import { PROJECT_ID } from '../../../dev/stack/addresses';
import { localAdmin } from '../../../dev/stack/admin';
import { packCatalogue } from '../../../functions/src/packs/catalogue';
import { packLandmarks } from '../../../functions/src/packs/landmarks';
import { packStations } from '../../../functions/src/packs/stations';
import { emptyFirestore } from '../../../dev/stack/emulators';
import { away, station } from '../../support/places';
import { button, field, option } from './fixtures';

export const local = backendInProcess(localAdmin());
export const { db, auth } = local.context;
export const PASSWORD = 'ride on 2570';
export const newEmail = () => `${randomUUID()}@example.com`;

export const SWAP_STATIONS = [
  station('hub', { name: 'ตู้สยาม', nameEn: 'Siam Hub', ...away(0.3), chargedAvailable: 4 }),
  station('bare', { name: 'ตู้สีลม', nameEn: 'Silom Corner', ...away(-1), chargedAvailable: 0 }),
  station('edge', { name: 'ตู้จตุจักร', nameEn: 'Chatuchak Edge', ...away(6.5), chargedAvailable: 7 }),
  station('far', { name: 'ตู้รังสิต', nameEn: 'Rangsit Far', ...away(25), chargedAvailable: 9 }),
];

/** What the scheduled function does on each of its rounds. */
export const repack = () => packStations(local.context);

export async function resetBackend(stations = SWAP_STATIONS) {
  await emptyFirestore(PROJECT_ID);
  await Promise.all([
    writeStations(db, stations),
    writeStationBatteries(db, SWAP_STATIONS),
    writeCatalogue(db, process.env.APP_URL, 1),
  ]);
  await Promise.all([repack(), packLandmarks(local.context), packCatalogue(local.context)]);
}

export const setStock = (id, chargedAvailable) => db.doc(`stations/${id}`).update({ chargedAvailable }).then(repack);
export const stored = async (name) =>
  (await db.collection(name).get()).docs.map((doc) => ({ id: doc.id, ...doc.data() }));
export const sweepIn = (ms) => backendInProcess(localAdmin(), () => Date.now() + ms).backend.sweep();

export async function signIn(page, email) {
  await option(page, 'With e-mail').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

export async function signInNewRider(page, path = '/') {
  const { uid, email } = await auth.createUser({ email: newEmail(), password: PASSWORD });
  const rider = await new ScriptedRider(local, uid).saveProfile();
  if (path) await page.goto(path);
  await signIn(page, email);
  await page.getByRole('tablist').waitFor();
  return rider;
}
