// What Release Detail reads from the mirror, and sharing.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { selectEarlierReleaseYear, selectRelease, selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createFakeClock } from '#test/fakes/clock.js'
import { startBackendOnClock } from '#test/support/app-fixture.js'
import { startTestApp } from '#test/support/app.js'
import { describeNotification } from '#views/text/notifications.js'

const RELEASES = [
  { id: 1, masterId: 50, year: 2015, title: 'Owned Reissue' },
  { id: 2, masterId: 50, year: 1961, title: 'Its Original' },
  { id: 3, masterId: 60, year: 1999, title: 'Unlisted Reissue' },
  { id: 4, masterId: 60, year: 1974, title: 'Unlisted Original' }
]
const UNKNOWN_RELEASE_ID = 99

const clock = createFakeClock()
let backend

before(async () => {
  backend = await startBackendOnClock({ clock, accounts: [createAccount({ collection: [1], releases: RELEASES })] })
  await backend.importMirror({ dumpDate: '2026-11-01' })
})
after(() => backend.stop())

async function startApp (t) {
  const app = await startTestApp({ backend, clock })
  t.after(() => app.stop().finally(backend.reset))
  await app.signIn()
  await app.waitForPrefetch()
  backend.catalogue.clearRequests()
  app.network.requests.length = 0
  return app
}

const selectEarlierYear = (state, releaseId) => selectEarlierReleaseYear(state, selectRelease(state, releaseId) ?? {})
const countMasterLookups = app => app.network.requests.filter(({ url }) => url === '/masters/lookup').length

async function openRelease (app, releaseId) {
  app.dispatch(releaseActions.openRelease({ releaseId }))
  await app.waitForIdle()
}

test('the original year of a listed album is stored, and that of another costs one lookup', async t => {
  const app = await startApp(t)
  for (const [releaseId, expectedYear, expectedLookupCount] of [[1, 1961, 0], [2, null, 0], [3, 1974, 1]]) {
    await openRelease(app, releaseId)
    assert.equal(app.select(selectEarlierYear, releaseId), expectedYear)
    assert.equal(countMasterLookups(app), expectedLookupCount)
  }
  assert.deepEqual(backend.catalogue.getRequests({ path: '/masters' }), [])
})

test('the original year of an unlisted release arrives when the connection returns', async t => {
  const app = await startApp(t)
  await openRelease(app, 3)
  app.setConnected(false)
  await app.restart()
  await openRelease(app, 3)
  assert.equal(app.select(selectEarlierYear, 3), null)
  app.setConnected(true)
  assert.equal(await app.waitForState(state => selectEarlierYear(state, 3)), 1974)
})

test('referenced releases get their titles from the phone, then from the mirror, at no catalogue request', async t => {
  const app = await startApp(t)
  const releaseIds = [1, 3, 4, UNKNOWN_RELEASE_ID]
  async function lookUpTitles () {
    app.dispatch(releaseActions.lookUpSummaries({ releaseIds }))
    await app.waitForIdle()
    return releaseIds.map(releaseId => app.select(selectReleaseSummary, releaseId)?.title)
  }
  await openRelease(app, 3)
  app.setConnected(false)
  await app.restart()
  backend.catalogue.clearRequests()
  assert.deepEqual(await lookUpTitles(), ['Owned Reissue', 'Unlisted Reissue', undefined, undefined])
  app.setConnected(true)
  assert.deepEqual(await lookUpTitles(), ['Owned Reissue', 'Unlisted Reissue', 'Unlisted Original', undefined])
  assert.deepEqual(backend.catalogue.getRequests({ path: /^\/releases\// }), [])
})

test('a share sheet that fails to open is reported to the user', async t => {
  const app = await startApp(t)
  t.mock.method(app.services.fileSharing, 'shareText', () => Promise.reject(new Error('No activity')))
  app.dispatch(releaseActions.shareRelease({ text: 'Owned Reissue' }))
  const notification = await app.waitForState(selectCurrentNotification)
  assert.equal(describeNotification({ notification }).title, 'Couldn’t open the share sheet')
  assert.deepEqual(app.services.diagnostics.errors.splice(0).map(error => error.message), ['No activity'])
})
