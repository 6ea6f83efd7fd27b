import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { toPixel, toPoint } from '../../src/components/map/projection';
import { write } from './doubles/firestore';
import { phone } from './doubles/world';
import { happen, isAndroid, launch, listedStations, press, setAppState, tap, type, wait } from './support/app';
import { takeComplaints } from './support/complaints';
import { googleMap, mapSays, mountedMarkers, openMap, panTo, pinOf, visibleMarkers } from './support/map';
import { addStation, NEAR_SIAM } from './support/records';
import { readAndTap } from './support/rider';

const mockIndexed = jest.fn();
jest.mock('../../domain/search/station-index', () => {
  const actual = jest.requireActual('../../domain/search/station-index');
  return { ...actual, createStationIndex: mockIndexed.mockImplementation(actual.createStationIndex) };
});

const NO_MAP = 'The map isn’t available, so here is the list.';
const imageOf = ({ props }) => props[isAndroid ? 'image' : 'icon'].testUri;
const sheet = () => screen.queryByRole('button', { name: /, show more$/ });

describe('the Google map', () => {
  test('draws each station as a bundled image that is not tracked as a view', async () => {
    await openMap();
    expect(googleMap()).toHaveProp('provider', 'google');
    expect(visibleMarkers()).toHaveLength(3);
    for (const marker of visibleMarkers()) {
      expect(imageOf(marker)).toMatch('stocked_5.png');
      expect(marker).toHaveProp('tracksViewChanges', false);
      expect(marker).toBeEmptyElement();
    }
  });

  test('gets its padding and camera only once it is ready', async () => {
    await launch('stations/asok');
    expect(phone.map.moves).toEqual([]);
    expect(googleMap().props.mapPadding).toBeUndefined();
    await mapSays('mapReady');
    expect(phone.map.moves).toMatchObject([
      { center: { latitude: expect.closeTo(13.737, 3), longitude: expect.closeTo(100.5603, 4) } },
    ]);
    expect(googleMap().props.mapPadding.bottom).toBeGreaterThan(0);
  });

  test('selects a station on a tap on its pin, and lets go on a tap beside it', async () => {
    await openMap();
    await press(pinOf('Siam'));
    await press(pinOf('Asok'));
    await mapSays('press', { nativeEvent: { action: 'marker-press' } });
    expect(sheet()).toHaveTextContent('Asok');
    expect(imageOf(pinOf('Asok'))).toMatch('stocked_5_selected.png');
    expect(pinOf('Asok').props.zIndex).toBeGreaterThan(pinOf('Siam').props.zIndex);
    await mapSays('press', { nativeEvent: { action: 'press' } });
    expect(sheet()).toBeNull();
  });

  test('leaves no station out of its 150 markers, even on a huge screen', async () => {
    phone.window = { width: 1200, height: 1200 };
    phone.location.lastKnown = NEAR_SIAM;
    const { x, y } = toPixel(NEAR_SIAM, 16);
    for (let index = 0; index < 169; index++)
      addStation(
        `grid${index}`,
        toPoint({ x: x + ((index % 13) - 6) * 60, y: y + (Math.floor(index / 13) - 6) * 60 }, 16),
      );
    await launch('stations/ekkamai');
    await mapSays('mapReady');
    await panTo(NEAR_SIAM, 16);
    expect(mountedMarkers()).toHaveLength(150);
    const stationsIn = ({ props }) => Number(/Group of (\d+)/.exec(props.accessibilityLabel)?.[1] ?? 1);
    expect(visibleMarkers().reduce((sum, marker) => sum + stationsIn(marker), 0)).toBe(
      169 + ['siam', 'ekkamai', 'rider'].length,
    );
    expect(pinOf('Ekkamai')).toBeOnTheScreen();
    expect(screen.getByLabelText('You are here')).toBeOnTheScreen();
  });
});

