import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCollectionItems, selectSummaries, selectWantItems } from '#core/entities/list-selectors.js'
import { selectInsights } from '#core/insights/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { loadRecordedAccount } from '#dev/catalogue/accounts/recorded-account.js'
import { assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import { startTestApp } from '#test/support/app.js'
import { startTestBackend } from '#test/support/backend.js'
import { createView } from '#test/support/store-state.js'

const LIST_SELECTORS = [selectCollectionItems, selectWantItems, selectSummaries]

test('the recorded account syncs in 40 API requests, launches in 2, and a second sync changes nothing', async t => {
  const account = await loadRecordedAccount({ directory: process.env.RECORDED_RESPONSES_DIRECTORY })
  const backend = await startTestBackend({ catalogueOptions: { accounts: [account] } })
  const { catalogue } = backend
  const app = await startTestApp({ backend })
  t.after(() => app.stop().finally(backend.stop))
  // In the background the app queues no prefetch jobs, whose requests are not part of the sync.
  app.setForeground(false)

  await app.signIn(account)
  assert.deepEqual(LIST_SELECTORS.map(selector => app.select(selector).size), [3104, 286, 3237])
  assert.equal(catalogue.getRequests().length, 40)

  catalogue.clearRequests()
  await app.restart()
  await app.waitForSync()
  assert.equal(catalogue.getRequests().length, 2)
  assertListsMatchCatalogue({ app, catalogue, username: account.username })

  const previousState = app.store.getState()
  await app.syncNow()
  assert.deepEqual(LIST_SELECTORS.map(selector => app.select(selector) === selector(previousState)), [true, true, true])
})

test('the recorded account, whose list pages have no genres, gets those of its details', async t => {
  const account = await loadRecordedAccount({ directory: process.env.RECORDED_RESPONSES_DIRECTORY })
  const smallAccount = { ...account, collection: account.collection.slice(0, 200), wantlist: [] }
  const backend = await startTestBackend({ catalogueOptions: { accounts: [smallAccount] } })
  const app = await startTestApp({ backend })
  t.after(() => app.stop().finally(backend.stop))
  app.setForeground(false)
  await app.signIn(account)
  assert.deepEqual(app.select(selectInsights).genres, [{ value: 'unknown', count: 200 }])

  app.setForeground(true)
  await app.waitForPrefetch()
  const { genres } = app.select(selectInsights)
  assert.equal(genres.some(({ value }) => value === 'unknown'), false)
  const view = createView({ filters: { genre: [genres[0].value] } })
  assert.equal(app.select(createListSelector(), view).entryCount, genres[0].count)
})
