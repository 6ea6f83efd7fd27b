import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { EMPTY_HISTORY, untilFirstGap, withPage } from '../../src/services/history/pages';
import { loadHistory, saveHistory } from '../../src/services/history/savedHistory';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/androidStorage')).androidStorage,
}));

/** Newest first, and two to each millisecond. */
const records = (count) =>
  Array.from({ length: count }, (_, age) => ({ id: String(9999 - age), createdAt: 9999 - Math.floor(age / 2) }));

it('loses nothing and hides no gap, in whatever order pages and single records arrive', () => {
  const step = fc.record({
    kind: fc.constantFrom('made', 'newest', 'older', 'one'),
    size: fc.integer({ min: 1, max: 6 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25 }), (steps) => {
      const all = records(200);
      let [onServer, history] = [all.slice(-8), EMPTY_HISTORY];
      const loaded = new Set();
      function load(from, size, after) {
        const items = onServer.slice(from, from + size);
        history = withPage(history, { items, after, isLast: items.length < size });
        items.forEach((item) => loaded.add(item));
      }
      load(0, 3);
      for (const { kind, size } of steps) {
        const shown = untilFirstGap(history);
        if (kind === 'made') onServer = all.slice(-onServer.length - size);
        if (kind === 'made' || kind === 'newest') load(0, kind === 'made' ? 3 : size);
        if (kind === 'older') load(shown.length, size, shown.at(-1).id);
        if (kind === 'one') load((size * 5) % onServer.length, 1);

        const unbroken = untilFirstGap(history);
        expect(history.items).toEqual(onServer.filter((item) => loaded.has(item)));
        expect(unbroken).toEqual(history.gaps.length > 0 ? onServer.slice(0, unbroken.length) : onServer);
      }
    }),
  );
});

it('saves the newest 500 records, and remembers that there are more', async () => {
  await saveHistory('rider/r/history', { items: records(501), gaps: [] });
  expect(await loadHistory('rider/r/history')).toEqual({ items: records(500), gaps: ['9500'] });
});

it('saves an empty history as one that is known to be empty', async () => {
  await saveHistory('rider/r/history', EMPTY_HISTORY);
  expect(await loadHistory('rider/r/history')).toEqual(EMPTY_HISTORY);
});
