// Sign-out must release the account's records from the JavaScript heap while the store and the modules stay alive.
// The backend runs in this process too, so it holds PLACEHOLDER, which the network replaces with a marker for the app.

import assert from 'node:assert/strict'
import { Agent } from 'node:http'
import { json as readJson } from 'node:stream/consumers'
import { test } from 'node:test'
import { getHeapSnapshot, setFlagsFromString } from 'node:v8'

import { selectLocalDataCounts } from '#core/account/local-data.js'
import { backupActions } from '#core/backup/slice.js'
import { selectCatalogueSearch } from '#core/catalogue/selectors.js'
import { catalogueActions } from '#core/catalogue/slice.js'
import { selectSummaries } from '#core/entities/list-selectors.js'
import { selectOwnership } from '#core/entities/ownership.js'
import { selectStoredTables } from '#core/entities/selectors.js'
import { selectIsExporting, selectReportScope } from '#core/export/selectors.js'
import { exportActions } from '#core/export/slice.js'
import { selectCoverProgress } from '#core/images/selectors.js'
import { selectInsights } from '#core/insights/selectors.js'
import { selectFacetGroups } from '#core/lists/facets.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { selectLocalMatches } from '#core/lists/search-results.js'
import { createFacetSelector, createListSelector } from '#core/lists/selectors.js'
import { selectSortOrder } from '#core/lists/sort-orders.js'
import { selectReleaseDetail } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { selectBarcodeIndex, selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { selectFurtherMatches, selectReleaseIndex } from '#core/search/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { createFakeFileSystem } from '#test/fakes/file-system.js'
import { createAppFixture } from '#test/support/app-fixture.js'
import { SEARCH_ID, searchInApp } from '#test/support/local-search.js'
import { createView } from '#test/support/store-state.js'

const PLACEHOLDER = 'zymurgyquartz'
// Bytes, so that the test itself holds no string with the marker. Lowercase letters survive folding and tokenizing.
const MARKER_BYTES = Buffer.from(PLACEHOLDER).reverse()
const BARCODE = '0012345678905'
const SORT_FIELDS_BY_LIST = {
  collection: ['artist', 'title', 'label', 'year', 'dateAdded', 'folder', 'value'],
  wantlist: ['artist', 'title', 'label', 'year', 'dateAdded', 'price']
}
const FACETS = ['format', 'genre', 'style', 'decade', 'rarity', 'artist', 'label', 'folder']
const ACCOUNT = {
  folders: [{ id: 10, name: `Folder ${PLACEHOLDER}` }],
  collection: [{ releaseId: 1, folderId: 10, fieldValues: [{ fieldId: 3, value: `Note ${PLACEHOLDER}` }] }, 1, 2],
  wantlist: [{ releaseId: 3, notes: `Want ${PLACEHOLDER}` }],
  releases: [1, 2, 3, 4].map(id => ({
    id,
    masterId: 9,
    title: `Title ${PLACEHOLDER} ${id}`,
    artists: [`Artist ${PLACEHOLDER}`],
    genres: [`Genre ${PLACEHOLDER}`],
    barcodes: [BARCODE],
    tracklist: [{ position: 'A1', title: `Overture ${PLACEHOLDER}`, duration: '', type_: 'track' }],
    lowestPrice: 10 + id
  }))
}

// By default a snapshot truncates each string to 1,024 characters.
setFlagsFromString('--heap-snapshot-string-limit=1000000')

const startApp = createAppFixture()
const getMarker = () => MARKER_BYTES.toString()

async function insertMarker ({ params }, forwardRequest) {
  // A pooled socket of Node's HTTP client retains the options of its first request. The phone uses XMLHttpRequest.
  const httpAgent = new Agent({ keepAlive: false })
  const response = await forwardRequest({ httpAgent, params: params?.q ? { ...params, q: PLACEHOLDER } : params })
  const data = response.data
    .replaceAll(PLACEHOLDER, getMarker())
    .replace(/"(?:coverUrl|username)":"[^"]+/g, `$&-${getMarker()}`)
  return { ...response, data }
}

async function runExports (app) {
  const { sharedFiles } = app.services.fileSharing
  for (const action of [
    exportActions.exportList({ listType: 'collection' }),
    exportActions.shareWantlist(),
    exportActions.shareReport({ folderId: 10, ownerName: getMarker() }),
    backupActions.saveBackup()
  ]) {
    app.dispatch(action)
    await app.waitForState(state => !selectIsExporting(state))
  }
  await app.waitForState(() => sharedFiles.length === 3 && sharedFiles[0].text.includes(getMarker()))
}

