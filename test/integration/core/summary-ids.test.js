// A stored summary ends up with its artist and label ids, wherever it came from.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectStoredTables } from '#core/entities/selectors.js'
import { addSummaryKeys } from '#core/entities/stored-keys.js'
import { releaseActions } from '#core/releases/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { COLLECTION_PAGES, createAppFixture, createIdRange } from '#test/support/app-fixture.js'

const startApp = createAppFixture()

const selectStoredSummaries = state => selectStoredTables(state).summaries

function removeIds ({ artistIds, recordVersion, ...summary }) {
  return addSummaryKeys({ ...summary, labels: summary.labels.map(({ id, ...label }) => label) })
}

test('summaries without ids make the next sync read every page once, although no count changed', async t => {
  const { app, catalogue } = await startApp(t, { collection: createIdRange(1, 101), wantlist: [200] })
  const expectedSummaries = app.select(selectStoredSummaries)
  const summaries = Array.from(expectedSummaries.values(), removeIds)
  await app.services.repository.saveChanges({ upsert: { summaries } })
  await app.restart()
  await app.waitForState(state => selectStoredSummaries(state).get(200)?.artistIds)
  assert.deepEqual(app.select(selectStoredSummaries), expectedSummaries)
  assert.equal(catalogue.getRequests(COLLECTION_PAGES).length, 2)
})

test('a want that is added from a search row is stored with its ids', async t => {
  const labels = [{ id: 5, name: 'Lantern', catno: 'LN 1' }]
  const releases = [{ id: 300, title: 'Xylograph', artists: [{ id: 4, name: 'Omen (2)' }], labels }]
  const { app, backend, username } = await startApp(t, { releases })
  const { sendRequest } = await backend.signIn({ username })
  const { body: searchPage } = await sendRequest('GET', '/search?q=xylograph')
  app.dispatch(releaseActions.receiveCatalogueSummaries(searchPage.items))
  app.dispatch(writeActions.addWant({ releaseId: 300 }))
  const summary = await app.waitForState(state => selectStoredSummaries(state).get(300))
  assert.deepEqual([summary.artistIds, summary.labels], [[4], labels])
})
