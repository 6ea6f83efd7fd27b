import { screen } from '@testing-library/react-native';
import { deviceRows, FROZEN_AT, RIDERS } from '../fixtures/format1';
import { phone } from './doubles/world';
import { launch, listedStations, tap, wait } from './support/app';
import { addRide } from './support/records';
import { restartOffline, sees } from './support/rider';

const ON_HOME = {
  riding: /95%/,
  booked: 'Awaiting pickup',
  paying: 'Unpaid',
  refunding: 'Rent a motorbike',
  owing: /500\.00 THB/,
};

/** With no connection, so that all it shows is what the earlier release saved. */
async function upgrade(uid, link) {
  jest.setSystemTime(FROZEN_AT);
  Object.assign(phone, { storage: deviceRows(uid), signedInAs: uid, isConnected: false });
  await launch(link);
  await wait(2);
}

test.each(RIDERS)('the device of the %s rider opens on their Home', async (uid) => {
  await upgrade(uid);
  expect(screen.getAllByText(ON_HOME[uid])[0]).toBeOnTheScreen();
});

test('the history is whole', async () => {
  await upgrade('riding', 'history');
  expect(screen.getAllByText('Lom City')).toHaveLength(2);
  await tap('Swaps', 'radio');
  expect(screen.getByText('Siam Hub')).toBeOnTheScreen();
  await tap('Payments', 'radio');
  expect(screen.getAllByText(/1,250\.00 THB/)).toHaveLength(2);
});

test('the stations, their stock, the filter and the chosen view are kept', async () => {
  await upgrade('riding', 'stations');
  expect(listedStations()).toHaveLength(3);
  expect(listedStations()).toEqual(expect.arrayContaining(['Chatuchak Edge', 'Rangsit Far', 'Siam Hub']));
});

test('the catalogue and the draft are kept', async () => {
  await upgrade('refunding', 'models/lom-city');
  expect(screen.getByRole('radio', { name: /Weekly/ })).toBeChecked();
});

test('a saved record goes through its schema when, and only when, the schemas have changed', async () => {
  addRide();
  await launch();
  for (const [key, row] of phone.storage) phone.storage.set(key, row.replace('"chargePct":64', '"chargePct":103'));
  await restartOffline();
  sees('103%');
  phone.schemaDigest = 'next';
  await restartOffline();
  sees('100%');
});
