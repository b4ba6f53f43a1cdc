/** The device's storage, for unit tests. */
export const disk = new Map();

export default {
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => {
    disk.set(key, value);
  },
};
