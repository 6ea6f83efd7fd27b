import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { readRecord } from '../../../domain/records';
import { splitStock, type StationDocument, type StationReport } from '../../../domain/stations/document';
import { db } from '../../firebase/app';
import type { StationDocuments, StationSource } from '../../types/stations';
import { listenToQuery } from '../listen';

const PAGE_SIZE = 1000;
const stations = collection(db, 'stations');

function read(document: QueryDocumentSnapshot): StationReport | null {
  const station = readRecord<StationDocument>(document);
  return station && splitStock(station);
}

function listen(selection: Query, onDocuments: (documents: StationDocuments) => void): () => void {
  return listenToQuery(selection, {
    onServer: ({ docs }) => onDocuments(new Map(docs.map((document) => [document.id, read(document)]))),
  });
}

export const firestoreStations: StationSource = {
  count: async () => (await getCountFromServer(stations)).data().count,
  async fetchAll() {
    const documents: StationDocuments = new Map();
    let last: QueryDocumentSnapshot | undefined;
    do {
      const after = last ? [startAfter(last)] : [];
      const { docs } = await getDocsFromServer(query(stations, orderBy(documentId()), ...after, limit(PAGE_SIZE)));
      for (const document of docs) documents.set(document.id, read(document));
      last = docs[PAGE_SIZE - 1];
    } while (last);
    return documents;
  },
  listenToAll: (onDocuments) => listen(stations, onDocuments),
  listenTo: (ids, onDocuments) => listen(query(stations, where(documentId(), 'in', ids)), onDocuments),
};
