import { expect, it } from 'vitest';
import { firstPage, withNewest, withOlder } from '../../src/services/historyPages';

const items = (ids) => [...ids].map((id) => ({ id }));
const saved = { items: items('cba'), complete: true };

it('joins the newest records on to the saved ones', () => {
  expect(withNewest(saved, items('dc'), 2)).toEqual({ items: items('dcba'), complete: true });
});

it('drops saved records rather than show a gap', () => {
  expect(withNewest(saved, items('fe'), 2)).toEqual({ items: items('fe'), complete: false });
});

it('ignores an older page that no longer joins on', () => {
  expect(withOlder(saved, { id: 'x' }, items('w'), 2)).toBe(saved);
  expect(withOlder(saved, { id: 'a' }, items('98'), 2)).toEqual({ items: items('cba98'), complete: false });
});

it('saves one page, and remembers that there is more', () => {
  expect(firstPage({ items: items('x'.repeat(26)), complete: true })).toEqual({
    items: items('x'.repeat(25)),
    complete: false,
  });
});
