import { randomUUID } from 'expo-crypto';
import { ACTION_COLLECTIONS, type ActionName, type Input, type Outputs } from '../../domain/callables';
import type { Point } from '../../domain/geo';
import { reasonOf, Refusal, type Reason } from '../../domain/reasons';
import { PAYMENT_WINDOW_MS } from '../../domain/rentals/timing';
import { loadCopy, removeCopies, saveCopy } from '../storage/savedCopy';
import { keepAnswer } from './answerService';
import { call } from './callService';
import { knownServerNow, serverNow } from './clockService';
import { requireConnection } from './connectionService';
import { getFreshPosition } from './locationService';
import { requireRider, riderCopy, riderId } from './sessionService';

export const CHECK_EVERY_MS = 10_000;
const QUESTION_TIMEOUT_MS = 8000;
/** The server refuses a request that takes longer than this to reach it. */
const VALID_FOR_MS = 20_000;
/** A commit that began just in time may wait on locks. */
const MARGIN_MS = 30_000;
/** These say nothing of whether the request has run. */
const INCONCLUSIVE: Reason[] = ['no_answer', 'no_connection', 'not_signed_in', 'unexpected'];

export type ActionInput<Name extends ActionName> = Omit<Input<Name>, 'requestId' | 'notAfter'>;

type Outcome = Outputs[ActionName] | null | undefined;

interface SentRequest {
  /** The callable's name, its input and the occasion, as a JSON array. */
  content: string;
  requestId: string;
  sentAt: number;
}

/** The request may have run, or may yet. */
export class UnknownOutcome extends Refusal {
  constructor(
    reason: Reason,
    readonly request: SentRequest,
  ) {
    super(reason);
  }
}

export const isInconclusive = (error: unknown): boolean => INCONCLUSIVE.includes(reasonOf(error));

function contentOf(name: ActionName, input: object, occasion: string | null = null): string {
  // A few steps between two taps do not make it another request.
  return JSON.stringify([name, { ...input, position: undefined }, occasion]);
}

const callableOf = ({ content }: SentRequest): ActionName => JSON.parse(content)[0];
const copyName = (): string => riderCopy(requireRider(), 'request');

async function loadUnanswered(): Promise<SentRequest | undefined> {
  const request = (await loadCopy<SentRequest>(copyName()))?.items[0];
  return request && serverNow() - request.sentAt < PAYMENT_WINDOW_MS ? request : undefined;
}

/** For when the rider has learnt what became of the last request. */
export function forgetRequest(): Promise<void> {
  return removeCopies(copyName());
}

/** Changes nothing on the server. Null when the request can no longer run, and undefined while it still may. */
async function askOutcome(request: SentRequest): Promise<Outcome> {
  const callable = callableOf(request);
  // Judged before asking, since the answer may be slow too.
  const mayStillRun = (await knownServerNow()) < request.sentAt + VALID_FOR_MS + MARGIN_MS;
  const record = await keepAnswer(ACTION_COLLECTIONS[callable], () =>
    call('getRequestOutcome', { callable, requestId: request.requestId }, QUESTION_TIMEOUT_MS),
  );
  return record ?? (mayStillRun ? undefined : null);
}

/** Asks once, and ends as the request itself would have. */
export async function recover<Result>(unknown: UnknownOutcome): Promise<Result> {
  const record = await askOutcome(unknown.request).catch(() => undefined);
  if (record === undefined) throw unknown;
  if (record === null) throw new Refusal(unknown.reason);
  await forgetRequest();
  return record as Result;
}

/**
 * Keeps asking for a rider who has left the screen, until the request is forgotten or another is sent. It rejects if
 * the request never ran. One that ran stays saved, since the rider has not seen its result.
 */
export async function followOutcome({ request, reason }: UnknownOutcome): Promise<void> {
  let record: Outcome;
  while (!record && riderId.get() && (await loadUnanswered())?.sentAt === request.sentAt) {
    if (record === null) throw new Refusal(reason);
    await new Promise((resolve) => setTimeout(resolve, CHECK_EVERY_MS));
    record = await askOutcome(request).catch(() => undefined);
  }
}

/**
 * What the last request did, if it went to this callable and its answer never came. While it may still run, this
 * rejects, unless `next` is the same request again.
 */
export async function findLostAnswer<Name extends ActionName>(
  name: Name,
  next: ActionInput<Name>,
): Promise<Outputs[Name] | null> {
  const request = await loadUnanswered();
  if (!request || callableOf(request) !== name) return null;
  const record = await askOutcome(request);
  if (record === undefined && request.content !== contentOf(name, next)) throw new UnknownOutcome('no_answer', request);
  if (record) await forgetRequest();
  return (record ?? null) as Outputs[Name] | null;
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
  const content = contentOf(name, input, occasion);
  const unanswered = await loadUnanswered();
  const requestId = unanswered?.content === content ? unanswered.requestId : randomUUID();
  const request: SentRequest = { content, requestId, sentAt: await knownServerNow() };
  await saveCopy(copy, [request]);
  try {
    const notAfter = request.sentAt + VALID_FOR_MS;
    const record = await keepAnswer(ACTION_COLLECTIONS[name], () =>
      call(name, { ...input, requestId, notAfter } as Input<Name>),
    );
    await removeCopies(copy);
    return record;
  } catch (error) {
    if (isInconclusive(error)) return recover(new UnknownOutcome(reasonOf(error), request));
    await removeCopies(copy);
    throw error;
  }
}
