import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { away } from '../support/places';
import { write } from './doubles/firestore';
import { phone, server } from './doubles/world';
import { happen, launch, listedStations, setAppState, setConnected, tap, wait } from './support/app';
import { cardNames, openMap, panTo, pinOf, visibleMarkers } from './support/map';
import { addRide, addStation, addSwap, NEAR_EKKAMAI, NEAR_SIAM, NOW } from './support/records';
import { readAndTap, restartOffline, sees, seesNo, standAt } from './support/rider';

const ACTION_COLOUR = '#0E7490';
const button = (name) => screen.getByRole('button', { name });
const imageOf = ({ props }) => (props.image ?? props.icon).testUri;
const cameraLng = () => phone.map.camera.center.longitude;
const starsInProfile = () => server.documents.get('users/rider').starredStationIds;

function rideWith(chargePct, estRangeKm) {
  addRide();
  write('batteries/fitted', { chargePct, estRangeKm });
}

beforeEach(() => standAt(NEAR_SIAM));

test('from 12%, two taps start the directions to the nearest usable station', async () => {
  rideWith(12, 10);
  write('stations/siam', { chargedAvailable: 0 });
  await launch();
  await tap(/battery is below 20%/);
  expect(button('Asok, show more')).toBeOnTheScreen();
  await readAndTap('Directions');
  expect(phone.openURL).toHaveBeenCalledWith(expect.stringContaining('13.737,100.5603'));
});

test.each(['stations', 'stations/asok'])('the banner opens its sheet after a ride away from %s', async (link) => {
  rideWith(12, 10);
  for (const id of ['siam', 'ekkamai']) write(`stations/${id}`, { chargedAvailable: 0 });
  await launch(link);
  standAt(NEAR_EKKAMAI);
  await tap('Home', 'tab');
  await tap(/battery is below 20%/);
  expect(button('Asok, show more')).toBeOnTheScreen();
});

test('back from another app, Home uses the phone’s last fix while a fresh one is slow', async () => {
  await launch();
  await setAppState('background');
  jest.setSystemTime(NOW + 5 * 60_000);
  Object.assign(phone.location, { lastKnown: NEAR_EKKAMAI, fix: new Promise(() => undefined) });
  await setAppState('active');
  expect(cardNames()).toEqual(['Ekkamai']);
});

describe('the cards', () => {
  test('page through the usable stations, and the pin follows', async () => {
    write('stations/asok', { active: false });
    await openMap();
    expect(cardNames()).toEqual(['Siam', 'Ekkamai']);
    const nativeEvent = { contentOffset: { x: 370 } };
    await happen(() => fireEvent.scroll(screen.getByTestId('station-cards'), { nativeEvent }));
    expect([pinOf('Siam'), pinOf('Ekkamai')].map((pin) => imageOf(pin).includes('selected'))).toEqual([false, true]);
  });

  test('do not take a double tap on Map as a tap on Directions', async () => {
    await openMap();
    await tap('List');
    await tap('Map');
    await happen(() => fireEvent.press(screen.getAllByRole('button', { name: 'Directions' })[0]));
    expect(phone.openURL).not.toHaveBeenCalled();
  });

  test('say when none is in range, and show the nearest anyway beside the battery', async () => {
    rideWith(3, 2);
    write('stations/siam', { chargedAvailable: 0 });
    await openMap();
    sees('None in range. This is the nearest');
    expect(cardNames()[0]).toBe('Asok');
    sees(/3% · ~2\skm/);
    seesNo('3 stations');
  });

  test('do not recommend a station when none is usable', async () => {
    for (const id of ['siam', 'asok', 'ekkamai']) write(`stations/${id}`, { chargedAvailable: 0 });
    await openMap();
    sees('None has batteries for you right now');
    seesNo('Nearest with batteries');
  });
});

