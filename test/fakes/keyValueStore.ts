export const createFakeKeyValueStore = (entries = {}) => {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, value) => void values.set(key, value),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
};
