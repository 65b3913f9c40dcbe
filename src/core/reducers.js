// Combines the slices. Unloading the account resets every slice that does not describe the device.

import { combineReducers } from '@reduxjs/toolkit'

import { sessionReducer } from '#core/account/session-slice.js'
import { accountActions, accountReducer } from '#core/account/slice.js'
import { connectionReducer } from '#core/api/slice.js'
import { artistReducer } from '#core/artists/slice.js'
import { backupReducer } from '#core/backup/slice.js'
import { catalogueReducer } from '#core/catalogue/slice.js'
import { draftReducer } from '#core/drafts/slice.js'
import { pendingActionReducer } from '#core/entities/pending-action-slice.js'
import { deferredLoadReducer, tableReducer } from '#core/entities/slice.js'
import { exportReducer } from '#core/export/slice.js'
import { folderReducer } from '#core/folders/slice.js'
import { imageReducer } from '#core/images/slice.js'
import { notificationReducer } from '#core/notifications/slice.js'
import { preferenceReducer } from '#core/preferences/slice.js'
import { prefetchReducer } from '#core/prefetch/slice.js'
import { pressingReducer } from '#core/pressings/slice.js'
import { purchaseReducer } from '#core/purchases/slice.js'
import { priceReducer } from '#core/releases/price-slice.js'
import { releaseReducer } from '#core/releases/slice.js'
import { cacheScopeReducer } from '#core/runtime/memoization.js'
import { scannerReducer } from '#core/scanner/slice.js'
import { searchReducer } from '#core/search/slice.js'
import { settingsReducer } from '#core/settings/slice.js'
import { syncReducer } from '#core/sync/slice.js'
import { bulkReducer } from '#core/writes/bulk-slice.js'

const combinedReducer = combineReducers({
  account: accountReducer,
  areDeferredTablesLoaded: deferredLoadReducer,
  artists: artistReducer,
  backup: backupReducer,
  bulkWrites: bulkReducer,
  cacheScope: cacheScopeReducer,
  catalogue: catalogueReducer,
  connection: connectionReducer,
  drafts: draftReducer,
  export: exportReducer,
  folders: folderReducer,
  images: imageReducer,
  notifications: notificationReducer,
  pendingActions: pendingActionReducer,
  preferences: preferenceReducer,
  prefetch: prefetchReducer,
  pressings: pressingReducer,
  prices: priceReducer,
  purchases: purchaseReducer,
  releases: releaseReducer,
  scanner: scannerReducer,
  search: searchReducer,
  sessions: sessionReducer,
  settings: settingsReducer,
  sync: syncReducer,
  tables: tableReducer
})

export function rootReducer (state, action) {
  if (!accountActions.unloadAccount.match(action)) return combinedReducer(state, action)
  const { connection, purchases, sessions, settings } = state
  return combinedReducer({ connection, purchases, sessions, settings }, action)
}
