import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore, type Timestamp } from 'firebase-admin/firestore';
import type { Fields } from '../../domain/stored';
import { batteries, vehicles, type Kind } from './kinds';
import { ImportError } from './table';

export interface StoredDocument {
  fields: Fields;
  updateTime: Timestamp;
}

/** By id. */
export type Documents = Map<string, StoredDocument>;

/** Signs in as the operator, with Google's application default credentials. */
export async function connect(projectId: string): Promise<Firestore> {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    try {
      await applicationDefault().getAccessToken();
    } catch (error) {
      const advice = 'Run "gcloud auth application-default login", or set GOOGLE_APPLICATION_CREDENTIALS.';
      throw new ImportError(`Could not sign in to Google. ${advice}\n${(error as Error).message}`);
    }
  }
  return getFirestore(initializeApp({ projectId }));
}

/** What a project holds. Each collection is read once. */
export class Project {
  private readonly collections = new Map<Kind, Documents>();

  constructor(private readonly db: Firestore) {}

  async documents(kind: Kind): Promise<Documents> {
    const known = this.collections.get(kind);
    if (known) return known;
    const { docs } = await this.db.collection(kind.collection).get();
    const documents = new Map(docs.map((doc) => [doc.id, { fields: doc.data(), updateTime: doc.updateTime }]));
    this.collections.set(kind, documents);
    return documents;
  }

  /** The bikes or batteries that a booking, a ride, a swap or an unconfirmed return has now. */
  async idsInUse(kind: Kind): Promise<Set<unknown>> {
    if (kind !== vehicles && kind !== batteries) return new Set();
    const open = this.db.collection('rentals').where('state', 'in', ['pending_payment', 'paid', 'active', 'overdue']);
    const { docs: rentals } = await open.select('vehicleId', 'batteryId').get();
    const bikeIds = new Set<unknown>(rentals.map((rental) => rental.get('vehicleId')));
    const batteryIds = new Set<unknown>(rentals.map((rental) => rental.get('batteryId')));
    for (const [id, { fields }] of await this.documents(vehicles)) {
      if (fields.reservedFor || fields.status === 'reserved' || fields.status === 'rented') bikeIds.add(id);
      if (bikeIds.has(id)) batteryIds.add(String(fields.batteryId));
    }
    if (kind === vehicles) return bikeIds;
    for (const [id, { fields }] of await this.documents(batteries)) if (fields.heldFor) batteryIds.add(id);
    return batteryIds;
  }
}
