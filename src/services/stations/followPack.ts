import type { PackName } from '../../../domain/packs/head';
import { missingParts, type PackLoader } from './PackLoader';
import { listenToHead } from './packSource';

const RETRY_MS = 10_000;

/** Keeps a pack in step with the server until the result is called. `onWhole` follows each head that is all here. */
export function followPack<Row>(name: PackName, loader: PackLoader<Row>, onWhole?: () => void): () => void {
  let isFollowing = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function retryIfIncomplete(): void {
    clearTimeout(retry);
    if (!isFollowing) return;
    if (missingParts(loader.state.get()).length === 0) onWhole?.();
    else retry = setTimeout(() => void loader.fetchMissing().then(retryIfIncomplete), RETRY_MS);
  }

  const stopListening = listenToHead(name, (head) => head !== null && loader.accept(head).then(retryIfIncomplete));
  return () => {
    isFollowing = false;
    clearTimeout(retry);
    stopListening();
  };
}
