import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { reportCutOff } from './connectionService';

const WITH_METADATA = { includeMetadataChanges: true };
// A healthy listener may also answer from the cache for a moment.
const GRACE_MS = 1500;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

interface Handlers<Snapshot> {
  onServer(snapshot: Snapshot): void;
  onUnavailable?(): void;
}

type Open<Snapshot> = (next: (snapshot: Snapshot) => void, fail: (error: FirestoreError) => void) => () => void;

/** Passes on only what the server said. Offline, Firestore reports empty results that must not be believed. */
function listen<Snapshot extends QuerySnapshot | DocumentSnapshot>(
  open: Open<Snapshot>,
  handlers: Handlers<Snapshot>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let close = open(receive, reopenLater);

  function receive(snapshot: Snapshot): void {
    clearTimeout(timer);
    if (snapshot.metadata.fromCache) {
      timer = setTimeout(giveNotice, GRACE_MS);
      return;
    }
    retryMs = FIRST_RETRY_MS;
    reportCutOff(open, false);
    if (!snapshot.metadata.hasPendingWrites) handlers.onServer(snapshot);
  }

  function giveNotice(): void {
    reportCutOff(open, true);
    handlers.onUnavailable?.();
  }

  function reopenLater(error: FirestoreError): void {
    clearTimeout(timer);
    timer = setTimeout(() => (close = open(receive, reopenLater)), retryMs);
    retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    if (error.code === 'permission-denied') handlers.onUnavailable?.();
    else giveNotice();
  }

  return () => {
    clearTimeout(timer);
    close();
    reportCutOff(open, false);
  };
}

export function listenToQuery(query: Query, handlers: Handlers<QuerySnapshot>): () => void {
  return listen((next, fail) => onSnapshot(query, WITH_METADATA, next, fail), handlers);
}

export function listenToDocument(reference: DocumentReference, handlers: Handlers<DocumentSnapshot>): () => void {
  return listen((next, fail) => onSnapshot(reference, WITH_METADATA, next, fail), handlers);
}
