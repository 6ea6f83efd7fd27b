import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assignSlots } from '../../src/screens/Stations/slots';

it('gives each row a slot of its own, which it keeps while it stays, and opens no slot while one is free', () => {
  fc.assert(
    fc.property(fc.array(fc.uniqueArray(fc.constantFrom(...'abcdefgh'))), (lists) => {
      let before = new Map();
      let longest = 0;
      for (const keys of lists) {
        const slots = assignSlots(before, keys);
        longest = Math.max(longest, keys.length);
        expect(new Set(keys.map((key) => slots.get(key))).size).toBe(keys.length);
        for (const key of keys) expect(slots.get(key)).toBeLessThan(longest);
        for (const key of keys.filter((one) => before.has(one))) expect(slots.get(key)).toBe(before.get(key));
        before = slots;
      }
    }),
  );
});
