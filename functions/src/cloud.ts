import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { onCall, onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { CALLABLE_INPUTS, type CallableName } from '../../domain/callables';
import { REGION } from '../../domain/region';
import { createBackend, type Backend } from './backend';
import type { Adapters } from './context';
import { keepPacked } from './packs';

// A new project's Cloud Run quota can refuse a function that asks for more, or sets no number.
const MAX_INSTANCES = 10;
const MAX_BODY_BYTES = 4000;

function callerAddress({ headers }: Request): string {
  // Google's front end appends the address that it saw. What comes before that is the caller's own claim.
  const address =
    String(headers['x-forwarded-for'] ?? '')
      .split(',')
      .at(-1) ?? '';
  // One IPv6 subscriber has a whole /64.
  return address.trim().split(':').slice(0, 4).join(':');
}

/**
 * Empties a body that is larger than any real request, so that it is refused as invalid. Firebase decodes a body
 * recursively before a handler sees it, and would fail with HTTP 500 on one that is nested very deeply.
 */
function withBodyLimit<Callable extends HttpsFunction>(callable: Callable): Callable {
  return new Proxy(callable, {
    apply(target, _, [request, response]: Parameters<HttpsFunction>) {
      if (request.rawBody?.length > MAX_BODY_BYTES) request.body = { data: null };
      return target(request, response);
    },
  });
}

export function cloudFunctions(
  adapters: (db: Firestore) => Adapters,
  secrets: string[] = [],
): Record<CallableName | 'paymentWebhook' | 'sweep' | 'packStations', unknown> {
  const app = initializeApp();
  const services = { db: getFirestore(app), auth: getAuth(app), clock: Date.now };
  const options = { region: REGION, secrets, maxInstances: MAX_INSTANCES };
  let built: Backend | undefined;
  // Secrets exist only once a function runs, not while it is deployed.
  const backend = (): Backend => (built ??= createBackend({ ...adapters(services.db), ...services }));

  const callables = (Object.keys(CALLABLE_INPUTS) as CallableName[]).map((name) => [
    name,
    withBodyLimit(
      onCall(options, ({ auth, data, rawRequest }) =>
        backend().call(name, data, {
          uid: auth?.uid,
          signedInAt: (auth?.token?.auth_time ?? 0) * 1000,
          address: callerAddress(rawRequest),
        }),
      ),
    ),
  ]);
  return {
    ...Object.fromEntries(callables),
    paymentWebhook: onRequest(options, async ({ method, rawBody, headers }, response) => {
      response.sendStatus(method === 'POST' && rawBody ? await backend().webhook(rawBody, headers) : 400);
    }),
    sweep: onSchedule({ ...options, schedule: 'every 1 minutes', timeoutSeconds: 180 }, () => backend().sweep()),
    packStations: onSchedule(
      { region: REGION, schedule: 'every 1 minutes', timeoutSeconds: 240, memory: '1GiB', maxInstances: 2 },
      () => keepPacked(services),
    ),
  };
}
