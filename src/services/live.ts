import { doc, type Query } from 'firebase/firestore';
import { readRecord, readRecords } from '../../domain/records';
import { db } from '../firebase/app';
import { loadCopy, saveCopy } from '../storage/savedCopy';
import type { Live } from '../types/live';
import { listenToDocument, listenToQuery } from './listen';
import { observable, type Observable } from './observable';
import { riderCopy, riderId } from './sessionService';

// Bridges the moment between one screen leaving and the next one asking for the same thing.
const LINGER_MS = 1000;

export type LiveSource<Value> = Observable<Live<Value>>;
export type Feed<Value> = (onValue: (value: Value) => void, onUnavailable: () => void) => () => void;

export function documentFeed<Stored>(path: string): Feed<Stored | null> {
  return (onValue, onUnavailable) =>
    listenToDocument(doc(db, path), { onServer: (snapshot) => onValue(readRecord(snapshot)), onUnavailable });
}

export function queryFeed<Stored>(query: Query): Feed<Stored[]> {
  return (onValue, onUnavailable) =>
    listenToQuery(query, { onServer: ({ docs }) => onValue(readRecords(docs)), onUnavailable });
}

export function unavailableFeed(_: unknown, onUnavailable: () => void): () => void {
  onUnavailable();
  return () => undefined;
}

export function mapFeed<From, To>(feed: Feed<From>, convert: (value: From) => To): Feed<To> {
  return (onValue, onUnavailable) => feed((value) => onValue(convert(value)), onUnavailable);
}

interface Options<Value> {
  /** Gets the saved copy, if there is one. */
  feed(saved: Value | undefined): Feed<Value>;
  /** Gives the part to keep on the device. Without it nothing is kept. */
  keep?(value: Value): Value;
  /** For subjects that take turns in one saved copy. */
  keepAs?: string;
}

export const whole = <Value>(value: Value): Value => value;

const sources = new Map<string, unknown>();

function createSource<Value>(uid: string, name: string, { feed, keep, keepAs }: Options<Value>): LiveSource<Value> {
  const copy = keepAs ? riderCopy(uid, keepAs) : name;
  const state = observable<Live<Value>>({ value: undefined, failed: false, isLoading: true });
  let readers = 0;
  let started: Promise<() => void> | undefined;

  function receive(value: Value): void {
    state.set({ value, failed: false, isLoading: false });
    if (keep && riderId.get() === uid) void saveCopy(copy, [keep(value)]);
  }

  async function start(): Promise<() => void> {
    const value = keep && (await loadCopy<Value>(copy))?.items[0];
    state.set({ value, failed: false, isLoading: false });
    return feed(value)(receive, () => state.set({ ...state.get(), failed: true }));
  }

  function stopIfUnread(): void {
    if (readers > 0) return;
    void started?.then((stop) => stop());
    started = undefined;
    sources.delete(name);
  }

  return {
    get: state.get,
    subscribe(onChange) {
      const unsubscribe = state.subscribe(onChange);
      readers++;
      started ??= start();
      return () => {
        unsubscribe();
        readers--;
        if (riderId.get() === uid) setTimeout(stopIfUnread, LINGER_MS);
        else stopIfUnread();
      };
    },
  };
}

/** One listener for a subject, however many screens read it: the saved copy first, then what the server says. */
export function liveSource<Value>(uid: string, subject: string, options: Options<Value>): LiveSource<Value> {
  const name = riderCopy(uid, subject);
  if (!sources.has(name)) sources.set(name, createSource(uid, name, options));
  return sources.get(name) as LiveSource<Value>;
}