describe('around the library’s faults', () => {
  test('pins come and go without a native marker being added, removed or restacked', async () => {
    await openMap();
    const before = mountedMarkers();
    const places = () => mountedMarkers().map((marker) => [before.indexOf(marker), marker.props.zIndex]);
    const placesBefore = places();
    await panTo(NEAR_SIAM, 8);
    expect(visibleMarkers().map(({ props }) => props.accessibilityLabel)).toEqual(['Group of 3 stations']);
    await panTo(NEAR_SIAM, 16);
    await press(pinOf('Siam'));
    expect(visibleMarkers()).toHaveLength(1);
    expect(places()).toEqual(placesBefore);
  });

  test('a spare marker still has an image, since iOS would load one from no address', async () => {
    await openMap();
    expect(mountedMarkers().filter((marker) => !imageOf(marker))).toEqual([]);
  });

  test('the view that hides the map under search and the list is never flattened, and the map stays', async () => {
    await openMap();
    const hidden = { includeHiddenElements: true };
    const [firstMarker] = mountedMarkers();
    await tap('List');
    expect(screen.getByTestId('map', hidden).props).toMatchObject({ 'aria-hidden': true, collapsable: false });
    await tap('Map');
    expect(mountedMarkers()[0] === firstMarker).toBe(true);
    expect(visibleMarkers()).toHaveLength(3);
  });

  test(`a tab that is left ${isAndroid ? 'stays in' : 'may leave'} the window`, async () => {
    await openMap();
    expect(screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen').length === 0).toBe(isAndroid);
  });

  test('a map that is made anew gets the pending camera again, unless the rider has moved on', async () => {
    await launch('stations/asok');
    await mapSays('mapReady');
    await mapSays('mapReady');
    expect(phone.map.moves).toEqual([phone.map.camera, phone.map.camera]);
    await mapSays('regionChangeStart', {}, { isGesture: true });
    await mapSays('mapReady');
    expect(phone.map.moves).toHaveLength(2);
  });

  test('the rider’s dot is on top of everything', async () => {
    phone.location.fix = NEAR_SIAM;
    await openMap();
    const { zIndex } = screen.getByLabelText('You are here').props;
    expect(mountedMarkers().filter(({ props }) => props.zIndex >= zIndex)).toHaveLength(1);
  });
});

describe('without a working map', () => {
  test('a build with no key never mounts one, says so, and opens stations from the list', async () => {
    Object.assign(phone.map, { hasKey: false, fault: new Error('API key not found') });
    await launch('stations');
    expect(screen.getByText(NO_MAP)).toBeOnTheScreen();
    await tap(/Asok/);
    expect(sheet()).toHaveTextContent('Asok');
    expect(takeComplaints()).toEqual([]);
  });

  test('a map that throws gives way to the list', async () => {
    phone.map.fault = new Error('No map view');
    await launch('stations');
    expect(takeComplaints()).toEqual([expect.stringContaining('No map view')]);
    expect(screen.getByText(NO_MAP)).toBeOnTheScreen();
    expect(listedStations()).toEqual(['Asok', 'Ekkamai', 'Siam']);
  });

  test('a map that never loads offers the list after ten seconds', async () => {
    await openMap();
    await wait(9);
    expect(screen.queryByText(/slow to load/)).toBeNull();
    await wait(1);
    await tap(/slow to load.*Show list/);
    expect(listedStations()).toHaveLength(3);
  });

  test('the offer goes when the map loads late', async () => {
    await openMap();
    await wait(10);
    expect(screen.getByText(/slow to load/)).toBeOnTheScreen();
    await mapSays('mapLoaded');
    expect(screen.queryByText(/slow to load/)).toBeNull();
  });
});

describe('a change of stock', () => {
  const changeStock = () => happen(() => write('stations/asok', { chargedAvailable: 2 }));

  test('redraws one pin and leaves the camera alone', async () => {
    await openMap();
    Object.assign(phone.map, { drawn: [], moves: [] });
    await changeStock();
    expect(phone.map).toMatchObject({ drawn: ['Asok, 2 charged batteries'], moves: [] });
    expect(imageOf(pinOf('Asok'))).toMatch('low_2.png');
  });

  test('redraws one row and does not rebuild the search index', async () => {
    const rowProps = () => screen.getAllByTestId('station-row').map(({ props }) => props);
    await launch('stations');
    await tap('List');
    await wait(1);
    const before = rowProps();
    mockIndexed.mockClear();
    await changeStock();
    await wait(1);
    expect(rowProps().map((props, index) => props !== before[index])).toEqual([true, false, false]);
    expect(screen.getByRole('img', { name: '2 charged batteries' })).toBeOnTheScreen();
    await type('Station, place or address', 'asok');
    expect(listedStations()).toHaveLength(1);
    expect(mockIndexed).not.toHaveBeenCalled();
    await happen(() => write('stations/asok', { nameEn: 'Asok Junction' }));
    expect(listedStations()).toHaveLength(1);
    expect(mockIndexed).toHaveBeenCalled();
  });
});

describe('directions', () => {
  const HTTPS = 'https://www.google.com/maps/dir/?api=1&destination=13.737,100.5603&travelmode=two-wheeler';
  beforeEach(() => launch('stations/asok'));

  test('ask for a two-wheeler route', async () => {
    await readAndTap('Directions');
    expect(phone.openURL.mock.calls).toEqual([[isAndroid ? 'google.navigation:q=13.737,100.5603&mode=l' : HTTPS]]);
  });

  test('fall back to https, and say so when nothing opens that either', async () => {
    phone.openURL.mockRejectedValue(new Error('No app for this link'));
    await readAndTap('Directions');
    expect(phone.openURL).toHaveBeenLastCalledWith(HTTPS);
    expect(screen.getByText(/Couldn’t open a map app/)).toBeOnTheScreen();
  });
});

if (isAndroid) {
  describe('on Android', () => {
    test('Back closes the sheet before it leaves the tab', async () => {
      const goBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await launch('stations/asok');
      await goBack();
      expect(sheet()).toBeNull();
      expect(screen.getByRole('tab', { name: 'Stations' })).toBeSelected();
      await goBack();
      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });

    test('markers wait while a system question pauses the app', async () => {
      await launch('stations');
      await setAppState('background');
      await mapSays('mapReady');
      expect(mountedMarkers()).toHaveLength(0);
      await setAppState('active');
      expect(visibleMarkers()).toHaveLength(3);
    });
  });
}
