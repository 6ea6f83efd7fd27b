import { pack } from '../../../domain/packs/codec';
import { CATALOGUE_COLLECTIONS } from '../../../domain/packs/head';
import { RECORD_SCHEMAS } from '../../../domain/records';
import { readPlans } from '../../../domain/records/plans';
import { buildLandmarkPack, buildStationPack } from '../../../functions/src/packs/build';
import { partition } from '../../../functions/src/packs/partition';
import { server } from './world';

const documentsIn = (name) =>
  [...server.documents]
    .filter(([path]) => path.startsWith(`${name}/`))
    .map(([path, fields]) => ({ ...fields, id: path.split('/')[1] }));
const recordsIn = (name) => documentsIn(name).flatMap((fields) => RECORD_SCHEMAS[name].safeParse(fields).data ?? []);

function packAll() {
  const landmarks = documentsIn('landmarks').map(({ id, ...landmark }) => ({ ...landmark, id, landmark }));
  const packs = {
    stations: buildStationPack(partition(recordsIn('stations'), []), Date.now() + (server.clockAheadMs ?? 0)),
    landmarks: buildLandmarkPack(partition(landmarks, []), 0),
  };
  const catalogue = Object.fromEntries(CATALOGUE_COLLECTIONS.map((name) => [name, recordsIn(name)]));
  catalogue.plans = readPlans(documentsIn('plans').map((plan) => ({ id: plan.id, ref: {}, data: () => plan })));
  const documents = { 'packs/catalogue': { data: pack(catalogue) } };
  for (const [name, { head, parts }] of Object.entries(packs)) {
    documents[`packs/${name}`] = { data: pack(head) };
    for (const [id, rows] of parts) documents[`packParts/${id}`] = { data: pack(rows) };
  }
  return documents;
}

const packings = new WeakMap();

/** Until the next test, as between two of the server's rounds. */
export const pausePacking = () => void (packings.get(server.documents).isPaused = true);

/** What the server would have packed from the documents as they stand. */
export function packedDocument(path) {
  if (!path.startsWith('pack')) return undefined;
  const source = JSON.stringify(['stations', 'landmarks', ...CATALOGUE_COLLECTIONS].map(documentsIn));
  const last = packings.get(server.documents);
  if (last?.source !== source && !last?.isPaused) packings.set(server.documents, { source, documents: packAll() });
  return packings.get(server.documents).documents[path];
}
