// One backend for a file of scanner tests, and for each test a signed-in app whose prefetch has finished.

import { after, afterEach, beforeEach } from 'node:test'

import { parseBarcode } from '@sleevecase/common/barcodes.js'

import { selectListedDrafts } from '#core/drafts/selectors.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { startTestApp } from '#test/support/app.js'
import { startTestBackend } from '#test/support/backend.js'

export const SEARCH_MATCHER = { path: '/database/search' }

export const getIds = matches => matches.map(match => match.id)

/** `onAppStart` receives the app of each test. */
export async function startScannerFixture ({ account, hasMirror = false, onAppStart }) {
  const backend = await startTestBackend({ hasMirror, catalogueOptions: { accounts: [account] } })
  const { catalogue } = backend
  let app

  beforeEach(async () => {
    catalogue.clearFaults()
    app = await startTestApp({ backend })
    onAppStart(app)
    await app.signIn()
    await app.waitForPrefetch()
    catalogue.clearRequests()
    app.network.requests.length = 0
  })
  afterEach(() => app.stop())
  after(() => backend.stop())

  function startLookup (text, options) {
    app.dispatch(scannerActions.lookUpCode({ ...parseBarcode(text), text, ...options }))
  }

  async function waitForScan (predicate, options) {
    await app.waitForState(state => predicate(selectScan(state)), options)
    return app.select(selectScan)
  }

  function scanBarcode (text, options) {
    startLookup(text, options)
    return waitForScan(scan => scan.status !== 'loading' && scan.storageStatus !== 'loading')
  }

  return {
    catalogue,
    startLookup,
    waitForScan,
    scanBarcode,
    typeCode: text => scanBarcode(text, { isTyped: true }),
    getSearchQueries: () => catalogue.getRequests(SEARCH_MATCHER).map(request => request.query),
    getListedCodes: () => app.select(selectListedDrafts).map(({ code }) => code.text)
  }
}
