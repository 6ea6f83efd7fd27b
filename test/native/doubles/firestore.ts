import { packedDocument } from './packs';
import { events, phone, server } from './world';

const isOffline = () => phone.isConnected === false || server.isStalled;
const metadata = () => ({ fromCache: isOffline(), hasPendingWrites: false });
const until = (isMet) =>
  new Promise((resolve) => (isMet() ? resolve() : events.firestore.add(() => isMet() && resolve())));

/** With no connection, the SDK's memory cache says that nothing exists, and reports no error. */
function readDocument(path) {
  const [parent, id] = path.split('/');
  const fields = isOffline() ? undefined : (server.documents.get(path) ?? packedDocument(path));
  const ref = { path, parent: { id: parent } };
  return { id, fields, ref, data: () => fields, exists: () => fields !== undefined, metadata: metadata() };
}

function read({ path, steps }) {
  if (!steps) return readDocument(path);
  const paths = isOffline() ? [] : [...server.documents.keys()].filter((key) => key.startsWith(`${path}/`));
  return { docs: steps.reduce((docs, step) => step(docs), paths.map(readDocument)), metadata: metadata() };
}

/** A query that finds nothing is billed as one read. */
function bill({ path }, { docs }) {
  if (!isOffline()) server.reads.push({ path, count: Math.max(1, docs?.length ?? 1) });
}

async function readFromServer(target) {
  await until(() => !server.isStalled && !server.areReadsStalled);
  if (isOffline()) throw Object.assign(new Error('The client is offline.'), { code: 'unavailable' });
  const snapshot = read(target);
  bill(target, snapshot);
  return snapshot;
}

/** A field given as a function is worked out from its stored value. */
export function write(path, fields) {
  const stored = { ...server.documents.get(path) };
  for (const [name, value] of Object.entries(fields))
    stored[name] = typeof value === 'function' ? value(stored[name]) : value;
  server.documents.set(path, stored);
  events.firestore.emit();
}

/** The only order that the app asks for: by `createdAt` and then by id, both descending. */
const newestFirst = (a, b) => b.fields.createdAt - a.fields.createdAt || (a.id < b.id) - (a.id > b.id);
const cursor = (keeps) => (createdAt, id) => (docs) =>
  docs.filter((doc) => keeps(newestFirst(doc, { id, fields: { createdAt } })));

export const firestore = {
  initializeFirestore: () => ({}),
  memoryLocalCache: () => ({}),
  memoryEagerGarbageCollector: () => ({}),
  disableNetwork: async () => void server.networkCalls.push('disable'),
  enableNetwork: async () => void server.networkCalls.push('enable'),
  doc: (_, ...parts) => ({ path: parts.join('/'), id: parts.at(-1) }),
  collection: (_, path) => ({ path, steps: [] }),
  query: ({ path, steps }, ...more) => ({ path, steps: [...steps, ...more] }),
  documentId: () => 'id',
  // Both "==" and "in".
  where: (field, _, wanted) => (docs) =>
    docs.filter(({ id, fields }) => [wanted].flat().includes({ id, ...fields }[field])),
  orderBy: () => (docs) => [...docs].sort(newestFirst),
  startAfter: cursor((order) => order > 0),
  endAt: cursor((order) => order <= 0),
  limit: (count) => (docs) => docs.slice(0, count),
  getDocFromServer: readFromServer,
  getDocsFromServer: readFromServer,
  async getCountFromServer(target) {
    const { docs } = await readFromServer(target);
    return { data: () => ({ count: docs.length }) };
  },
  serverTimestamp: () => Date.now(),
  arrayUnion:
    (...added) =>
    (list = []) => [...new Set([...list, ...added])],
  arrayRemove:
    (...removed) =>
    (list = []) =>
      list.filter((item) => !removed.includes(item)),
  // The SDK keeps a write until there is a connection, and sends it only for the rider who made it.
  async updateDoc({ path }, fields) {
    const uid = phone.signedInAs;
    await until(() => !isOffline() && phone.signedInAs === uid);
    write(path, fields);
  },
  runTransaction: (_, work) => work({ get: readFromServer, set: ({ path }, fields) => write(path, fields) }),
  onSnapshot(target, _, next, fail) {
    let told;
    function tell() {
      const snapshot = read(target);
      if (JSON.stringify(snapshot) === told) return;
      if (told === undefined) bill(target, snapshot);
      told = JSON.stringify(snapshot);
      next(snapshot);
    }
    // A listener that has failed stays silent.
    function breakDown(code) {
      stop();
      fail({ code });
    }
    const first = setTimeout(tell);
    const stops = [events.firestore.add(tell), events.listenerFault.add(breakDown)];
    function stop() {
      clearTimeout(first);
      stops.forEach((stopOne) => stopOne());
    }
    return stop;
  },
};
