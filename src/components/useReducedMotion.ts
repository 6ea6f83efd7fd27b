import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Read once for the whole app, so that a card knows the answer on its first frame.
let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean): void {
  reduced = value;
  listeners.forEach((listener) => listener());
}

void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
