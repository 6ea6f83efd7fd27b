import { fireEvent, screen } from '@testing-library/react-native';
import { write } from './doubles/firestore';
import { events, phone, server } from './doubles/world';
import { happen, listedStations, tap, type, wait } from './support/app';
import { cardNames, mapSays, openMap, panTo } from './support/map';
import { addStation, NEAR_EKKAMAI, NEAR_SIAM } from './support/records';
import { restartOffline, sees, seesNo, standAt } from './support/rider';

const FIELD = 'Station, place or address';
const CHIANG_MAI = { lat: 18.79, lng: 98.98 };
const fieldSays = (event) => happen(() => fireEvent(screen.getByLabelText(FIELD), event));
const cameraLat = () => phone.map.camera.center.latitude;

async function search(text) {
  await wait(1);
  await fieldSays('focus');
  await type(FIELD, text);
}

async function submit(text) {
  await search(text);
  await fieldSays('submitEditing');
}

describe('standing at Siam', () => {
  beforeEach(async () => {
    standAt(NEAR_SIAM);
    addStation('north', { name: 'Quokka North', ...CHIANG_MAI });
    await openMap();
  });

  test('a landmark is offered with its kind and district, and lists the stations from there until cleared', async () => {
    await search('ทองหล่อ');
    sees('Rail station · Watthana, Bangkok');
    await tap('Near BTS Thong Lo');
    expect(cardNames()[0]).toBe('Ekkamai');
    expect(screen.getByLabelText('The place that you chose')).toBeOnTheScreen();
    await tap('List');
    expect(screen.getAllByTestId('station-row')[0]).toHaveTextContent(/Ekkamai.*m from there · ~24\smin from you/);
    await tap(/, clear$/);
    expect(listedStations()[0]).toBe('Siam');
  });

  test.each(['13.72, 100.583', 'geo:13.72,100.583', 'https://www.google.com/maps/@13.72,100.583,17z'])(
    'pasting %s sets the place',
    async (pasted) => {
      await submit(pasted);
      expect(cardNames()[0]).toBe('Ekkamai');
    },
  );

  test('a short link says what to paste instead', async () => {
    await submit('https://maps.app.goo.gl/Xy12');
    sees(/paste the coordinates, the full link or the address/);
  });

  test('an area with no station shows the nearest, and says so', async () => {
    await submit('lampang');
    sees('No station at Lampang. These are the nearest.');
    expect(cardNames()[0]).toBe('Quokka North');
  });

  test('a long press sets the place', async () => {
    await mapSays('longPress', { nativeEvent: { coordinate: { latitude: 13.737, longitude: 100.561 } } });
    sees('Near the flag');
    expect(cardNames()[0]).toBe('Asok');
  });

  test('a slow fix for My location does not undo a place chosen meanwhile', async () => {
    phone.location.fix = new Promise(() => undefined);
    await tap('My location');
    await submit('lampang');
    await wait(10);
    sees('Near Lampang');
  });

  test('the list starts from where the map was dragged to, and from the rider while they are in view', async () => {
    await mapSays('regionChangeStart', {}, { isGesture: true });
    await panTo(NEAR_SIAM, 14);
    await tap('List');
    seesNo('Near the flag');
    await tap('Map');
    await panTo(NEAR_EKKAMAI, 15);
    await tap('List');
    expect(listedStations().slice(0, 3)).toEqual(['Ekkamai', 'Asok', 'Siam']);
  });

  test('far matches come under their own heading with no ride time, and the back arrow shows them', async () => {
    await search('quokka');
    sees('Farther away');
    expect(screen.getByTestId('station-row')).not.toHaveTextContent(/~/);
    await tap('Back');
    expect(cameraLat()).toBeCloseTo(CHIANG_MAI.lat, 2);
    await tap('Clear search');
    expect(cameraLat()).toBeCloseTo(NEAR_SIAM.lat, 2);
  });
});

test('an operator’s landmark is found offline, with location denied', async () => {
  phone.location.permission.riderAllows = false;
  write('landmarks/one', { kind: 'pier', name: 'ท่าวอมแบต', nameEn: 'Wombat Pier', ...NEAR_EKKAMAI });
  await openMap();
  await wait(2);
  await restartOffline('stations');
  await submit('wombat pier');
  sees('Near Wombat Pier');
  expect(cardNames()[0]).toBe('Ekkamai');
});

test('search does not say that nothing matches while the landmarks are on their way', async () => {
  write('landmarks/one', { kind: 'pier', name: 'Wombat Pier', ...NEAR_EKKAMAI });
  await openMap();
  server.areReadsStalled = true;
  await wait(2);
  await search('wombat');
  sees('Not every place has loaded yet');

  server.areReadsStalled = false;
  await happen(() => events.firestore.emit());
  sees('Near Wombat Pier');
  await search('echidna');
  sees('No station or place matches');
});
