import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { createHmac, randomBytes } from 'node:crypto';
import { bareCode } from '../../../domain/codes';
import type { Rental } from '../../../domain/records/rider';
import type { UnitOfWork } from '../store/UnitOfWork';
import { nullOn } from './authUsers';

// One person has one open rental and one debt, whatever their accounts. Their record lists the rentals that are open
// or owing, under a keyed hash of their ID number, so that it can outlive an account without keeping the number.

/** Made on first use, so that an operator has no secret to set. */
async function hashKey(db: Firestore): Promise<string> {
  const document = db.doc('keys/people');
  const key: string | undefined = (await document.get()).get('key');
  if (key) return key;
  await document.create({ key: randomBytes(32).toString('hex') }).catch(nullOn(GrpcStatus.ALREADY_EXISTS));
  return (await document.get()).get('key');
}

export async function personIdOf({ db }: UnitOfWork, idNumber: string): Promise<string> {
  return createHmac('sha256', await hashKey(db))
    .update(bareCode(idNumber))
    .digest('hex');
}

/** Refuses when the person has an open rental or a debt besides `ownRentalId`. */
export async function requireNothingOpen(
  unit: UnitOfWork,
  personId: string,
  uid: string,
  ownRentalId?: string,
): Promise<void> {
  const person = await unit.get('people', personId);
  if (!person?.rentalIds.some((id) => id !== ownRentalId)) return;
  // Support has only the refused rider's account to find the record by.
  unit.update('people', person, { refusedUserId: uid });
  unit.commitThenRefuse('id_in_use');
}

export async function addToPerson(unit: UnitOfWork, rental: Rental, personId: string): Promise<void> {
  const person = await unit.get('people', personId);
  if (person) unit.update('people', person, { rentalIds: [...person.rentalIds, rental.id] });
  else unit.put('people', { id: personId, rentalIds: [rental.id], refusedUserId: null });
  unit.update('rentals', rental, { personId });
}

/** The rental forgets its person too, or else a deleted account's history could be joined to the ID number again. */
export async function removeFromPerson(unit: UnitOfWork, rental: Rental): Promise<void> {
  const person = await unit.get('people', rental.personId);
  unit.update('rentals', rental, { personId: null });
  if (!person) return;
  const rentalIds = person.rentalIds.filter((id) => id !== rental.id);
  if (rentalIds.length > 0) unit.update('people', person, { rentalIds });
  else unit.delete('people', person);
}

/** The back office clears a deleted account's debt by deleting the person's record. */
export async function forgetPersonIfCleared(unit: UnitOfWork, rental: Rental): Promise<void> {
  const person = await unit.get('people', rental.personId);
  if (!person?.rentalIds.includes(rental.id)) unit.update('rentals', rental, { personId: null });
}

/** A rental of format 1 has no person. It gets one without question, since it has already been sold. */
export async function backfillPerson(unit: UnitOfWork, rental: Rental): Promise<void> {
  const hasEnded = rental.state === 'returned' || rental.state === 'cancelled';
  if (rental.personId || (hasEnded && rental.owedThb === 0)) return;
  const user = await unit.get('users', rental.userId);
  if (user?.idNumber) await addToPerson(unit, rental, await personIdOf(unit, user.idNumber));
}
