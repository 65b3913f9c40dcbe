// The discography of an artist, and credit queries that follow the lists.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCreditQuery, selectDiscography } from '#core/artists/selectors.js'
import { artistActions } from '#core/artists/slice.js'
import { selectCollectionItems } from '#core/entities/list-selectors.js'
import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'
import { settingsActions } from '#core/settings/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { createAppFixture, createIdRange } from '#test/support/app-fixture.js'

const startApp = createAppFixture()
const queryId = 'query'

test('a discography loads one page unasked, when the signal returns, and one more per request', async context => {
  const artistId = 4001
  const releases = createIdRange(1000, 130).map(id => ({ id, artists: [{ id: artistId, name: 'Prolific' }] }))
  const { app, catalogue } = await startApp(context, { releases, isForeground: true })
  async function waitForStatus (expectedStatus) {
    await app.waitForState(state => selectDiscography(state, queryId).status === expectedStatus)
    const { albums, hasMore } = app.select(selectDiscography, queryId)
    return { albumCount: albums.length, hasMore, requestCount: catalogue.getRequests({ path: /^\/artists\// }).length }
  }

  app.setConnected(false)
  app.dispatch(artistActions.openDiscography({ queryId, artistId }))
  assert.deepEqual(await waitForStatus('failed'), { albumCount: 0, hasMore: true, requestCount: 0 })
  app.setConnected(true)
  assert.deepEqual(await waitForStatus('ready'), { albumCount: 100, hasMore: true, requestCount: 1 })
  app.dispatch(artistActions.loadNextPage({ queryId }))
  app.dispatch(artistActions.loadNextPage({ queryId }))
  assert.deepEqual(await waitForStatus('ready'), { albumCount: 130, hasMore: false, requestCount: 2 })

  app.dispatch(artistActions.closeDiscography({ queryId }))
  app.dispatch(artistActions.openDiscography({ queryId, artistId }))
  assert.deepEqual(await waitForStatus('ready'), { albumCount: 100, hasMore: true, requestCount: 2 })
})

test('an unknown artist has a complete discography without albums', async context => {
  const { app } = await startApp(context)
  app.dispatch(artistActions.openDiscography({ queryId, artistId: 404 }))
  await app.waitForState(state => selectDiscography(state, queryId).status !== 'loading')
  const { status, albums, hasMore } = app.select(selectDiscography, queryId)
  assert.deepEqual({ status, albums, hasMore }, { status: 'ready', albums: [], hasMore: false })
})

test('a credit query reports a failed read, and recovers when the lists change', async context => {
  const releases = [{ id: 11, credits: [{ id: 4003, name: 'Ida Lund', role: 'Piano' }] }]
  const { app } = await startApp(context, { releases, collection: [11, 11], isForeground: true })
  const error = new AppError('The fake repository failed', { code: APP_ERROR_CODES.storageFailed })
  const failingRead = context.mock.method(app.services.repository, 'readConcurrently', () => Promise.reject(error))
  app.dispatch(artistActions.startCreditQuery({ queryId, queryType: 'releaseIds', parameters: { artistId: 4003 } }))
  await app.waitForState(state => selectCreditQuery(state, queryId).hasFailed)

  failingRead.mock.restore()
  const [instanceId] = app.select(selectCollectionItems).keys()
  app.dispatch(writeActions.removeCopy({ instanceId }))
  await app.waitForState(state => selectCreditQuery(state, queryId).result)
  assert.deepEqual(app.select(selectCreditQuery, queryId), { result: [11], hasFailed: false })
})

test('credit counts follow a removal and "Clear cache", and end with the account', async context => {
  const credits = [{ id: 4002, name: 'Sol Weiner', role: 'Producer' }]
  const releases = [1, 2, 3, 4].map(id => ({ id, credits }))
  const { app } = await startApp(context, { releases, collection: [1, 2, 3], wantlist: [4], isForeground: true })
  const waitForCount = expectedCount => app.waitForState(state => {
    const { result } = selectCreditQuery(state, queryId)
    return result?.countsByArtistId.get(4002) === expectedCount && result
  })

  const parameters = { credits: [{ artistId: 4002, name: 'Sol Weiner' }], companies: [] }
  app.dispatch(artistActions.startCreditQuery({ queryId, queryType: 'counts', parameters }))
  assert.equal((await waitForCount(3)).isComplete, true)
  const [instanceId] = app.select(selectCollectionItems).keys()
  app.dispatch(writeActions.removeCopy({ instanceId }))
  assert.equal((await waitForCount(2)).isComplete, true)
  await app.waitForWrites()

  app.setConnected(false)
  app.dispatch(settingsActions.clearCache())
  assert.equal((await waitForCount(0)).isComplete, false)
  await app.signOut()
  assert.deepEqual(app.store.getState().artists, { creditQueries: {}, discographies: {} })
})
