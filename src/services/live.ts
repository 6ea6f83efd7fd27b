import { doc, type Query } from 'firebase/firestore';
import { readRecord, readRecords } from '../../domain/records';
import type { Snapshot } from '../../domain/records/documents';
import { db } from '../firebase/app';
import { loadCopy, saveCopy } from '../storage/savedCopy';
import type { Live } from '../types/live';
import { schemaDigest } from './appInfoService';
import { listenToDocument, listenToQuery } from './listen';
import { observable, type Observable } from './observable';
import { riderCopy, riderId } from './sessionService';

// Bridges the moment between one screen leaving and the next one asking for the same thing.
const LINGER_MS = 1000;
// Room for the largest value, a list of some 800 pickup points.
const LIMIT_BYTES = 400_000;

export type LiveSource<Value> = Observable<Live<Value>>;
export interface WritableSource<Value> extends LiveSource<Value> {
  /** Takes what the server has said some other way. A source that nobody reads ignores it. */
  put(value: Value): void;
}
type Feed<Value> = (onValue: (value: Value) => void, onUnavailable: () => void) => () => void;

export function documentFeed<Stored>(path: string): Feed<Stored | null> {
  return (onValue, onUnavailable) =>
    listenToDocument(doc(db, path), { onServer: (snapshot) => onValue(readRecord(snapshot)), onUnavailable });
}

// As a default value, `readRecords` would load every schema before the first screen.
export function queryFeed<Stored>(query: Query, read?: (snapshots: Snapshot[]) => Stored[]): Feed<Stored[]> {
  return (onValue, onUnavailable) =>
    listenToQuery(query, { onServer: ({ docs }) => onValue(read ? read(docs) : readRecords(docs)), onUnavailable });
}

export function unavailableFeed(_: unknown, onUnavailable: () => void): () => void {
  onUnavailable();
  return () => undefined;
}

export function mapFeed<From, To>(feed: Feed<From>, convert: (value: From) => To): Feed<To> {
  return (onValue, onUnavailable) => feed((value) => onValue(convert(value)), onUnavailable);
}

interface Options<Value> {
  feed: Feed<Value>;
  /** Opens a copy that a release with other schemas saved. Without it nothing is saved. */
  restore?(saved: NoInfer<Value>): NoInfer<Value> | undefined;
  /** Takes out what must not be saved. */
  redact?(value: Value): Value;
  /** For subjects that take turns in one saved copy. */
  saveAs?: string;
}

export function saveValue(copy: string, value: unknown): void {
  void saveCopy(copy, [value], { notes: schemaDigest, limitBytes: LIMIT_BYTES });
}

async function loadValue<Value>(copy: string, restore: Options<Value>['restore']): Promise<Value | undefined> {
  const saved = restore && (await loadCopy<Value, string | null>(copy));
  const value = saved?.items[0];
  // Building the schemas would take a tenth of the app's start.
  if (value === undefined || saved?.notes === schemaDigest) return value;
  return restore?.(value);
}

const sources = new Map<string, unknown>();

function createSource<Value>(uid: string, name: string, options: Options<Value>): WritableSource<Value> {
  const { feed, restore, redact, saveAs } = options;
  const copy = saveAs ? riderCopy(uid, saveAs) : name;
  const state = observable<Live<Value>>({ value: undefined, failed: false, isLoading: true });
  let readers = 0;
  let started: Promise<() => void> | undefined;

  function receive(value: Value): void {
    state.set({ value, failed: false, isLoading: false });
    if (restore && riderId.get() === uid) saveValue(copy, redact ? redact(value) : value);
  }

  async function start(): Promise<() => void> {
    state.set({ value: await loadValue<Value>(copy, restore), failed: false, isLoading: false });
    return feed(receive, () => state.set({ ...state.get(), failed: true }));
  }

  function stopIfUnread(): void {
    if (readers > 0) return;
    void started?.then((stop) => stop());
    started = undefined;
    sources.delete(name);
  }

  return {
    get: state.get,
    put: (value) => void started?.then(() => receive(value)),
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
export function liveSource<Value>(uid: string, subject: string, options: Options<Value>): WritableSource<Value> {
  const name = riderCopy(uid, subject);
  if (!sources.has(name)) sources.set(name, createSource(uid, name, options));
  return sources.get(name) as WritableSource<Value>;
}