async function runWorkflows (app) {
  assert.equal((await searchInApp(app, `overture ${getMarker()}`)).matchCount, 3)
  app.dispatch(catalogueActions.searchCatalogue({ query: getMarker() }))
  await app.waitForState(state => selectCatalogueSearch(state).releases.length === 4)
  app.dispatch(scannerActions.lookUpCode({ barcode: BARCODE }))
  await app.waitForState(state => selectScan(state).catalogueReleases.length === 1)
  app.dispatch(releaseActions.openRelease({ releaseId: 1 }))
  await app.waitForState(state => selectReleaseDetail(state, 1) !== null)
  app.dispatch(writeActions.addCopy({ releaseId: 2, folderId: 10 }))
  await app.waitForWrites()
  await runExports(app)
  await app.waitForState(state => selectCoverProgress(state).savedCount === 3)
}

function selectListResults (state, listType) {
  const views = SORT_FIELDS_BY_LIST[listType].flatMap(sortField =>
    ['asc', 'desc'].map(sortDirection => createView({ listType, sortField, sortDirection, query: getMarker() })))
  const lists = views.map(view => createListSelector()(state, view))
  assert.ok(lists.every(list => list.entryCount > 0))
  return {
    lists,
    sortOrders: views.map(view => selectSortOrder(state, view)),
    facetCounts: createFacetSelector()(state, views[0]),
    facetGroups: FACETS.map(facet => selectFacetGroups(state, { listType, facet })),
    columns: Object.values(LIST_TABLES[listType]).map(selectColumn => selectColumn(state))
  }
}

function selectAccountResults (state) {
  return {
    records: Object.values(selectStoredTables(state)).flatMap(table => [...table.values()]),
    searchIndex: selectReleaseIndex(state).searchIndex,
    localMatches: selectLocalMatches(state, getMarker()),
    furtherMatches: selectFurtherMatches(state, SEARCH_ID),
    localDataCounts: selectLocalDataCounts(state),
    reportScope: selectReportScope(state, 10),
    insights: selectInsights(state),
    ownership: selectOwnership(state, selectSummaries(state).get(1)),
    barcodeIndex: selectBarcodeIndex(state),
    scan: selectScan(state)
  }
}

/** Returns `{ name, reference }` with a WeakRef for each result, because many hold only ids, ranks or amounts. */
function selectWeakReferences (state) {
  const resultGroups = [
    selectAccountResults(state),
    selectListResults(state, 'collection'),
    selectListResults(state, 'wantlist')
  ]
  return resultGroups
    .flatMap(Object.entries)
    .flatMap(([name, results]) => [results].flat().map(result => ({ name, reference: new WeakRef(result) })))
}

/** Taking the snapshot runs a full garbage collection. */
async function findMarkedStrings () {
  const { strings } = await readJson(getHeapSnapshot())
  return strings.filter(string => string.includes(getMarker()))
}

test('sign-out leaves no text, record or derived result of the account in the heap', async t => {
  let downloadResponse = {}
  const fileSystem = createFakeFileSystem({ createResponse: () => downloadResponse })
  const options = { ...ACCOUNT, services: { fileSystem }, isSignedIn: false, isForeground: true }
  const { app, username } = await startApp(t, options)
  app.network.interceptRequest = insertMarker
  await app.signIn({ username })
  await app.waitForPrefetch()
  await runWorkflows(app)
  const references = app.select(selectWeakReferences)

  // One image is on screen and downloading during the sign-out.
  let finishDownload
  downloadResponse = new Promise(resolve => { finishDownload = resolve })
  let unsubscribe = app.imageCache.subscribe(`https://images.test/${getMarker()}.jpeg`, () => {})
  await app.waitForState(() => fileSystem.requestedUrls.length === 4)
  assert.ok(await findMarkedStrings().then(strings => strings.includes(`Title ${getMarker()} 1`)))

  await app.signOut()
  unsubscribe()
  unsubscribe = null
  finishDownload({})
  await app.waitForIdle()
  app.network.requests.length = 0
  fileSystem.requestedUrls.length = 0

  const markedStrings = await findMarkedStrings()
  const retainedResults = references.filter(({ reference }) => reference.deref()).map(({ name }) => name)
  assert.deepEqual({ markedStrings, retainedResults }, { markedStrings: [], retainedResults: [] })
})
