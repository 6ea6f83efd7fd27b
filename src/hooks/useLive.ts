import { useMemo } from 'react';
import type { LiveSource } from '../services/live';
import { observable } from '../services/observable';
import { riderId } from '../services/sessionService';
import type { Live } from '../types/live';
import { useObservable } from './useObservable';

const NOTHING = observable<Live<never>>({ value: undefined, failed: false, isLoading: false });

/** Reads a source of the signed-in rider's. `open` must keep its identity from one render to the next. */
export function useLive<Value>(open: (uid: string) => LiveSource<Value> | null): Live<Value> {
  const uid = useObservable(riderId);
  return useObservable<Live<Value>>(useMemo(() => (uid && open(uid)) || NOTHING, [uid, open]));
}
