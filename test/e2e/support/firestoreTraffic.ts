import { targetsOf } from '../../../dev/stack/readMeter';
import { isIndexed } from '../../support/isIndexed';

/** The emulator runs any query, so the app's are checked against firestore.indexes.json as they go by. */
export function unindexedQueries(request) {
  return targetsOf(request)
    .flatMap(({ query }) => query?.structuredQuery ?? [])
    .map(({ from, where, orderBy = [] }) => ({
      collection: from[0].collectionId,
      equal: (where?.compositeFilter?.filters ?? (where ? [where] : []))
        .filter(({ fieldFilter }) => ['EQUAL', 'IN'].includes(fieldFilter.op))
        .map(({ fieldFilter }) => fieldFilter.field.fieldPath),
      ordered: orderBy
        .map(({ field, direction }) => [field.fieldPath, direction])
        .filter(([field]) => field !== '__name__'),
    }))
    .filter((shape) => !isIndexed(shape));
}
