import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

/** Firestore serves equalities alone, or one ordered field alone, from its single-field indexes. */
export function isIndexed({ collection, equal, ordered }) {
  const inCollection = ({ collectionGroup }) => collectionGroup === collection;
  const fields = [...equal.map((field) => [field, 'ASCENDING']), ...ordered];
  if (ordered.length === 0 || fields.length === 1) {
    return !fieldOverrides.filter(inCollection).some(({ fieldPath }) => fields.some(([field]) => field === fieldPath));
  }
  return indexes.filter(inCollection).some((index) => isDeepStrictEqual(index.fields.map(Object.values), fields));
}
