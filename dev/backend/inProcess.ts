import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createBackend, type Backend } from '../../functions/src/backend';
import type { Context } from '../../functions/src/context';
import { FakeGateway } from './FakeGateway';
import { fakeSenders } from './outbox';

export interface LocalBackend {
  backend: Backend;
  context: Context;
  gateway: FakeGateway;
}

/** The real backend with the fakes, outside the Functions emulator, so that it can run on any clock. */
export function backendInProcess(app: App, clock = Date.now): LocalBackend {
  const db = getFirestore(app);
  const gateway = new FakeGateway(db, (webhook) => backend.webhook(...webhook), clock);
  const context = { db, auth: getAuth(app), clock, gateway, ...fakeSenders(db) };
  const backend: Backend = createBackend(context);
  return { backend, context, gateway };
}
