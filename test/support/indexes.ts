import { Query } from 'firebase-admin/firestore';
import { vi } from 'vitest';
import { isIndexed } from './isIndexed';

/** The emulator runs any query. This makes one that lacks its index fail, as it would in Firestore. */
export function requireIndexes() {
  const shapes = new WeakMap();
  for (const method of ['where', 'orderBy', 'limit', 'select', 'startAfter']) {
    const real = Query.prototype[method];
    vi.spyOn(Query.prototype, method).mockImplementation(function (...args) {
      const [field, how] = args;
      const shape = structuredClone(shapes.get(this) ?? { collection: this.id, equal: [], ordered: [] });
      if (method === 'where' && ['==', 'in'].includes(how)) shape.equal.push(field);
      else if (['where', 'orderBy'].includes(method))
        shape.ordered = [...new Map(shape.ordered).set(field, how === 'desc' ? 'DESCENDING' : 'ASCENDING')];
      const query = real.apply(this, args);
      shapes.set(query, shape);
      return query;
    });
  }
  const get = Query.prototype.get;
  vi.spyOn(Query.prototype, 'get').mockImplementation(async function () {
    const shape = shapes.get(this);
    if (shape && !isIndexed(shape)) throw new Error(`No index for ${JSON.stringify(shape)}`);
    return get.call(this);
  });
}
