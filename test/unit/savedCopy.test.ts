import { expect, it, vi } from 'vitest';
import { loadCopy } from '../../src/storage/savedCopy';
import { androidStorage } from '../support/androidStorage';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../support/androidStorage')).androidStorage,
}));

const FORMAT_1 = {
  'saved/stock': '{"version":1,"stamp":0.5,"chunks":2,"whole":true,"notes":null}',
  'saved/stock#0': '[0.5,["a",3,1000]]',
  'saved/stock#1': '[0.5,["b",null,null]]',
};

it('opens a copy in format 1 whole', async () => {
  await androidStorage.multiSet(Object.entries(FORMAT_1));
  expect(await loadCopy('stock')).toEqual({
    items: [
      ['a', 3, 1000],
      ['b', null, null],
    ],
    notes: null,
    whole: true,
  });
});

it('does not mix in a chunk of another save that was cut short', async () => {
  await androidStorage.multiSet(Object.entries({ ...FORMAT_1, 'saved/stock#1': '[0.7,["a",9,2000]]' }));
  expect(await loadCopy('stock')).toMatchObject({ items: [['a', 3, 1000]], whole: false });
});
