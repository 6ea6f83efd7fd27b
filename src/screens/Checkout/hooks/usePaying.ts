import { useEffect, useEffectEvent, useState } from 'react';
import { leavesDoubt, reasonOf } from '../../../../domain/reasons';
import { useAction } from '../../../hooks/useAction';
import { onResume } from '../../../services/connectionService';

type Request = () => Promise<unknown>;

interface Paying {
  busy: boolean;
  pay(request: Request): void;
  /** Set while a request has had no answer. It sends the very same request, which the server runs at most once. */
  findOut?(): void;
}

export function usePaying(): Paying {
  const { busy, run } = useAction();
  const [unanswered, setUnanswered] = useState<{ request: Request }>();

  function pay(request: Request): void {
    void run(async () => {
      try {
        await request();
        setUnanswered(undefined);
      } catch (error) {
        if (reasonOf(error) === 'no_answer') setUnanswered({ request });
        else if (!leavesDoubt(reasonOf(error))) setUnanswered(undefined);
        throw error;
      }
    });
  }

  const findOut = unanswered && (() => pay(unanswered.request));
  const resume = useEffectEvent(() => findOut?.());
  useEffect(() => onResume(() => resume()), []);
  return { busy, pay, findOut };
}
