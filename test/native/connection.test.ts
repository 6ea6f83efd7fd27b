import { screen } from '@testing-library/react-native';
import { phone, server } from './doubles/world';
import { launch, listedStations, quit, setConnected, tap, wait } from './support/app';
import { addBooking } from './support/records';
import { book, openCheckout, readAndTap } from './support/rider';

const OFFLINE = 'Offline. Showing saved data.';

beforeEach(() => server.callable.mockResolvedValue({ reason: 'bad_start' }));

test('a connection that is not yet known blocks nothing', async () => {
  phone.isConnected = null;
  await book();
  expect(server.callable).toHaveBeenCalledWith('createRental', expect.anything());
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('with no connection, a payment is refused without being sent', async () => {
  await openCheckout();
  await setConnected(false);
  await readAndTap(/^Pay /);
  expect(screen.getByText('No connection, try again')).toBeOnTheScreen();
  expect(server.callable).not.toHaveBeenCalled();
});

test('Firestore’s network is cycled when the connection comes back, and only then', async () => {
  phone.isConnected = null;
  await launch();
  await setConnected(true);
  await setConnected(false);
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  expect(server.networkCalls).toEqual([]);
  await setConnected(true);
  expect(server.networkCalls).toEqual(['disable', 'enable']);
  expect(screen.queryByText(OFFLINE)).toBeNull();
});

test('an offline start lands on Home with the saved rental and stations, whatever the empty cache says', async () => {
  addBooking();
  await launch();
  await quit();
  phone.isConnected = false;
  await launch();
  expect(screen.getByText('Awaiting pickup')).toBeOnTheScreen();
  await wait(5);
  expect(screen.getByText('Awaiting pickup')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
  await tap('Stations', 'tab');
  await tap('List');
  expect(listedStations()).toHaveLength(3);
});

test('an offline start with no saved profile waits for the server instead of asking for details', async () => {
  phone.isConnected = false;
  await launch();
  await wait(2);
  expect(screen.queryByText('Your details')).toBeNull();
  await setConnected(true);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
