import { screen } from '@testing-library/react-native';
import { RECORD_SCHEMAS } from '../../../domain/records';
import { phone, server } from '../doubles/world';
import { happen, launch, quit, tap, type, wait } from './app';
import { NEAR_SIAM } from './records';

export const sees = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const seesNo = (text) => expect(screen.queryAllByText(text).length).toBe(0);

export function standAt(position) {
  phone.location.permission.granted = true;
  phone.location.fix = position;
}

/** For a button that takes no tap just after it appears. */
export async function readAndTap(name) {
  await wait(1);
  await tap(name);
}

export async function openCheckout() {
  standAt(NEAR_SIAM);
  await launch('models/city');
  await tap('Continue');
}

export async function book() {
  await openCheckout();
  await readAndTap(/^Pay /);
}

export async function confirmDeletion() {
  await tap(/^Delete account/);
  await readAndTap('Yes, delete it');
}

export async function restartOffline(path) {
  await quit();
  phone.isConnected = false;
  await launch(path);
  await wait(2);
}

/** Shows a code to the camera, this far from the middle. Several frames arrive before the app can draw again. */
export function holdUp(data, { across = 0, down = 0 } = {}) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  const origin = { x: phone.window.width / 2 - 40 + across, y: phone.window.height / 2 - 40 + down };
  const bounds = { origin, size: { width: 80, height: 80 } };
  return happen(() => [1, 2, 3].forEach(() => onBarcodeScanned({ type: 'qr', data, bounds })));
}

export async function typeCode(label, code) {
  if (screen.queryByText('Type the code')) await tap('Type the code');
  await type(label, code);
  await readAndTap('Confirm');
}

/** Sets what each callable answers: an answer, or a function of the input. */
export function serve(answers) {
  server.callable.mockImplementation(async (name, input) =>
    typeof answers[name] === 'function' ? answers[name](input) : answers[name],
  );
}

export const sent = (name) =>
  server.callable.mock.calls.filter(([called]) => called === name).map(([, input]) => input);

export function recordAt(path) {
  const [collection, id] = path.split('/');
  return { record: RECORD_SCHEMAS[collection].parse({ ...server.documents.get(path), id }) };
}

// As the Functions SDK reports them.
const failWith = (message) => () => Promise.reject(Object.assign(new Error(message), { code: 'functions/internal' }));
export const lost = failWith('internal [0]');
export const crashed = failWith('INTERNAL [500]');
export const stalled = () => new Promise(() => undefined);
