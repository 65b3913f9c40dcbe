// The state and progress of the list sync, as the screens show it.

import { lruMemoize } from '@reduxjs/toolkit'

import { selectBusyUntilMs } from '#core/api/selectors.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { createAccountSelector } from '#core/runtime/memoization.js'

export const selectSync = createAccountSelector(
  [
    state => state.sync.syncState,
    state => state.sync.isUserRequested,
    state => state.sync.errorCode,
    state => selectPreference(state, PREFERENCE_KEYS.lastSyncAt) ?? null,
    state => selectIsSyncing(state) ? selectBusyUntilMs(state) : null
  ],
  (syncState, isUserRequested, errorCode, lastSyncAt, pausedUntilMs) =>
    ({ syncState, isUserRequested, errorCode, lastSyncAt, pausedUntilMs }),
  { memoize: lruMemoize }
)

export const selectIsSyncing = state => state.sync.syncState === 'syncing'
export const selectSyncProgress = state => state.sync.progress
