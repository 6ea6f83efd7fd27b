/** AsyncStorage with Android's limits: a full database refuses a write whole, and a row over 2 MB cannot be read. */
export const androidStorage = {
  rows: new Map(),
  capacity: 6 * 1024 * 1024,
  reset(capacity = 6 * 1024 * 1024) {
    Object.assign(androidStorage, { rows: new Map(), capacity });
  },
  async getItem(key) {
    const row = androidStorage.rows.get(key) ?? null;
    if (row && Buffer.byteLength(row) > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
    return row;
  },
  async multiSet(pairs) {
    const rows = new Map([...androidStorage.rows, ...pairs]);
    const bytes = [...rows].flat().reduce((sum, text) => sum + Buffer.byteLength(text), 0);
    if (bytes > androidStorage.capacity) throw new Error('database or disk is full');
    androidStorage.rows = rows;
  },
  getAllKeys: async () => [...androidStorage.rows.keys()],
  multiRemove: async (keys) => keys.forEach((key) => androidStorage.rows.delete(key)),
};
