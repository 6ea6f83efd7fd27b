import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Refusal } from '../../domain/reasons';
import { onResume } from '../services/connectionService';
import {
  CHECK_EVERY_MS,
  followOutcome,
  forgetRequest,
  isInconclusive,
  recover,
  UnknownOutcome,
} from '../services/requestService';
import { showFailure } from '../services/toastService';
import { useAction, useIsMounted } from './useAction';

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

/** For a failure whose page has gone. A request that did run, as a listener may have shown, ends without a word. */
function reportAsToast(error: unknown): void {
  if (error instanceof UnknownOutcome) followOutcome(error).catch(showFailure);
  else showFailure(error);
}

/** An action whose failure stays on the page. While its outcome is unknown it keeps asking, and never sends again. */
export function useRequest<Result, Input = void>(
  perform: (input: Input) => Promise<Result>,
  { onDone, observed }: Options<Result> = {},
): Request<Input> {
  const [failure, setFailure] = useState<Refusal | null>(null);
  const isMounted = useIsMounted();
  const hasFinished = useRef(false);
  const { busy, run } = useAction((error) => {
    if (isMounted()) setFailure(error instanceof Refusal ? error : new Refusal('unexpected'));
    else if (!hasFinished.current) reportAsToast(error);
  });
  const dismiss = (): void => setFailure(null);

  const isObserved = observed !== undefined;
  const refusal = isObserved ? null : failure;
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

  /** A try that could not be sent says nothing of the one before it. */
  function keepUnknown(error: unknown): never {
    const wasNotSent = isInconclusive(error) && !(error instanceof UnknownOutcome);
    throw wasNotSent && refusal instanceof UnknownOutcome ? refusal : error;
  }
  function send(input: Input): void {
    void run(async () => {
      dismiss();
      hasFinished.current = false;
      finish(await perform(input).catch(keepUnknown));
    });
  }
  function checkOutcome(): void {
    if (refusal instanceof UnknownOutcome) void run(() => recover<Result>(refusal).then(finish).then(dismiss));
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

  const handOver = useEffectEvent(() => {
    if (isOutcomeUnknown && !busy) reportAsToast(refusal);
  });
  useEffect(() => () => handOver(), []);

  return { busy, refusal, isOutcomeUnknown, send, checkOutcome, dismiss };
}
