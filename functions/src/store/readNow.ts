import { idSchema } from '../../../domain/stored';
import type { Context } from '../context';
import { recordOf, type CollectionName, type Collections } from './collections';

/** Reads one record outside any transaction. */
export async function readNow<Name extends CollectionName>(
  { db }: Context,
  collection: Name,
  id: string | null,
): Promise<Collections[Name] | null> {
  return idSchema.safeParse(id).success ? recordOf(collection, await db.doc(`${collection}/${id}`).get()) : null;
}
