import { fireEvent, screen } from '@testing-library/react-native';
import { away, SIAM } from '../support/places';
import { server } from './doubles/world';
import { happen, launch, listedStations, tap, type, wait } from './support/app';
import { addStation } from './support/records';
import { standAt } from './support/rider';

// Nearest first. Every second one is empty.
const NAMES = Array.from({ length: 40 }, (_, at) => `Cabinet ${at}`);
const STOCKED = NAMES.filter((_, at) => at % 2 === 1);
const SCREENFUL = 10;

function scrollTo(y) {
  const size = { width: 390, height: 700 };
  const nativeEvent = { contentOffset: { x: 0, y }, contentSize: { ...size, height: 9000 }, layoutMeasurement: size };
  return happen(() => fireEvent.scroll(screen.getByTestId('station-list'), { nativeEvent }));
}

beforeEach(async () => {
  for (const path of server.documents.keys()) if (path.startsWith('stations/')) server.documents.delete(path);
  NAMES.forEach((name, at) => addStation(name, { ...away(5 + at / 2), chargedAvailable: at % 2 }));
  standAt(SIAM);
  await launch('stations');
  await tap('List');
  await wait(1);
});

test('draws one screen of rows, and goes on from there when the rider scrolls', async () => {
  expect(listedStations()).toEqual(NAMES.slice(0, SCREENFUL));
  await scrollTo(40);
  const drawn = listedStations();
  expect(drawn.length).toBeGreaterThan(SCREENFUL);
  expect(drawn).toEqual(NAMES.slice(0, drawn.length));
  await tap('Has charged batteries', 'checkbox');
  expect(listedStations()).toEqual(STOCKED.slice(0, SCREENFUL));
});

test('the charged filter goes on and off without drawing a row', async () => {
  const drawnRows = () => screen.getAllByTestId('station-row', { hidden: true }).map(({ props }) => props);
  const before = new Set(drawnRows());
  await tap('Has charged batteries', 'checkbox');
  expect(listedStations()).toEqual(STOCKED.slice(0, SCREENFUL));
  await tap('Has charged batteries', 'checkbox');
  expect(listedStations()).toEqual(NAMES.slice(0, SCREENFUL));
  expect(drawnRows().filter((props) => !before.has(props))).toHaveLength(0);
});

test('a row that has taken another’s place opens its own station', async () => {
  await type('Station, place or address', 'cabinet 33');
  await tap(/^Cabinet 33/);
  expect(screen.getByRole('button', { name: 'Cabinet 33, show more' })).toBeOnTheScreen();
});
