import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { listMasterIds } from '#core/entities/masters.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import {
  selectAwaitedData, selectCacheProgress, selectCanAnswerOffline, selectDueChecks, selectPressingsDate,
  selectScannableCount
} from '#core/prefetch/selectors.js'
import { selectReleaseDetail } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { settingsActions } from '#core/settings/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { createIdRange, startBackendOnClock } from '#test/support/app-fixture.js'
import { hasPendingJobs, startTestApp } from '#test/support/app.js'
import { waitUntil } from '#test/support/wait-until.js'

const DUMP_DATE = '2026-11-01'
const NEWER_DUMP_DATE = '2026-12-01'
const NEW_RELEASE_ID = 9

const createRelease = id => ({ id, masterId: 5000 + id })
const createMirroredAccount = ({ username, collection, wantlist = [] }) =>
  createAccount({ username, collection, wantlist, releases: [...collection, ...wantlist].map(createRelease) })

const clock = createFakeClock()
let backend

before(async () => {
  const accounts = [
    createMirroredAccount({ username: 'small', collection: [1, 2], wantlist: [3] }),
    createMirroredAccount({ username: 'edited', collection: [4], wantlist: [5] }),
    createMirroredAccount({ username: 'withdrawn', collection: [6] }),
    createMirroredAccount({ username: 'large', collection: createIdRange(100, 450) })
  ]
  backend = await startBackendOnClock({ clock, accounts })
  await backend.importMirror({ dumpDate: DUMP_DATE })
  const releases = [createRelease(1), createRelease(3), createRelease(NEW_RELEASE_ID)]
  const lists = { collection: [1, NEW_RELEASE_ID], wantlist: [3] }
  backend.catalogue.addAccount(createAccount({ username: 'recent', releases, ...lists }))
})
after(() => backend.stop())

const refuseQueuing = ({ url }) => url === '/prefetch'
  ? { status: 422, data: JSON.stringify({ code: 'limit_exceeded', message: 'The queue is full' }) }
  : undefined

/** The app queues nothing until `interceptRequest` is replaced, so whatever it stores comes from lookups. */
async function startApp (t, username) {
  const app = await startTestApp({ backend, clock })
  t.after(() => app.stop().finally(backend.reset))
  app.setForeground(false)
  await app.signIn({ username })
  app.network.interceptRequest = refuseQueuing
  backend.catalogue.clearRequests()
  return app
}

async function runLookups (app) {
  app.network.requests.length = 0
  app.setForeground(true)
  await app.syncNow()
  await app.waitForPrefetch()
}

function listRequestedIds (app, url) {
  const requests = app.network.requests.filter(request => request.url === url)
  return requests.flatMap(({ body }) => body.releaseIds ?? body.masterIds).sort((first, second) => first - second)
}

