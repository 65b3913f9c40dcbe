export const selectPreference = (state, key) => state.preferences[key]
