// In-memory `secureStore` and `preferences` service.

export function createFakeKeyValueStore (initialEntries) {
  const entries = new Map(initialEntries)
  return {
    entries,
    /** While true, setItem rejects as on a full disk. */
    isFull: false,

    async getItem (key) {
      return entries.get(key) ?? null
    },
    async setItem (key, value) {
      if (this.isFull) throw new Error('No space left on device')
      entries.set(key, value)
    },
    async removeItem (key) {
      entries.delete(key)
    },
    async getAllKeys () {
      return [...entries.keys()]
    }
  }
}