test('lookups make the phone answer offline with no release request, and are not repeated', async t => {
  const app = await startApp(t, 'small')
  assert.deepEqual([app.select(selectCanAnswerOffline), app.select(selectPressingsDate)], [false, null])
  await runLookups(app)
  app.setConnected(false)
  await app.restart()

  assert.deepEqual([app.select(selectCanAnswerOffline), app.select(selectPressingsDate)], [true, DUMP_DATE])
  assert.deepEqual([app.select(selectScannableCount), app.select(selectAwaitedData)], [3, 'prices'])
  assert.deepEqual(backend.catalogue.getRequests({ path: /^\/(releases|masters)\// }), [])

  app.setConnected(true)
  await runLookups(app)
  assert.deepEqual([listRequestedIds(app, '/releases/lookup'), listRequestedIds(app, '/masters/lookup')], [[], []])
})

test('a release that the mirror lacks is queued first, and the counts of the others last', async t => {
  const app = await startApp(t, 'recent')
  app.network.interceptRequest = null
  app.setForeground(true)
  await app.waitForPrefetch()

  const jobs = []
  for (const { body } of app.network.requests.filter(({ url }) => url === '/prefetch')) {
    body.positions.forEach((position, index) => { jobs[position] ??= `${body.resourceType} ${body.releaseIds[index]}` })
  }
  assert.deepEqual([jobs[0], jobs[1], jobs.slice(2, 4).sort(), jobs.slice(4).sort()], [
    'detail 9', 'price 3', ['price 1', 'price 9'], ['detail 1', 'detail 3']
  ])
  assert.deepEqual([app.select(selectAwaitedData), app.select(selectCacheProgress).communityCount], [null, 3])
})

test('a mirror record is dated by its dump, and opening it adds the counts and images', async t => {
  const app = await startApp(t, 'small')
  await runLookups(app)
  const [{ have, images, detailCachedAt, tracklist }] = await app.services.repository.loadRecords('details', [1])
  assert.deepEqual([have, images, Date.parse(detailCachedAt)], [null, [], Date.parse(DUMP_DATE)])

  app.dispatch(releaseActions.openRelease({ releaseId: 1 }))
  await app.waitForState(state => selectReleaseDetail(state, 1)?.isFromMirror === false)
  const detail = app.select(selectReleaseDetail, 1)
  assert.ok(detail.have > 0 && detail.images.length > 0)
  assert.deepEqual(detail.tracklist, tracklist)
})

test('a release that the catalogue has withdrawn since the dump stays scannable', async t => {
  const app = await startApp(t, 'withdrawn')
  backend.catalogue.website.removeRelease({ releaseId: 6 })
  app.network.interceptRequest = null
  app.setForeground(true)
  await app.waitForPrefetch()
  assert.deepEqual([app.select(selectDetailStats).get(6).isNotFound, app.select(selectScannableCount)], [true, 1])
})

test('killed lookups resume with what is not stored, and claim no pressings meanwhile', async t => {
  const app = await startApp(t, 'large')
  const answeredUrls = new Set()
  let heldRequestCount = 0
  app.network.interceptRequest = ({ url, body }) => {
    if (!url.endsWith('/lookup') || body.masterIds?.length === 0) return
    if (answeredUrls.has(url)) return new Promise(() => heldRequestCount++)
    answeredUrls.add(url)
  }
  app.setForeground(true)
  await app.waitForState(() => heldRequestCount === 2, { isTimeFrozen: true })
  app.setConnected(false)
  await app.restart()
  assert.deepEqual([app.select(selectScannableCount), app.select(selectPressingsDate)], [200, null])

  app.network.interceptRequest = refuseQueuing
  app.setConnected(true)
  await runLookups(app)
  assert.deepEqual(['/releases/lookup', '/masters/lookup'].map(url => listRequestedIds(app, url).length), [250, 250])
  assert.deepEqual([app.select(selectScannableCount), app.select(selectPressingsDate)], [450, DUMP_DATE])
})

test('ids that did not fit a response are requested again', async t => {
  const app = await startApp(t, 'small')
  async function keepFirstItem (forwardRequest) {
    const { items, mirrorDate } = JSON.parse((await forwardRequest()).data)
    const remainingIds = items.splice(1).map(item => item.id)
    return { data: JSON.stringify({ items, remainingIds, mirrorDate }) }
  }
  app.network.interceptRequest = (request, forwardRequest) =>
    request.url.endsWith('/lookup') ? keepFirstItem(forwardRequest) : refuseQueuing(request)
  await runLookups(app)

  const masters = await app.services.repository.loadRecords('masters')
  assert.deepEqual([app.select(selectScannableCount), masters.filter(master => master.versionCount > 0).length], [3, 3])
})

for (const [cause, failure] of Object.entries({
  'an internal error': { status: 500, data: JSON.stringify({ code: 'internal_error', message: 'Internal error' }) },
  "a proxy's 504": { status: 504, data: '<html></html>' }
})) {
  test(`a master lookup that keeps failing with ${cause} backs off, stops no prefetch and is not "ready"`, async t => {
    const app = await startApp(t, 'small')
    const isMasterLookup = ({ body }) => body?.masterIds?.length > 0
    app.network.interceptRequest = request => isMasterLookup(request) ? failure : undefined
    app.setForeground(true)
    const isBackendBusy = () => hasPendingJobs(backend)
    await app.waitForState(state => selectCacheProgress(state).priceCount === 3, { isBackendBusy })
    await app.passTime(3 * 60_000)
    assert.ok(app.network.requests.filter(isMasterLookup).length <= 12)
    assert.deepEqual([app.select(selectAwaitedData), app.select(selectCanAnswerOffline)], ['pressings', false])

    app.network.interceptRequest = null
    await app.waitForPrefetch()
    assert.deepEqual([app.select(selectAwaitedData), app.select(selectPressingsDate)], [null, DUMP_DATE])
  })
}

test('"Clear cache" between two batches leaves no claim of pressings, and the next sync completes them', async t => {
  const app = await startApp(t, 'large')
  let batchCount = 0
  async function clearCacheFirst (forwardRequest) {
    app.dispatch(settingsActions.clearCache())
    await waitUntil(() => app.select(selectCurrentNotification)?.type === 'cacheCleared')
    return forwardRequest()
  }
  app.network.interceptRequest = (request, forwardRequest) => {
    const isSecondBatch = request.body?.masterIds?.length > 0 && ++batchCount === 2
    return isSecondBatch ? clearCacheFirst(forwardRequest) : refuseQueuing(request)
  }
  app.setForeground(true)
  await app.waitForState(state => selectDueChecks(state).length === 0, { isTimeFrozen: true })
  assert.equal(app.select(selectPressingsDate), null)

  await runLookups(app)
  const masters = await app.services.repository.loadRecords('masters')
  assert.deepEqual([masters.length, app.select(selectPressingsDate)], [450, DUMP_DATE])
})

test('the stored masters follow a write, and "Clear cache" withdraws the claim', async t => {
  const app = await startApp(t, 'edited')
  await runLookups(app)
  app.dispatch(writeActions.removeWant({ releaseId: 5 }))
  await app.waitForWrites()
  await app.waitForState(state => selectDueChecks(state).length === 0)
  const masters = await app.services.repository.loadRecords('masters')
  assert.deepEqual(masters.map(master => master.id), [...listMasterIds(app.select(selectSummaries))])
  assert.deepEqual([masters.length, app.select(selectPressingsDate)], [1, DUMP_DATE])

  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectDetailStats(state).size === 0)
  assert.deepEqual([app.select(selectCanAnswerOffline), app.select(selectPressingsDate)], [false, null])
})

// Last, because it replaces the mirror.
test('after a newer import, masters and mirror records are looked up again while the phone stays ready', async t => {
  const app = await startApp(t, 'small')
  await runLookups(app)
  await backend.importMirror({ dumpDate: NEWER_DUMP_DATE })
  const readinessValues = new Set()
  app.onStateChange = () => readinessValues.add(app.select(selectCanAnswerOffline))
  await runLookups(app)

  assert.deepEqual(listRequestedIds(app, '/masters/lookup'), [5001, 5002, 5003])
  assert.deepEqual(listRequestedIds(app, '/releases/lookup'), [1, 2, 3])
  assert.deepEqual([app.select(selectPressingsDate), [...readinessValues]], [NEWER_DUMP_DATE, [true]])
})
