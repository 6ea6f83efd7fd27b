import { phone } from './world';

export const storage = {
  getItem: async (key) => phone.storage.get(key) ?? null,
  setItem: async (key, value) => void phone.storage.set(key, value),
  removeItem: async (key) => void phone.storage.delete(key),
  getAllKeys: async () => [...phone.storage.keys()],
  multiSet: async (pairs) => pairs.forEach(([key, value]) => phone.storage.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
};
