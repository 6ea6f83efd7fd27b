import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_REFUSALS } from './doubles/permission';
import { phone, server } from './doubles/world';
import { happen, isAndroid, launch, setAppState, tap, type } from './support/app';
import { addRide, addSwap } from './support/records';
import { holdUp, readAndTap, recordAt, sees, seesNo, sent, typeCode } from './support/rider';

const camera = () => screen.getByTestId('camera');
const openSwap = () => launch('swap-at/siam');
const SWAP_SENT = [['swapBattery', expect.objectContaining({ stationCode: 'ST-siam', batteryCode: 'BAT-2' })]];

beforeEach(() => {
  addRide();
  addSwap();
  server.callable.mockResolvedValue(recordAt('swaps/done'));
});

test('the station’s code, still in view, is not read as the battery’s', async () => {
  await openSwap();
  await holdUp('ST-siam');
  expect(screen.getByText(/Step 2 of 2/)).toBeOnTheScreen();
  await holdUp('ST-siam');
  await holdUp('BAT-2');
  expect(server.callable.mock.calls).toEqual(SWAP_SENT);
  expect(screen.getByText('Battery swapped')).toBeOnTheScreen();
});

test('a second tap on Confirm does not ask for the next code before it could be typed', async () => {
  await openSwap();
  await typeCode('Station code', 'ST-siam');
  await tap('Confirm');
  seesNo('Please fill this in.');
  await readAndTap('Confirm');
  sees('Please fill this in.');
});

test('a neighbour’s code outside the square, or one that the camera cannot place, does not count', async () => {
  await openSwap();
  await holdUp('ST-siam');
  for (const place of [{ across: 130 }, { down: -130 }, { across: -400 }]) await holdUp('BAT-9', place);
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };
  await happen(() => camera().props.onBarcodeScanned({ data: 'BAT-9', bounds }));
  sees(/with the code inside the square/);
  await holdUp('BAT-2', { across: 100, down: -100 });
  expect(server.callable.mock.calls).toEqual(SWAP_SENT);
});

test('a code behind a dialog does not count until the dialog is closed', async () => {
  await openSwap();
  await holdUp('ST-siam');
  await tap('Help');
  await holdUp('BAT-9');
  await tap('Close');
  await holdUp('BAT-2');
  expect(server.callable.mock.calls).toEqual(SWAP_SENT);
});

test.each(['swap-at', 'swap-at/asok'])('from %s, the cabinet’s code picks the station', async (link) => {
  await launch(link);
  await typeCode('Station code', 'st siam');
  expect(screen.getByRole('heading', { name: 'Siam' })).toBeOnTheScreen();
  await typeCode('Battery code', 'BAT-2');
  expect(sent('swapBattery')).toMatchObject([{ stationId: 'siam' }]);
});

test('a code that no known station has is refused, and left to the server when it is given again', async () => {
  server.callable.mockResolvedValue({ reason: 'wrong_station' });
  await openSwap();
  await holdUp('ST-new');
  sees(/That isn’t a station’s code/);
  await tap('Scan again');
  await holdUp('ST-new');
  await holdUp('BAT-2');
  expect(sent('swapBattery')).toMatchObject([{ stationId: undefined, stationCode: 'ST-new' }]);
  await tap('Scan the cabinet again');
  sees(/Step 1 of 2/);
});

test('a refused code that stays in view is sent once, until the rider scans again', async () => {
  server.callable.mockResolvedValue({ reason: 'station_empty' });
  await openSwap();
  await holdUp('ST-siam');
  await holdUp('BAT-2');
  await holdUp('BAT-2');
  expect(server.callable).toHaveBeenCalledTimes(1);
  await tap('Scan again');
  await holdUp('BAT-2');
  expect(server.callable).toHaveBeenCalledTimes(2);
});

test('the torch stays on from one step to the next, until it is turned off', async () => {
  await openSwap();
  await tap('Turn the torch on');
  await holdUp('ST-siam');
  expect(camera()).toHaveProp('enableTorch', true);
  await tap('Turn the torch off');
  expect(camera()).toHaveProp('enableTorch', false);
});

test('a rider who denies the camera swaps by typing both codes', async () => {
  phone.camera.permission.riderAllows = false;
  await openSwap();
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByText(/type the code that is printed/)).toBeOnTheScreen();
  await type('Station code', 'ST-siam');
  await readAndTap('Confirm');
  await type('Battery code', 'BAT-2');
  await readAndTap('Confirm');
  expect(server.callable.mock.calls).toEqual(SWAP_SENT);
  expect(phone.camera.permission.questions).toBe(1);
});

test('a camera denied for good leads to Settings, and starts on the way back', async () => {
  phone.camera.permission.refusals = MAX_REFUSALS;
  await openSwap();
  await tap(/Open settings/);
  expect(phone.openSettings).toHaveBeenCalledTimes(1);
  phone.camera.permission.granted = true;
  await setAppState('active');
  expect(camera()).toBeOnTheScreen();
});

test('a camera that fails to start can be tried again', async () => {
  await openSwap();
  await happen(() => fireEvent(camera(), 'mountError', { message: 'In use' }));
  await tap(/The camera isn’t available.*Try again/);
  expect(camera()).toBeOnTheScreen();
});

if (isAndroid) {
  test('after one refusal, the rider can have the question again', async () => {
    phone.camera.permission.riderAllows = false;
    await openSwap();
    phone.camera.permission.riderAllows = true;
    await tap(/Try again/);
    expect(camera()).toBeOnTheScreen();
  });
}
