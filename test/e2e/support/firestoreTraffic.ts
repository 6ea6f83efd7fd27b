import { isIndexed } from '../../support/isIndexed';

/** The listeners and one-off reads that a request on Firestore's channel opens. */
function targetsOf(request) {
  if (!request.url().includes('Firestore/Listen/')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([key]) => key.endsWith('__data__'))
    .flatMap(([, data]) => JSON.parse(data).addTarget ?? []);
}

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

/** Counts from the next page load on. */
export async function countReads(page) {
  let targets = 0;
  page.on('request', (request) => (targets += targetsOf(request).length));
  await page.addInitScript(() => {
    const parse = JSON.parse;
    window.documentsRead = 0;
    JSON.parse = (source, ...rest) => {
      window.documentsRead += String(source).split('"documentChange"').length - 1;
      return parse(source, ...rest);
    };
  });
  const documents = () => page.evaluate(() => window.documentsRead);
  // At most: each target also pays for the rules' look at the account, and one read if it finds nothing.
  return { documents, billed: async () => (await documents()) + 2 * targets };
}
