import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { SAMPLE_PROFILE } from '../../dev/seed/ScriptedRider';
import { EMULATOR_PORTS, LOOPBACK } from '../../dev/stack/addresses';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-rules',
  firestore: { host: LOOPBACK, port: EMULATOR_PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
});
afterAll(() => environment.cleanup());
beforeEach(() => environment.clearFirestore());

const [owner, other] = ['owner', 'other'].map((uid) => environment.authenticatedContext(uid).firestore());
const nobody = environment.unauthenticatedContext().firestore();
const seed = (path, fields) =>
  environment.withSecurityRulesDisabled((admin) => setDoc(doc(admin.firestore(), path), fields, { merge: true }));
const profile = (changes) => ({ ...SAMPLE_PROFILE, authUid: 'owner', createdAt: serverTimestamp(), ...changes });
const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function allowedTo(db, name) {
  const operations = {
    get: () => getDoc(doc(db, name, 'owner')),
    list: () => getDocs(collection(db, name)),
    listOwned: () => getDocs(query(collection(db, name), where('userId', '==', 'owner'))),
    listGroup: () => getDocs(collectionGroup(db, name)),
    create: () => setDoc(doc(db, name, 'new'), name === 'users' ? profile() : { userId: 'owner' }),
    update: () => updateDoc(doc(db, name, 'owner'), { language: 'th' }),
    delete: () => deleteDoc(doc(db, name, 'owner')),
  };
  const verdicts = await Promise.all(Object.values(operations).map((attempt) => isAllowed(attempt())));
  return Object.keys(operations).filter((_, index) => verdicts[index]);
}

const READ_ALL = ['get', 'list', 'listOwned'];
const BACK_OFFICE_ONLY = ['vehicles', 'config', 'events', 'landmarks', 'payouts', 'people'];
const SERVER_ONLY = ['requests', 'limits', 'challenges', 'payoutAccounts', 'keys', 'scans', 'devLedger'];

it.each([
  ...['brands', 'models', 'plans', 'pickupPoints', 'stations', 'packs', 'packParts'].map((name) => [
    name,
    READ_ALL,
    READ_ALL,
    READ_ALL,
  ]),
  ...['rentals', 'payments', 'refunds', 'swaps', 'co2Records'].map((name) => [name, ['get', 'listOwned'], [], []]),
  ['users', ['get', 'update'], [], []],
  ['accounts', ['get'], [], ['get']],
  ['batteries', ['get'], [], []],
  ...[...BACK_OFFICE_ONLY, ...SERVER_ONLY].map((name) => [name, [], [], []]),
])(
  '%s: the owner may %j, another rider %j, the owner once deleted %j, and nobody else anything',
  async (name, ownerMay, otherMay, deletedMay) => {
    await seed('accounts/owner', { deleted: false, batteryId: 'owner' });
    await seed(`${name}/owner`, name === 'users' ? profile() : { userId: 'owner' });
    expect(await allowedTo(owner, name)).toEqual(ownerMay);
    expect(await allowedTo(other, name)).toEqual(otherMay);
    expect(await allowedTo(nobody, name)).toEqual([]);
    await seed('accounts/owner', { deleted: true });
    expect(await allowedTo(owner, name)).toEqual(deletedMay);
  },
);

it('closes a battery to a rider once it leaves their bike, and lets no rider make their own account', async () => {
  await seed('accounts/owner', { deleted: false, batteryId: 'new' });
  expect(await isAllowed(getDoc(doc(owner, 'batteries/old')))).toBe(false);
  expect(await isAllowed(setDoc(doc(other, 'accounts/other'), { role: 'admin', deleted: false }))).toBe(false);
});

describe('a profile', () => {
  const user = doc(owner, 'users/owner');

  it.each([
    {},
    { licenceExpiry: '2030-01-31' },
    { fullName: 'ก'.repeat(120) },
    { starredStationIds: [] },
    { starredStationIds: ['ตู้ 1', '7', 'x'.repeat(200), ...Array(17).fill('a')] },
  ])('is created by its owner alone with %j', async (changes) => {
    expect(await isAllowed(setDoc(doc(other, 'users/owner'), profile({ ...changes, authUid: 'other' })))).toBe(false);
    expect(await isAllowed(setDoc(user, profile(changes)))).toBe(true);
  });

  it.each([
    { authUid: 'other' },
    { createdAt: new Date(0) },
    { role: 'admin' },
    { deletedAt: new Date(0) },
    { fullName: '' },
    { fullName: 'x'.repeat(121) },
    { phone: '0812345678' },
    { idNumber: 1234567890121 },
    { licenceNo: '1'.repeat(31) },
    { licenceExpiry: 'never' },
    { licenceExpiry: 2030 },
    { language: 'fr' },
    { notifications: 'yes' },
    ...['hub', null, [7], ['a', null], [{}], [''], ['a', ''], ['a/b'], ['x'.repeat(201)], Array(21).fill('a')].map(
      (starredStationIds) => ({ starredStationIds }),
    ),
  ])('is neither created nor updated with %j', async (changes) => {
    expect(await isAllowed(setDoc(user, profile(changes)))).toBe(false);
    await setDoc(user, profile());
    expect(await isAllowed(updateDoc(user, changes))).toBe(false);
  });

  it('cannot lose a field', async () => {
    await setDoc(user, profile());
    expect(await isAllowed(updateDoc(user, { licenceExpiry: deleteField() }))).toBe(false);
  });
});
