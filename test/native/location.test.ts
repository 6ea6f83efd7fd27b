import { screen } from '@testing-library/react-native';
import { MAX_REFUSALS } from './doubles/permission';
import { phone } from './doubles/world';
import { happen, isAndroid, launch, listedStations, setAppState, tap, wait } from './support/app';
import { NEAR_EKKAMAI, NEAR_SIAM } from './support/records';

const BY_NAME = ['Asok', 'Ekkamai', 'Siam'];
const FROM_SIAM = ['Siam', 'Asok', 'Ekkamai'];

async function openList() {
  await launch('stations');
  await tap('List');
}

test('Stations asks for location, and Home does not', async () => {
  await launch();
  expect(phone.location.permission.questions).toBe(0);
  await tap('Stations', 'tab');
  expect(phone.location.permission.questions).toBe(1);
});

test('a refusal leaves the list in name order, and the question is not repeated', async () => {
  phone.location.permission.riderAllows = false;
  await openList();
  await tap('Home', 'tab');
  await tap('Stations', 'tab');
  expect(screen.getByText(/No access to location/)).toBeOnTheScreen();
  expect(listedStations()).toEqual(BY_NAME);
  expect(phone.location.permission.questions).toBe(1);
});

test('after a refusal for good, Turn on opens Settings, and the list follows what the rider allows there', async () => {
  phone.location.permission.refusals = MAX_REFUSALS;
  phone.location.fix = NEAR_SIAM;
  await openList();
  await tap(/No access to location.*Turn on/);
  expect(phone.openSettings).toHaveBeenCalledTimes(1);
  phone.location.permission.granted = true;
  await setAppState('active');
  expect(listedStations()).toEqual(FROM_SIAM);
});

test(`switched-off location is named, and is turned on ${isAndroid ? 'in the app' : 'in Settings'}`, async () => {
  Object.assign(phone.location, { switchedOn: false, fix: NEAR_SIAM });
  await openList();
  expect(listedStations()).toEqual(BY_NAME);
  await tap(/Location is switched off.*Turn on/);
  expect(phone.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(listedStations()).toEqual(isAndroid ? FROM_SIAM : BY_NAME);
});

test('the list does not wait for a fix, and after ten seconds without one the rider can try again', async () => {
  await openList();
  expect(listedStations()).toEqual(BY_NAME);
  await wait(9);
  expect(screen.queryByText(/Can’t find your position/)).toBeNull();
  await wait(1);
  phone.location.fix = NEAR_SIAM;
  await tap(/Can’t find your position.*Try again/);
  expect(listedStations()).toEqual(FROM_SIAM);
});

test('the last known position orders the list until a fresh one comes, however late', async () => {
  let giveFix;
  Object.assign(phone.location, { lastKnown: NEAR_SIAM, fix: new Promise((resolve) => (giveFix = resolve)) });
  await openList();
  expect(listedStations()).toEqual(FROM_SIAM);
  await wait(12);
  await happen(() => giveFix(NEAR_EKKAMAI));
  expect(listedStations()).toEqual(['Ekkamai', 'Asok', 'Siam']);
});

if (isAndroid) {
  test('after one refusal, Turn on asks again in the app', async () => {
    phone.location.permission.refusals = 1;
    phone.location.fix = NEAR_SIAM;
    await openList();
    await tap(/Turn on/);
    expect(listedStations()).toEqual(FROM_SIAM);
    expect(phone.openSettings).not.toHaveBeenCalled();
  });
}
