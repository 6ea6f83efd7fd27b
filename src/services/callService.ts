import { randomUUID } from 'expo-crypto';
import { signOut } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { Answer, CallableName, Input, Outputs } from '../../domain/callables';
import { leavesDoubt, reasonOf, Refusal } from '../../domain/reasons';
import { PAYMENT_WINDOW_MS } from '../../domain/rentals/timing';
import { auth, functions } from '../firebase/app';
import { loadCopy, removeCopies, saveCopy } from '../storage/savedCopy';
import { online, reconnect, requireConnection } from './connectionService';
import { requireRider, riderCopy } from './sessionService';

const TIMEOUT_MS = 25_000;

type ActionName = { [Name in CallableName]: Input<Name> extends { requestId: string } ? Name : never }[CallableName];

interface SentRequest {
  content: string;
  requestId: string;
  sentAt: number;
}

export async function call<Name extends CallableName>(name: Name, input: Input<Name>): Promise<Outputs[Name]> {
  requireConnection();
  const send = httpsCallable<Input<Name>, Answer<Name>>(functions, name, { timeout: TIMEOUT_MS });
  // After a network failure or a time-out, the request may still have run.
  const { data } = await send(input).catch(() => Promise.reject(new Refusal('no_answer')));
  // The server is back, so the screens need not wait for Firestore to notice.
  if (!online.get()) void reconnect();
  if ('record' in data) return data.record;
  if (data.reason === 'account_closed') await signOut(auth);
  throw new Refusal(data.reason);
}

/**
 * Saves the request's id before sending, and reuses it until an answer comes, so that trying again, even after
 * a restart, cannot act twice. A new `occasion` makes the same input a new request.
 */
export async function sendAction<Name extends ActionName>(
  name: Name,
  input: Omit<Input<Name>, 'requestId'>,
  occasion: string | null = null,
): Promise<Outputs[Name]> {
  requireConnection();
  const copy = riderCopy(requireRider(), 'request');
  const content = JSON.stringify([name, input, occasion]);
  const unanswered = (await loadCopy<SentRequest>(copy))?.items[0];
  const isRepeat = unanswered?.content === content && Date.now() - unanswered.sentAt < PAYMENT_WINDOW_MS;
  const requestId = isRepeat ? unanswered.requestId : randomUUID();
  await saveCopy(copy, [{ content, requestId, sentAt: Date.now() } satisfies SentRequest]);
  const answer = call(name, { ...input, requestId } as Input<Name>);
  if (await answer.then(Boolean, (error: unknown) => !leavesDoubt(reasonOf(error)))) await removeCopies(copy);
  return answer;
}