describe('the map', () => {
  test('keeps carded and starred stations out of clusters, which say whether they hold a usable one', async () => {
    for (const id of ['Starred', 'Dry 1', 'Dry 2']) addStation(id, { ...away(1), chargedAvailable: 0 });
    write('users/rider', { starredStationIds: ['Starred'] });
    await openMap();
    await panTo(NEAR_SIAM, 8);
    const labels = visibleMarkers().map(({ props }) => props.accessibilityLabel.replace(/, .*batteries/, ''));
    expect(labels.sort()).toEqual([
      'Asok',
      'Ekkamai',
      'Group of 2 stations, none usable',
      'Siam',
      'Starred',
      'You are here',
    ]);
  });

  test('draws an old count as old', async () => {
    write('stations/asok', { updatedAt: NOW - 11 * 60_000 });
    await openMap();
    expect(imageOf(pinOf('Asok'))).toMatch('old_5.png');
  });

  test('waits for the fresh fix on My location', async () => {
    await openMap();
    let giveFix;
    phone.location.fix = new Promise((resolve) => (giveFix = resolve));
    phone.map.moves = [];
    await tap('My location');
    expect([button('My location').props.accessibilityState.busy, phone.map.moves]).toEqual([true, []]);
    await happen(() => giveFix(NEAR_EKKAMAI));
    expect(cameraLng()).toBeCloseTo(NEAR_EKKAMAI.lng, 2);
  });

  test('is where the rider is when they come back from far away', async () => {
    await openMap();
    await tap(/Siam/);
    await tap('History', 'tab');
    standAt(NEAR_EKKAMAI);
    await tap('Stations', 'tab');
    expect([cardNames()[0], cameraLng()]).toEqual(['Ekkamai', expect.closeTo(NEAR_EKKAMAI.lng, 2)]);
  });

  test('keeps the sheet of the station that they rode to, with Swap now its main button', async () => {
    addRide();
    await launch('stations/ekkamai');
    expect(button('Directions')).toHaveStyle({ backgroundColor: ACTION_COLOUR });
    await setAppState('background');
    standAt({ lat: 13.7199, lng: 100.5851 });
    await setAppState('active');
    expect(button('Swap')).toHaveStyle({ backgroundColor: ACTION_COLOUR });
    expect(button('Directions')).not.toHaveStyle({ backgroundColor: ACTION_COLOUR });
  });

  test('says how old the position is once GPS is lost, until it is back', async () => {
    await openMap();
    await setAppState('background');
    phone.location.fix = new Promise(() => undefined);
    jest.setSystemTime(NOW + 50 * 60_000);
    await setAppState('active');
    await wait(10);
    sees(/Your position is from 5\d\smin ago/);
    sees('from last position');
    expect(screen.getByLabelText('Your last known position')).toBeOnTheScreen();
    standAt(NEAR_SIAM);
    await tap(/Your position is from/);
    seesNo(/position/);
  });
});

describe('the sheet', () => {
  test('of an empty station leads to the best alternative', async () => {
    write('stations/siam', { chargedAvailable: 0 });
    await launch('stations/siam');
    sees(/^3\.2\skm from you · 5 charged$/);
    await readAndTap('Go to Asok');
    expect(phone.openURL).toHaveBeenCalledWith(expect.stringContaining('13.737,100.5603'));
    expect(button('Asok, show more')).toBeOnTheScreen();
  });

  test('of a far station measures the alternatives from there, and says so', async () => {
    write('stations/ekkamai', { active: false });
    await launch('stations/ekkamai');
    sees('Out of service');
    expect(button('Go to Asok')).toHaveTextContent(/3\.3\skm from this station/);
  });

  test('folds equal days into one line', async () => {
    write('stations/siam', { hours: 'Mo-Fr 07:00-20:00; Sa 09:00-18:00; Su off' });
    await launch('stations/siam');
    for (const text of ['Monday – Friday', '07:00–20:00', 'Saturday', 'Sunday']) sees(text);
    seesNo('Tuesday');
  });

  test('shares the name and a map link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await launch('stations/asok');
    await tap('Share');
    const message = 'Asok\nhttps://www.google.com/maps/search/?api=1&query=13.737%2C100.5603';
    expect(share).toHaveBeenCalledWith({ message });
  });
});

describe('My stations', () => {
  test('keep a star set offline through a restart, and merge it with the profile’s', async () => {
    await launch('stations/ekkamai');
    await setConnected(false);
    await tap('Add to My stations');
    await restartOffline('stations');
    await tap('List');
    expect(listedStations()).toEqual(['Ekkamai', 'Siam', 'Asok']);
    write('users/rider', { starredStationIds: ['asok'] });
    await setConnected(true);
    expect([starsInProfile(), listedStations()]).toEqual([
      ['asok', 'ekkamai'],
      ['Asok', 'Ekkamai', 'Siam'],
    ]);
  });

  test('include the station of a recent swap', async () => {
    addSwap();
    standAt(NEAR_EKKAMAI);
    await launch('stations');
    await tap('List');
    expect(listedStations()).toEqual(['Siam', 'Ekkamai', 'Asok']);
  });

  test('stop at twenty, where a station that is gone gives up its place', async () => {
    const ids = Array.from({ length: 19 }, (_, at) => `s${at}`);
    for (const id of ids) addStation(id, away(30));
    write('users/rider', { starredStationIds: ['gone', ...ids] });
    await launch('stations/ekkamai');
    await tap('Add to My stations');
    expect(starsInProfile()).toEqual([...ids, 'ekkamai']);
    await tap('Close');
    await tap(/Siam/);
    await tap('Add to My stations');
    sees('You can star 20 stations. Remove one first.');
  });
});
