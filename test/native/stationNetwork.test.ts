import { screen } from '@testing-library/react-native';
import { away } from '../support/places';
import { write } from './doubles/firestore';
import { pausePacking } from './doubles/packs';
import { server } from './doubles/world';
import { happen, launch, listedStations, quit, setAppState, tap, wait } from './support/app';
import { cardNames } from './support/map';
import { addBooking, addStation, HOUR, NEAR_SIAM, NOW } from './support/records';
import { restartOffline, sees, seesNo, standAt } from './support/rider';

const edit = (id, fields) => happen(() => write(`stations/${id}`, fields));

beforeEach(() => standAt(NEAR_SIAM));

test.each([
  ['is empty', { chargedAvailable: 0 }],
  ['is out of service', { active: false }],
  ['has been silent for nine days', { updatedAt: NOW - 9 * 24 * HOUR }],
  ['closes before the rider arrives', { hours: '06:00-10:01' }],
])('Home passes over a station that %s, and returns to it', async (_, fault) => {
  await launch();
  await edit('siam', fault);
  expect(cardNames()).toEqual(['Asok']);
  await edit('siam', { chargedAvailable: 5, active: true, updatedAt: NOW, hours: '24/7' });
  expect(cardNames()).toEqual(['Siam']);
});

test('the recommended station and the open sheet do not wait for the next pack', async () => {
  await launch();
  await wait(1);
  pausePacking();
  await edit('siam', { chargedAvailable: 0 });
  expect(cardNames()).toEqual(['Asok']);
  await tap(/Asok/);
  await wait(1);
  await edit('asok', { chargedAvailable: 9, nameEn: 'Asok Junction' });
  sees('Asok Junction');
  expect(screen.getByRole('img', { name: '9 charged batteries' })).toBeOnTheScreen();
});

test('a link to a station that is newer than the pack opens it, and never calls it gone', async () => {
  await launch();
  await quit();
  pausePacking();
  addStation('Brand new', away(3));
  await launch('stations/Brand new');
  seesNo(/no longer listed/);
  await wait(1);
  expect(screen.getByRole('button', { name: 'Brand new, show more' })).toBeOnTheScreen();
});

test.each(['removed', '__x__'])(
  'a link to the station %s says that it is not listed, and offers others',
  async (id) => {
    await launch(`stations/${id}`);
    await wait(1);
    sees('That station is no longer listed.');
    expect(listedStations()).toEqual(['Siam', 'Asok', 'Ekkamai']);
  },
);

test('behind another app it hears nothing, and it catches up on its return', async () => {
  await launch();
  await wait(1);
  await setAppState('background');
  await edit('siam', { chargedAvailable: 0 });
  expect(cardNames()).toEqual(['Siam']);
  await setAppState('active');
  expect(cardNames()).toEqual(['Asok']);
});

test('a refresh does not reconnect a connection that works', async () => {
  await launch('stations');
  await tap('List');
  await tap('Refresh stations');
  expect([listedStations().length, server.networkCalls]).toEqual([3, []]);
});

describe('on a phone whose clock is wrong', () => {
  function setPhoneAhead(ms) {
    jest.setSystemTime(NOW + ms);
    server.clockAheadMs = -ms;
  }

  test('two days fast, a paid booking still stands, also after a restart offline', async () => {
    setPhoneAhead(48 * HOUR);
    addBooking();
    await launch();
    sees('Awaiting pickup');
    await restartOffline();
    sees('Awaiting pickup');
  });

  test('a day slow, an old count is still called old', async () => {
    setPhoneAhead(-24 * HOUR);
    write('stations/siam', { updatedAt: NOW - HOUR / 2 });
    await launch('stations/siam');
    sees(/Updated 30\smin ago · may be out of date/);
  });
});
