import { expect, it, vi } from 'vitest';
import { uiStateStorage } from '../../src/storage/uiState';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));

it('keeps saved choices, and gives a default to each field that has been added since, at any depth', () => {
  const saved = { finder: { filters: { charged: true }, recent: ['a'] }, draft: { startAt: null, unsaved: { a: 1 } } };
  const defaults = {
    finder: { filters: { charged: false, added: true }, recent: [], added: 0 },
    draft: { startAt: 5, unsaved: {} },
    added: { on: true },
  };
  expect(uiStateStorage.stateReconciler(saved, defaults)).toEqual({
    finder: { filters: { charged: true, added: true }, recent: ['a'], added: 0 },
    draft: { startAt: null, unsaved: { a: 1 } },
    added: { on: true },
  });
});
