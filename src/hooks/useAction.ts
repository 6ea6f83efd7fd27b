import { useRef, useState } from 'react';
import { reasonOf } from '../../domain/reasons';
import { hideToast, showRefusal } from '../services/toastService';

interface Action {
  busy: boolean;
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Runs one request at a time, so that a double tap sends one, and shows why it failed. */
export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  return {
    busy,
    async run(work) {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      hideToast();
      await work().catch((error: unknown) => showRefusal(reasonOf(error)));
      running.current = false;
      setBusy(false);
    },
  };
}
