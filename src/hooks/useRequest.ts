import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Refusal } from '../../domain/reasons';
import { onResume } from '../services/connectionService';
import { forgetRequest, UnknownOutcome } from '../services/requestService';
import { useAction, useIsMounted } from './useAction';

const CHECK_EVERY_MS = 10_000;

export interface RequestState {
  busy: boolean;
  /** Why the last try failed. It stays until the next one. */
  refusal: Refusal | null;
  /** The answer was lost, and so was the question of what became of the request. */
  isOutcomeUnknown: boolean;
  checkOutcome(): void;
  dismiss(): void;
}

export interface Request<Input = void> extends RequestState {
  send(input: Input): void;
}

interface Options<Result> {
  onDone?(result: Result): void;
  /** The result, once a listener has brought it. It ends the request, whether or not the answer comes too. */
  observed?: Result;
}

/** An action whose failure stays on the page. While its outcome is unknown it keeps asking, and never sends again. */
export function useRequest<Result, Input = void>(
  perform: (input: Input) => Promise<Result>,
  { onDone, observed }: Options<Result> = {},
): Request<Input> {
  const [failure, setFailure] = useState<Refusal | null>(null);
  const { busy, run } = useAction((error) => setFailure(error instanceof Refusal ? error : new Refusal('unexpected')));
  const isMounted = useIsMounted();
  const dismiss = (): void => setFailure(null);

  const isObserved = observed !== undefined;
  const refusal = isObserved ? null : failure;
  const hasFinished = useRef(false);
  function finish(result: Result): void {
    if (hasFinished.current || !isMounted()) return;
    hasFinished.current = true;
    onDone?.(result);
  }
  const finishAsObserved = useEffectEvent(() => {
    if (observed === undefined) return;
    void forgetRequest();
    finish(observed);
  });
  useEffect(() => finishAsObserved(), [isObserved]);

  function send(input: Input): void {
    void run(async () => {
      dismiss();
      hasFinished.current = false;
      finish(await perform(input));
    });
  }
  function checkOutcome(): void {
    if (refusal instanceof UnknownOutcome) void run(() => refusal.check().then(finish).then(dismiss));
  }

  const isOutcomeUnknown = refusal instanceof UnknownOutcome;
  const checkAgain = useEffectEvent(checkOutcome);
  useEffect(() => {
    if (!isOutcomeUnknown) return undefined;
    const timer = setInterval(() => checkAgain(), CHECK_EVERY_MS);
    const stop = onResume(() => checkAgain());
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [isOutcomeUnknown]);

  return { busy, refusal, isOutcomeUnknown, send, checkOutcome, dismiss };
}
