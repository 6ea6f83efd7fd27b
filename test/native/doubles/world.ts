import { listeners } from './listeners';

/** What is outside the app. It outlives a restart, and tests set it and read it. */
export const phone = {};
export const server = {};
/** The running app's subscriptions, which a restart drops. */
export const events = {};

const unasked = () => ({ granted: false, refusals: 0, questions: 0, riderAllows: true });

export function resetEvents() {
  for (const name of ['appState', 'link', 'network', 'auth', 'firestore', 'listenerFault', 'reminderTap'])
    events[name] = listeners();
}

export function resetWorld() {
  Object.assign(server, {
    documents: new Map(),
    networkCalls: [],
    reads: [],
    callable: jest.fn(),
    clockAheadMs: 0,
    /** The phone has a network, on which Firestore and Auth never answer. */
    isStalled: false,
    /** Listeners answer, and single reads, such as those of a pack's parts, wait. */
    areReadsStalled: false,
    signIn: { email: 'rider@example.com', phoneNumber: null },
  });
  Object.assign(phone, {
    storage: new Map(),
    signedInAs: null,
    isConnected: true,
    schemaDigest: 'current',
    appState: 'active',
    window: { width: 390, height: 760 },
    openedBy: null,
    openURL: jest.fn(async () => true),
    openSettings: jest.fn(async () => undefined),
    location: { permission: unasked(), switchedOn: true, lastKnown: null, fix: new Promise(() => undefined) },
    camera: { permission: unasked(), fault: null },
    files: new Map(),
    photos: { permission: unasked(), saved: [] },
    map: { hasKey: true, fault: null, camera: null, moves: [], drawn: [] },
    reminders: { permission: unasked(), channels: new Set(), waiting: [], shown: [], lastTap: null },
  });
}
