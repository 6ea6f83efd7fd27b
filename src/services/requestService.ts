import { randomUUID } from 'expo-crypto';
import type { ActionName, Input, Outputs } from '../../domain/callables';
import type { Point } from '../../domain/geo';
import { reasonOf, Refusal, type Reason } from '../../domain/reasons';
import { PAYMENT_WINDOW_MS } from '../../domain/rentals/timing';
import { loadCopy, removeCopies, saveCopy } from '../storage/savedCopy';
import { call } from './callService';
import { serverNow } from './clockService';
import { requireConnection } from './connectionService';
import { getFreshPosition } from './locationService';
import { requireRider, riderCopy } from './sessionService';

const QUESTION_TIMEOUT_MS = 8000;
/** These say nothing of whether the request has run. */
const INCONCLUSIVE: Reason[] = ['no_answer', 'no_connection', 'not_signed_in', 'unexpected'];

export type ActionInput<Name extends ActionName> = Omit<Input<Name>, 'requestId'>;

interface SentRequest {
  /** The callable's name, its input and the occasion, as a JSON array. */
  content: string;
  requestId: string;
  sentAt: number;
}

/** The request may or may not have run. `check` asks again, and ends as the request itself would have. */
export class UnknownOutcome<Result> extends Refusal {
  constructor(
    reason: Reason,
    readonly check: () => Promise<Result>,
  ) {
    super(reason);
  }
}

const copyName = (): string => riderCopy(requireRider(), 'request');

async function loadUnanswered(): Promise<SentRequest | undefined> {
  const request = (await loadCopy<SentRequest>(copyName()))?.items[0];
  return request && serverNow() - request.sentAt < PAYMENT_WINDOW_MS ? request : undefined;
}

/** For when the rider has learnt what became of the last request. */
export function forgetRequest(): Promise<void> {
  return removeCopies(copyName());
}

/** Changes nothing on the server. Null when the request has not run. */
async function askOutcome<Name extends ActionName>(callable: Name, requestId: string): Promise<Outputs[Name] | null> {
  const record = await call('getRequestOutcome', { callable, requestId }, QUESTION_TIMEOUT_MS);
  if (record) await forgetRequest();
  return record as Outputs[Name] | null;
}

async function recover<Name extends ActionName>(name: Name, requestId: string, cause: Reason): Promise<Outputs[Name]> {
  const record = await askOutcome(name, requestId).catch(() => {
    throw new UnknownOutcome(cause, () => recover(name, requestId, cause));
  });
  // It may yet arrive, so its id stays saved for the next tap.
  if (!record) throw new Refusal(cause);
  return record;
}

/** What the last request did, if it went to this callable, ran, and its answer never came. */
export async function findLostAnswer<Name extends ActionName>(name: Name): Promise<Outputs[Name] | null> {
  const request = await loadUnanswered();
  return request && JSON.parse(request.content)[0] === name ? askOutcome(name, request.requestId) : null;
}

export async function withPosition<Fields>(input: Fields): Promise<Fields & { position: Point | null }> {
  // Without a connection, the rider should not first wait for GPS.
  requireConnection();
  return { ...input, position: await getFreshPosition() };
}

/**
 * The path of every request that changes a rental, a swap or a payment. It is sent once for each tap, and never again
 * by itself. Its id is saved first and reused until an answer comes, so that another tap, even after a restart, cannot
 * act twice. A new `occasion` makes the same input a new request.
 */
export async function sendRequest<Name extends ActionName>(
  name: Name,
  input: ActionInput<Name>,
  occasion: string | null = null,
): Promise<Outputs[Name]> {
  requireConnection();
  const copy = copyName();
  // A few steps between two taps do not make it another request.
  const content = JSON.stringify([name, { ...input, position: undefined }, occasion]);
  const unanswered = await loadUnanswered();
  const requestId = unanswered?.content === content ? unanswered.requestId : randomUUID();
  await saveCopy(copy, [{ content, requestId, sentAt: serverNow() } satisfies SentRequest]);
  try {
    const record = await call(name, { ...input, requestId } as Input<Name>);
    await removeCopies(copy);
    return record;
  } catch (error) {
    if (INCONCLUSIVE.includes(reasonOf(error))) return recover(name, requestId, reasonOf(error));
    await removeCopies(copy);
    throw error;
  }
}
