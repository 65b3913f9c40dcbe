// The scanner fixture with an account for drafts, and readers of the To add list.

import { selectDraftEntries } from '#core/drafts/entries.js'
import { selectDrafts } from '#core/entities/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createTestBarcode } from '#test/support/barcodes.js'
import { startScannerFixture } from '../scanner/fixture.js'

export const [OWNED_BARCODE, REISSUE_BARCODE, UNLISTED_BARCODE, SHARED_BARCODE, UNKNOWN_BARCODE] =
  [0, 2, 4, 6, 8].map(createTestBarcode)
export const FOLDER_ID = 20

const account = createAccount({
  collection: [1],
  folders: [{ id: FOLDER_ID, name: 'CDs' }],
  releases: [
    { id: 1, masterId: 10, barcodes: [OWNED_BARCODE] },
    { id: 2, masterId: 10, barcodes: [REISSUE_BARCODE] },
    { id: 3, barcodes: [UNLISTED_BARCODE] },
    { id: 4, masterId: 40, barcodes: [SHARED_BARCODE] },
    { id: 5, masterId: 40, barcodes: [SHARED_BARCODE] }
  ]
})

const selectOldestFirst = state => [...selectDraftEntries(state)].reverse()
const selectStatuses = state => selectOldestFirst(state).map(({ status }) => status)

export async function startDraftFixture ({ hasMirror, onAppStart }) {
  let app
  function handleAppStart (startedApp) {
    app = startedApp
    onAppStart(app)
  }
  return {
    ...await startScannerFixture({ account, hasMirror, onAppStart: handleAppStart }),
    getEntries: () => app.select(selectOldestFirst),
    getDrafts: () => app.select(selectOldestFirst).map(({ draft }) => draft),
    getRequests: pattern => app.network.requests.filter(({ url }) => pattern.test(url)),
    addToStack: barcodes => barcodes.forEach(barcode => app.dispatch(scannerActions.addToStack({ barcode }))),
    waitForStatuses: statuses => app.waitForState(state => String(selectStatuses(state)) === String(statuses)),
    waitForEntries: predicate => app.waitForState(state => selectDraftEntries(state).every(predicate)),
    waitForStoredCount: count => app.waitForState(state => selectDrafts(state).size === count, { isTimeFrozen: true }),
    waitForNotification: type => app.waitForState(state => state.notifications.find(entry => entry.type === type))
  }
}
