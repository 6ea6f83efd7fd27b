import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { events, phone, resetEvents } from '../doubles/world';
import { loadApp } from './modules';
import { mount } from './mount';

// React draws when an act ends, and what it draws may ask for more: a start takes the most rounds.
const ROUNDS = 8;
const ROUND_MS = 10;
const laidOut = new WeakSet();
let needsLayout = false;

export const isAndroid = Platform.OS === 'android';

function layOut() {
  if (!needsLayout) return;
  needsLayout = false;
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...phone.window } }, persist: () => undefined };
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!laidOut.has(view)) view.props.onLayout(event);
    laidOut.add(view);
  }
}

/** Makes a change outside the app, and lets the app catch up. */
export async function happen(change = () => undefined) {
  await act(async () => void change());
  for (let round = 0; round < ROUNDS; round++) {
    await act(async () => {
      layOut();
      await jest.advanceTimersByTimeAsync(ROUND_MS);
    });
  }
}

export async function wait(seconds) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await happen();
}

export async function quit() {
  await cleanupAsync();
  jest.clearAllTimers();
  resetEvents();
}

/** Starts the app cold, from its icon or from a link. */
export async function launch(path) {
  phone.openedBy = path ? `paitor://${path}` : null;
  const App = loadApp();
  mount(<App />, () => (needsLayout = true));
  await happen();
}

export const tap = (name, role = 'button') => press(screen.getByRole(role, { name }));
export const press = (element) => happen(() => fireEvent.press(element));
export const type = (label, text) => happen(() => fireEvent.changeText(screen.getByLabelText(label), text));

export function setAppState(state) {
  phone.appState = state;
  return happen(() => events.appState.emit(state));
}

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  return happen(() => {
    events.network.emit({ isConnected });
    events.firestore.emit();
  });
}

export const listedStations = () => screen.queryAllByTestId('station-name').map(({ children }) => children.join(''));
