// A draft that was sent loses the values that a later write assigns.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectDrafts } from '#core/entities/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import {
  addDrafts, assertAddedCopies, createDraftFixture, createNote, FIELD_REJECTION, restartOfflineDuringAdd
} from '#test/support/draft-writes.js'
import { createSummary } from '#test/support/store-state.js'
import { runWrite, waitForBulkWrites } from '#test/support/writes.js'

const startWithDrafts = createDraftFixture()

const COPY_WRITES = {
  'an edit': [instanceId => writeActions.editCopy({ instanceId, changes: { fieldValues: createNote('newer') } }),
    [[50, 10, 'newer']]],
  'the removal': [instanceId => writeActions.removeCopy({ instanceId }), []]
}

for (const [description, [createWrite, expectedCopies]] of Object.entries(COPY_WRITES)) {
  test(`${description} of its copy takes over the unsaved value of a draft`, async t => {
    const context = await startWithDrafts(t, [{ id: 'a' }])
    const { app, catalogue } = context
    catalogue.addFault({ ...FIELD_REJECTION, count: 1 })
    await runWrite(app, addDrafts('a'))
    await runWrite(app, createWrite(app.select(selectDrafts).get('a').instanceId))
    assertAddedCopies(context, expectedCopies)
  })
}

test('a later add that settles on the copy of a draft takes over its unsaved value', async t => {
  const context = await startWithDrafts(t, [{ id: 'a' }])
  const { app } = context
  await restartOfflineDuringAdd(context, 'a')

  app.dispatch(releaseActions.receiveCatalogueSummaries([createSummary({ id: 50 })]))
  app.setConnected(true)
  await runWrite(app, writeActions.addCopy({ releaseId: 50, changes: { fieldValues: createNote('newer') } }))
  await runWrite(app, addDrafts('a'))
  assertAddedCopies(context, [[50, 1, 'newer']])
})

test('of two drafts whose copies lack different ratings of one release, both end with the later rating', async t => {
  const context = await startWithDrafts(t, [{ id: 'a', rating: 1 }, { id: 'b', rating: 2, isDuplicateConfirmed: true }])
  const { app, catalogue, username } = context
  catalogue.addFault({ type: 'rejection', path: '/instances/', count: 2 })
  await runWrite(app, addDrafts('a', 'b'))
  await runWrite(app, addDrafts('a', 'b'))
  assertAddedCopies(context, [[50, 10, 'a'], [50, 10, 'b']])
  assert.equal(catalogue.getAccount(username).collection.at(-1).rating, 2)
})

test('a bulk edit to the current rating supersedes the rating of a waiting draft', async t => {
  const context = await startWithDrafts(t, [{ id: 'a', releaseId: 7, rating: 2, isDuplicateConfirmed: true }])
  const { app, catalogue, username } = context
  const [{ instanceId, rating }] = catalogue.getAccount(username).collection
  app.setConnected(false)
  app.dispatch(addDrafts('a'))
  app.dispatch(bulkActions.editCopies({ instanceIds: [instanceId], changes: { rating } }))
  await app.waitForIdle()
  app.setConnected(true)
  await waitForBulkWrites(app)
  assert.deepEqual(catalogue.getAccount(username).collection.map(copy => copy.rating), [rating, rating])
})
