import { events, phone, server } from './world';

const isOffline = () => phone.isConnected === false;
const metadata = () => ({ fromCache: isOffline(), hasPendingWrites: false });

/** With no connection, the SDK's memory cache says that nothing exists, and reports no error. */
function readDocument(path) {
  const [parent, id] = path.split('/');
  const fields = isOffline() ? undefined : server.documents.get(path);
  return { id, fields, ref: { path, parent: { id: parent } }, data: () => fields, metadata: metadata() };
}

function read({ path, steps }) {
  if (!steps) return readDocument(path);
  const paths = isOffline() ? [] : [...server.documents.keys()].filter((key) => key.startsWith(`${path}/`));
  return { docs: steps.reduce((docs, step) => step(docs), paths.map(readDocument)), metadata: metadata() };
}

async function readFromServer(target) {
  if (isOffline()) throw Object.assign(new Error('The client is offline.'), { code: 'unavailable' });
  return read(target);
}

export function write(path, fields) {
  server.documents.set(path, { ...server.documents.get(path), ...fields });
  events.firestore.emit();
}

export const firestore = {
  initializeFirestore: () => ({}),
  memoryLocalCache: () => ({}),
  memoryEagerGarbageCollector: () => ({}),
  disableNetwork: async () => void server.networkCalls.push('disable'),
  enableNetwork: async () => void server.networkCalls.push('enable'),
  doc: (_, ...parts) => ({ path: parts.join('/') }),
  collection: (_, path) => ({ path, steps: [] }),
  query: ({ path, steps }, ...more) => ({ path, steps: [...steps, ...more] }),
  documentId: () => 'id',
  // Both "==" and "in".
  where: (field, _, wanted) => (docs) =>
    docs.filter(({ id, fields }) => [wanted].flat().includes({ id, ...fields }[field])),
  orderBy: () => (docs) => docs,
  limit: (count) => (docs) => docs.slice(0, count),
  getDocFromServer: readFromServer,
  getDocsFromServer: readFromServer,
  async getCountFromServer(target) {
    const { docs } = await readFromServer(target);
    return { data: () => ({ count: docs.length }) };
  },
  updateDoc: ({ path }, fields) => Promise.resolve().then(() => write(path, fields)),
  onSnapshot(target, _, next) {
    let told;
    function tell() {
      const snapshot = read(target);
      if (JSON.stringify(snapshot) === told) return;
      told = JSON.stringify(snapshot);
      next(snapshot);
    }
    const first = setTimeout(tell);
    const stop = events.firestore.add(tell);
    return () => {
      clearTimeout(first);
      stop();
    };
  },
};
