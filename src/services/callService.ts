import { httpsCallable } from 'firebase/functions';
import type { Answer, CallableName, Input, Outputs } from '../../domain/callables';
import { Refusal, type Reason } from '../../domain/reasons';
import { functions } from '../firebase/app';
import { online, reconnect, requireConnection } from './connectionService';
import { endSession, refreshToken } from './sessionService';
import { withTimeout } from './timeout';
import { showRefusal } from './toastService';

const ENDS_SESSION: Reason[] = ['account_closed', 'session_revoked'];

/** The SDK gives a lost connection and a crashed server the same code. Its message ends with the HTTP status. */
function reasonForFailure({ code, message }: { code?: string; message: string }): Reason {
  // A token that could not be refreshed sends the call without one, so this is no cause to sign out.
  if (code === 'functions/unauthenticated') return 'not_signed_in';
  return /\[[45]\d\d\]$/.test(message) ? 'unexpected' : 'no_answer';
}

/** Only services call this. It throws a Refusal. */
export async function call<Name extends CallableName>(
  name: Name,
  input: Input<Name>,
  timeoutMs?: number,
): Promise<Outputs[Name]> {
  requireConnection();
  const send = httpsCallable<Input<Name>, Answer<Name>>(functions, name);
  const { data } = await withTimeout(async (signal) => {
    // The SDK would wait for a token without limit, and then send a request that the rider has given up.
    await refreshToken();
    if (signal.aborted) throw new Refusal('no_answer');
    return send(input).catch((error: Error) => Promise.reject(new Refusal(reasonForFailure(error))));
  }, timeoutMs);
  // The server is back, so the screens need not wait for Firestore to notice.
  if (!online.get()) void reconnect();
  if ('record' in data) return data.record;
  if (ENDS_SESSION.includes(data.reason)) {
    endSession();
    showRefusal(data.reason);
  }
  throw new Refusal(data.reason, data.retryAfterMs);
}
