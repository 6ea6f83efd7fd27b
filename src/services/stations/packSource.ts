import { doc, getDocFromServer, type DocumentSnapshot } from 'firebase/firestore';
import { unpack } from '../../../domain/packs/codec';
import { HEADS, PARTS, type PackedCatalogue, type PackName } from '../../../domain/packs/head';
import { db } from '../../firebase/app';
import { listenToDocument } from '../listen';

const packedIn = (snapshot: DocumentSnapshot): string | null => snapshot.data()?.data ?? null;

/** A head is null until the server has first packed its collection. */
export function listenToHead(name: PackName, onHead: (packed: string | null) => void): () => void {
  return listenToDocument(doc(db, HEADS, name), { onServer: (snapshot) => onHead(packedIn(snapshot)) });
}

export async function fetchHead(name: PackName | 'catalogue'): Promise<string | null> {
  return packedIn(await getDocFromServer(doc(db, HEADS, name)));
}

export async function fetchPart(id: string): Promise<string | null> {
  return packedIn(await getDocFromServer(doc(db, PARTS, id)));
}

export async function fetchPackedCatalogue(): Promise<PackedCatalogue | null> {
  const packed = await fetchHead('catalogue');
  return packed === null ? null : unpack(packed);
}
