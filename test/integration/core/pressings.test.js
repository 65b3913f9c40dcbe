// Loading, storing and merging the versions of a master. The backend has no mirror until a test imports one.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectOpenMaster } from '#core/pressings/selectors.js'
import { pressingActions } from '#core/pressings/slice.js'
import { createVersionEntries } from '#core/pressings/version-index.js'
import { settingsActions } from '#core/settings/slice.js'
import { assertDeviceWiped, createAppFixture, createIdRange } from '#test/support/app-fixture.js'
import { waitUntil } from '#test/support/wait-until.js'

const startApp = createAppFixture()
let masterCount = 0

async function startWithMaster (testContext, { versionCount }) {
  const masterId = ++masterCount * 1000
  const createRelease = id => ({ id, masterId, title: 'Album', artists: ['Band'], runouts: [`XY ${id} A`] })
  const fixture = await startApp(testContext, { releases: createIdRange(masterId, versionCount).map(createRelease) })
  const { app } = fixture

  async function waitForLoad () {
    await app.waitForState(state => selectOpenMaster(state, masterId).status !== 'loading')
    const { status, errorCode, record } = app.select(selectOpenMaster, masterId)
    const entries = record ? createVersionEntries({ record, leadingIds: [] }) : []
    return { outcome: `${errorCode ?? status} ${entries.length}`, entries }
  }
  function openMaster () {
    app.dispatch(pressingActions.openMaster({ masterId }))
    return waitForLoad()
  }
  const closeMaster = () => app.dispatch(pressingActions.closeMaster({ masterId }))
  const listRequestedPages = () =>
    app.network.requests.filter(({ url }) => url.endsWith('/versions')).map(request => request.params.page)
  return { ...fixture, masterId, waitForLoad, openMaster, closeMaster, listRequestedPages }
}

test('without a mirror, each page costs one catalogue request, once, and the master opens offline', async context => {
  const { app, catalogue, openMaster, closeMaster, listRequestedPages } =
    await startWithMaster(context, { versionCount: 150 })
  assert.equal((await openMaster()).outcome, 'ready 150')
  closeMaster()
  assert.equal((await openMaster()).outcome, 'ready 150')
  assert.deepEqual([listRequestedPages(), catalogue.getRequests().length], [[1, 2, 1], 1 + 2])

  app.setConnected(false)
  await app.restart()
  assert.equal((await openMaster()).outcome, 'offline 150')
})

test('a load that loses the signal keeps its pages across a restart, and resumes when it returns', async context => {
  const { app, masterId, openMaster, waitForLoad, listRequestedPages } =
    await startWithMaster(context, { versionCount: 210 })
  app.network.interceptRequest = ({ params }) => {
    if (params?.page !== 3) return
    app.network.interceptRequest = null
    app.setConnected(false)
    throw new Error('The fake network lost the connection')
  }
  assert.equal((await openMaster()).outcome, 'offline 200')
  await app.restart()
  assert.equal((await openMaster()).outcome, 'offline 200')

  app.setForeground(true)
  app.setConnected(true)
  await app.waitForState(state => selectOpenMaster(state, masterId).status === 'ready')
  assert.deepEqual([(await waitForLoad()).outcome, listRequestedPages()], ['ready 210', [1, 2, 3, 1, 3]])
})

test('a load outlives its screen, and a second opening shares it', async context => {
  const { app, masterId, openMaster, closeMaster, listRequestedPages } =
    await startWithMaster(context, { versionCount: 3 })
  app.dispatch(pressingActions.openMaster({ masterId }))
  closeMaster()
  assert.deepEqual([(await openMaster()).outcome, listRequestedPages()], ['ready 3', [1]])
  closeMaster()
  assert.deepEqual(app.store.getState().pressings, {})
})

test('a full disk does not hide the versions, and "Clear cache" and sign-out remove them', async context => {
  const { app, openMaster, closeMaster } = await startWithMaster(context, { versionCount: 90 })
  const countStoredMasters = async () => (await app.services.repository.loadRecords('masterVersions')).length
  app.setDiskFull(true)
  assert.deepEqual([(await openMaster()).outcome, await countStoredMasters()], ['ready 90', 0])
  app.setDiskFull(false)
  closeMaster()
  assert.deepEqual([(await openMaster()).outcome, await countStoredMasters()], ['ready 90', 1])

  app.dispatch(settingsActions.clearCache())
  await waitUntil(async () => await countStoredMasters() === 0)
  await app.signOut()
  assertDeviceWiped(app)
  assert.deepEqual(app.store.getState().pressings, {})
})

test('an unknown master has no versions', async context => {
  const { openMaster } = await startWithMaster(context, { versionCount: 0 })
  assert.equal((await openMaster()).outcome, 'not_found 0')
})

test('the mirror answers at no catalogue request, and asking twice for newer versions costs two', async context => {
  const { app, backend, catalogue, website, masterId, openMaster, waitForLoad } =
    await startWithMaster(context, { versionCount: 2 })
  await backend.importMirror()
  website.updateRelease({ releaseId: masterId + 500, masterId })
  assert.deepEqual([(await openMaster()).outcome, catalogue.getRequests().length], ['ready 2', 0])

  const checkAction = pressingActions.loadVersions({ masterId, source: 'api' })
  app.dispatch(checkAction)
  app.dispatch(checkAction)
  await waitForLoad()
  assert.equal(catalogue.getRequests().length, 2)

  await app.restart()
  const rows = (await openMaster()).entries.map(({ version, isNewer }) => [version.id, version.runouts, isNewer])
  const mirrorRows = [masterId, masterId + 1].map(id => [id, [`XY ${id} A`], false])
  assert.deepEqual(rows.sort(), [...mirrorRows, [masterId + 500, null, true]])
})
