import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { writeStations } from '../../../dev/seed/stations';
import { PROJECT_ID } from '../../../dev/stack/addresses';
import { localAdmin } from '../../../dev/stack/admin';
import { emptyFirestore } from '../../support/emulator';
import { button, tab } from './fixtures';

export const db = getFirestore(localAdmin());
export const auth = getAuth(localAdmin());
export const PASSWORD = 'ride on 2570';
export const newEmail = () => `${randomUUID()}@example.com`;

export async function resetBackend(stations) {
  await emptyFirestore(PROJECT_ID);
  await writeStations(db, stations);
}

export const setStock = (id, chargedAvailable) => db.doc(`stations/${id}`).update({ chargedAvailable });

export async function signIn(page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
}

export async function signInNewRider(page, path = '/') {
  const { uid, email } = await auth.createUser({ email: newEmail(), password: PASSWORD });
  await page.goto(path);
  await signIn(page, email);
  await tab(page, 'Stations').waitFor();
  return uid;
}
