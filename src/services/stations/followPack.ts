import type { PackName } from '../../../domain/packs/head';
import { missingParts, type PackLoader } from './PackLoader';
import { listenToHead } from './packSource';

const FIRST_RETRY_MS = 5000;
const LAST_RETRY_MS = 300_000;

/** Keeps a pack in step with the server until the result is called. `onWhole` follows each head that is all here. */
export function followPack<Row>(name: PackName, loader: PackLoader<Row>, onWhole?: () => void): () => void {
  let isFollowing = true;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function retryIfIncomplete(): void {
    clearTimeout(retry);
    if (!isFollowing) return;
    if (missingParts(loader.state.get()).length === 0) {
      retryMs = FIRST_RETRY_MS;
      onWhole?.();
      return;
    }
    retry = setTimeout(() => void loader.fetchMissing().then(retryIfIncomplete), retryMs);
    retryMs = Math.min(2 * retryMs, LAST_RETRY_MS);
  }

  const stopListening = listenToHead(name, (head) => head !== null && loader.accept(head).then(retryIfIncomplete));
  return () => {
    isFollowing = false;
    clearTimeout(retry);
    stopListening();
  };
}
