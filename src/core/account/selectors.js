import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'

export const selectAccountStatus = state => state.account.status
export const selectSignIn = state => state.account.signIn
export const selectProfile = state => selectPreference(state, PREFERENCE_KEYS.profile) ?? null
export const selectCurrency = state => selectProfile(state)?.currency ?? null

/** Detail stats and prices are empty until this is true, shortly after the first screen. */
export const selectAreDeferredTablesLoaded = state => state.account.areDeferredTablesLoaded
