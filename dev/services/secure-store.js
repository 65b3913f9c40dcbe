// Stands in for the keychain. Values are plain text in localStorage.

const KEY_PREFIX = 'secure-store:'

export const secureStore = {
  getItem: async key => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEY_PREFIX + key)
}
