// The root saga. Device sagas run for the life of the app, account sagas only while an account is loaded.

import { all, call } from 'redux-saga/effects'

import { watchRevocations } from '#core/account/revocations.js'
import { watchAccount } from '#core/account/sagas.js'
import { watchConnection } from '#core/api/sagas.js'
import { watchArtists } from '#core/artists/sagas.js'
import { watchBackup } from '#core/backup/sagas.js'
import { watchCatalogueSearch } from '#core/catalogue/sagas.js'
import { watchDrafts } from '#core/drafts/sagas.js'
import { watchExport } from '#core/export/sagas.js'
import { watchFolders } from '#core/folders/sagas.js'
import { watchImages } from '#core/images/sagas.js'
import { watchLocalSearches } from '#core/lists/search-sagas.js'
import { watchPreferences } from '#core/preferences/sagas.js'
import { watchPrefetch } from '#core/prefetch/sagas.js'
import { watchPressings } from '#core/pressings/sagas.js'
import { watchPurchases } from '#core/purchases/sagas.js'
import { watchPrices } from '#core/releases/price-sagas.js'
import { watchReleases } from '#core/releases/sagas.js'
import { superviseSaga } from '#core/runtime/supervision.js'
import { watchScanner } from '#core/scanner/sagas.js'
import { watchReleaseIndex } from '#core/search/sagas.js'
import { startDiagnostics, watchDiagnostics, watchStorage, watchStorageFailures } from '#core/settings/sagas.js'
import { watchCollectionValue } from '#core/sync/collection-value.js'
import { watchSync } from '#core/sync/sagas.js'
import { watchTargetPrices } from '#core/targets/sagas.js'
import { watchWrites } from '#core/writes/sagas.js'

const DEVICE_SAGAS = [watchConnection, watchDiagnostics, watchPurchases, watchRevocations, watchStorageFailures]

const ACCOUNT_SAGAS = [
  watchPreferences,
  watchWrites,
  watchFolders,
  watchDrafts,
  watchTargetPrices,
  watchSync,
  watchCollectionValue,
  watchPrefetch,
  watchReleases,
  watchPrices,
  watchPressings,
  watchArtists,
  watchStorage,
  watchReleaseIndex,
  watchLocalSearches,
  watchCatalogueSearch,
  watchScanner,
  watchExport,
  watchBackup,
  watchImages
]

export function * runRootSaga () {
  yield call(startDiagnostics)
  yield all([
    ...DEVICE_SAGAS.map(saga => call(superviseSaga, saga)),
    call(superviseSaga, watchAccount, ACCOUNT_SAGAS)
  ])
}
