import { useState, type ReactNode } from 'react';
import { useObservable } from '../hooks/useObservable';
import { useBattery, useProfile } from '../hooks/useRecords';
import { riderId } from '../services/sessionService';

/** Holds the first screen back until what it opens with has been read from the device, so that it is drawn once. */
export function StartGate({ areFontsReady, children }: { areFontsReady: boolean; children: ReactNode }): ReactNode {
  const uid = useObservable(riderId);
  // The battery is read after its rental.
  const isReading = [useProfile(), useBattery()].some(({ isLoading }) => isLoading);
  const [hasStarted, setStarted] = useState(false);
  if (!hasStarted && areFontsReady && uid !== undefined && !isReading) setStarted(true);
  return hasStarted && children;
}
