import { useEffect, useRef, useState } from 'react';
import { hideToast, showFailure } from '../services/toastService';

interface Action {
  busy: boolean;
  run(work: () => Promise<unknown>): Promise<void>;
}

/** Runs one piece of work at a time, so that a double tap starts one, and reports a failure even after Back. */
export function useAction(onFailure: (error: unknown) => void = showFailure): Action {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  return {
    busy,
    async run(work) {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusy(true);
      hideToast();
      await work().catch(onFailure);
      isRunning.current = false;
      setBusy(false);
    },
  };
}

export function useIsMounted(): () => boolean {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return () => isMounted.current;
}
