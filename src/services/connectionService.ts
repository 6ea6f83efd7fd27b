import { addEventListener, configure } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { Refusal } from '../../domain/reasons';
import { db } from '../firebase/app';
import { observable, type Observable } from './observable';

const connected = observable(true);
const reachable = observable(true);
const cutOffListeners = new Set<unknown>();

/** False with no network, and also with a network on which the server does not answer. */
export const online: Observable<boolean> = reachable;

const judge = (): void => reachable.set(connected.get() && cutOffListeners.size === 0);

// The live listeners already show whether the server can be reached.
configure({ reachabilityShouldRun: () => false });
addEventListener(({ isConnected }) => {
  const cameBack = isConnected === true && !connected.get();
  if (cameBack) void reconnect();
  connected.set(isConnected !== false);
  judge();
});

/** Left alone, Firestore reconnects up to a minute late. */
export async function reconnect(): Promise<void> {
  // Each listener would be billed again as a new query.
  if (reachable.get()) return;
  await disableNetwork(db);
  await enableNetwork(db);
}

export function reportCutOff(listener: unknown, isCutOff: boolean): void {
  if (isCutOff) cutOffListeners.add(listener);
  else cutOffListeners.delete(listener);
  judge();
}

export function requireConnection(): void {
  if (!connected.get()) throw new Refusal('no_connection');
}

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

export const isOnScreen: Observable<boolean> = {
  get: () => AppState.currentState !== 'background',
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  },
};

/** Calls back whenever the app may have missed something: on its return to the screen, or to the network. */
export function onResume(listener: () => void): () => void {
  const stops = [onForeground(listener), online.subscribe(() => online.get() && listener())];
  return () => stops.forEach((stop) => stop());
}
