// Base selectors over what is stored. The lists, with pending writes applied, are in list-selectors.js.

import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'

/** The tables as stored, without pending writes. */
export const selectStoredTables = state => state.tables

/** Detail stats, masters and prices are empty until this is true, shortly after the first screen. */
export const selectAreDeferredTablesLoaded = state => state.areDeferredTablesLoaded

export const selectProfile = state => selectPreference(state, PREFERENCE_KEYS.profile) ?? null
export const selectCurrency = state => selectProfile(state)?.currency ?? null

/** Until this is true, an item that the stored lists lack may still be on the catalogue's. */
export const selectHasSynced = state => Boolean(selectPreference(state, PREFERENCE_KEYS.lastSyncAt))

/** Map of releaseId to DetailStats. */
export const selectDetailStats = state => selectStoredTables(state).detailStats

/** Map of id to the MasterRecord of each owned or wanted album. Empty without a mirror. */
export const selectMasters = state => selectStoredTables(state).masters

/** Map of id to Draft. */
export const selectDrafts = state => selectStoredTables(state).drafts

/** Map of releaseId to TargetPrice. */
export const selectTargetPrices = state => selectStoredTables(state).targetPrices

/** Map of releaseId to PriceRecord. */
export const selectPrices = state => selectStoredTables(state).prices

export const selectPrice = (state, releaseId) => selectPrices(state).get(releaseId) ?? null
