import { screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { events, phone, server } from './doubles/world';
import { happen, launch, quit, tap, wait } from './support/app';
import { addRefund, addRide, addSavings, addSwap, HOUR, NOW } from './support/records';
import { restartOffline, sees, seesNo } from './support/rider';

const CUT_SHORT = /This list is cut short/;
const listed = () => screen.UNSAFE_root.find(({ props }) => props.keyExtractor && props.data).props.data;

/** A ride in progress, after this many finished ones that each have a record of every kind. */
function addHistory(count) {
  for (const add of [addRide, addSwap, addSavings]) add();
  addRefund({ status: 'succeeded' });
  const samples = ['rentals/ride', 'payments/paid', 'swaps/done', 'refunds/back', 'co2Records/credit'];
  for (const path of samples) {
    for (let age = 1; age <= count; age++) {
      const [id, createdAt] = [`old${age}`, NOW - age * 24 * HOUR];
      const ended = path === 'rentals/ride' && { state: 'returned', returnedAt: createdAt + HOUR };
      const fields = { ...server.documents.get(path), rentalId: id, paymentId: id, createdAt, ...ended };
      server.documents.set(`${path.split('/')[0]}/${id}`, fields);
    }
  }
}

async function loadAll() {
  while (screen.queryByText('Show older')) await tap('Show older');
}

/** What the rider's own data and the catalogue have cost, with the look-up that each rule but the account's makes. */
function takeBilledReads() {
  const isOwn = ({ path }) => path === 'packs/catalogue' || !/^(pack|stations)/.test(path);
  const cost = ({ path, count }) => count + (/^(accounts|packs)/.test(path) ? 0 : 1);
  return server.reads
    .splice(0)
    .filter(isOwn)
    .map(cost)
    .reduce((sum, reads) => sum + reads, 0);
}

test('every record that was loaded opens offline after a restart, with its refund', async () => {
  addHistory(63);
  await launch('history');
  await loadAll();
  await restartOffline('history');
  expect(listed()).toHaveLength(64);
  seesNo(CUT_SHORT);
  await restartOffline('rentals/old63');
  sees('Deposit refund · sent');
});

test('a list that was not loaded to its end says so offline', async () => {
  addHistory(63);
  await launch('history');
  await restartOffline('history');
  expect(listed()).toHaveLength(25);
  sees(CUT_SHORT);
});

test('many new records from another device cost none of the saved ones, and leave no gap', async () => {
  addHistory(30);
  await launch('history');
  await loadAll();
  await quit();
  for (let n = 0; n < 30; n++)
    write(`rentals/new${n}`, { ...server.documents.get('rentals/old1'), createdAt: NOW + n });
  await launch();
  await restartOffline('history');
  expect(listed()).toHaveLength(34);
  await quit();
  phone.isConnected = true;
  await launch('history');
  await loadAll();
  expect(new Set(listed().map(({ id }) => id)).size).toBe(61);
});

test('the newest CO2 records and the catalogue open offline without having been opened before', async () => {
  addSavings();
  await launch();
  await restartOffline('co2');
  sees('10 Mar 2027');
  await restartOffline('models/city');
  sees('Daily · 1 day');
});

test('a ride that ends while the CO2 report is closed adds its record to the saved ones', async () => {
  addRide();
  await launch('co2');
  sees('No carbon credits yet');
  await tap('Back');
  await happen(() => {
    write('rentals/ride', { state: 'returned', returnedAt: NOW });
    addSavings();
  });
  await restartOffline('co2');
  sees('10 Mar 2027');
});

test('a start costs few reads, however long the history', async () => {
  addHistory(200);
  await launch();
  expect(takeBilledReads()).toBe(28);
  await quit();
  await launch();
  expect(takeBilledReads()).toBe(15);
  await quit();
  jest.setSystemTime(NOW + 25 * HOUR);
  await launch();
  expect(takeBilledReads()).toBe(16);
});

test('listeners that failed are opened again', async () => {
  addRide();
  await launch();
  await happen(() => events.listenerFault.emit('resource-exhausted'));
  await happen(() => write('rentals/ride', { swapsUsed: 1 }));
  sees('2 free swaps left');
  await wait(1);
  sees('1 free swap left');
});

test('the month chart names each bar’s year', async () => {
  addSavings();
  await launch('co2');
  for (const month of ['Dec 2026', 'Jan 2027']) sees(month);
});

test('a swap links to its station', async () => {
  addSwap();
  await launch('swaps/done');
  await tap(/View station/);
  await wait(1);
  expect(screen.getByRole('tab', { name: 'Stations' })).toBeSelected();
  sees('Siam');
});
