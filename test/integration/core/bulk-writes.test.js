// Bulk edits and removals: their requests, progress, order and limit.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_FIELD_VALUE_COUNT } from '@sleevecase/common/limits.js'

import { selectCollectionItems, selectPendingActions } from '#core/entities/list-selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { writeActions } from '#core/writes/actions.js'
import { MAX_BULK_ACTION_COUNT, bulkActions } from '#core/writes/bulk-slice.js'
import { assertListsMatchCatalogue, createIdRange } from '#test/support/app-fixture.js'
import {
  MOVE, countMovedCopies, createBulkAppFixture, instanceIds, listRemoteFolderIds
} from '#test/support/bulk-writes.js'
import {
  BUSY_RESPONSE, assertProgress, interceptWrites, listFailures, listWrites, runWrite, waitForBulkWrites
} from '#test/support/writes.js'

const startBulkApp = createBulkAppFixture()

test('a bulk move shows at once, sends two at a time at list priority, and ends with one summary', async t => {
  const context = await startBulkApp(t)
  const { app } = context
  const concurrentCounts = []
  interceptWrites(app, () => { concurrentCounts.push(app.network.activeRequestCount + 1) })
  app.dispatch(MOVE)
  app.dispatch(MOVE)
  assert.equal(countMovedCopies(app), 10)
  assertProgress(app, { status: 'running', operation: 'move', remainingCount: 10, remainingSeconds: 12 })

  await waitForBulkWrites(app)
  assertListsMatchCatalogue(context)
  assert.deepEqual(listWrites(app).map(request => request.params.priority), Array(10).fill('list'))
  assert.equal(Math.max(...concurrentCounts), 2)
  assertProgress(app, { status: 'finished', savedCount: 10, failedCount: 0, unchangedCount: 0 })
  assert.equal(app.select(selectCurrentNotification), null)
})

test('unchanged values cost no request, and a rating is sent once per release', async t => {
  const context = await startBulkApp(t)
  const { app, catalogue } = context
  const fieldValues = [{ fieldId: 1, value: 'Mint (M)' }, { fieldId: 3, value: '' }]
  const changes = { folderId: 1, rating: 4, fieldValues }
  const createEdit = count => bulkActions.editCopies({ instanceIds: instanceIds.slice(0, count), changes })
  await runWrite(app, createEdit(2))
  assert.equal(catalogue.getRequests().length, 3)
  await runWrite(app, createEdit(3))
  assert.equal(catalogue.getRequests().length, 5)
  assertProgress(app, { savedCount: 1, unchangedCount: 2 })
  await runWrite(app, createEdit(3))
  assert.equal(catalogue.getRequests().length, 5)
  assertProgress(app, { status: 'finished', savedCount: 0, unchangedCount: 3 })
  assertListsMatchCatalogue(context)
})

test('more field values than one request takes are sent in two', async t => {
  const fieldIds = createIdRange(1, MAX_FIELD_VALUE_COUNT + 1)
  const fields = fieldIds.map(id => ({ id, name: `Field ${id}`, type: 'textarea', position: id, lines: 1 }))
  const context = await startBulkApp(t, { fields })
  const { app } = context
  const fieldValues = fieldIds.map(fieldId => ({ fieldId, value: 'text' }))
  await runWrite(app, bulkActions.editCopies({ instanceIds: [101], changes: { folderId: 10, fieldValues } }))
  assert.deepEqual([listWrites(app).length, app.select(selectCollectionItems).get(101).fieldValues], [2, fieldValues])
  assertListsMatchCatalogue(context)
})

test('wants are edited and removed in bulk', async t => {
  const context = await startBulkApp(t)
  const { app, catalogue, username } = context
  await runWrite(app, bulkActions.editWants({ releaseIds: [21, 22, 23], changes: { notes: '', rating: 3 } }))
  assert.deepEqual(listWrites(app).map(request => request.body), [{ notes: '', rating: 3 }, { rating: 3 }])
  await runWrite(app, bulkActions.removeWants({ releaseIds: [21, 22] }))
  assert.deepEqual(catalogue.getAccount(username).wantlist.map(want => [want.releaseId, want.rating]), [[23, 3]])
  assertListsMatchCatalogue(context)
})

test('the value, the prefetch and a sync wait for the end of a run, also through a pause', async t => {
  const { app } = await startBulkApp(t, { isForeground: true })
  interceptWrites(app, writeCount => writeCount === 5 ? BUSY_RESPONSE : undefined)
  app.dispatch(bulkActions.removeCopies({ instanceIds: instanceIds.slice(1) }))
  app.setForeground(false)
  app.setForeground(true)
  await waitForBulkWrites(app)
  assert.deepEqual(app.network.requests.slice(0, 10), listWrites(app))

  await app.passTime(10_000)
  const countRequests = url => app.network.requests.filter(request => request.url === url).length
  assert.ok([1, 2].includes(countRequests('/collection/value')))
  assert.deepEqual(['/me', '/collection'].map(countRequests), [1, 0])
})

test('a single write and a second run precede the rest of the first run, which does not overwrite them', async t => {
  const context = await startBulkApp(t)
  const { app } = context
  app.dispatch(MOVE)
  app.dispatch(writeActions.editCopy({ instanceId: 110, changes: { folderId: 11 } }))
  app.dispatch(writeActions.editCopy({ instanceId: 109, changes: { folderId: 1 } }))
  await runWrite(app, bulkActions.editCopies({ instanceIds: [107, 108], changes: { folderId: 11 } }))

  const writes = listWrites(app).map(({ url, params }) => `${url.slice(-3)} ${params.priority ?? 'interactive'}`)
  assert.deepEqual(writes.slice(0, 6), ['101 list', '103 list', '110 interactive', '107 list', '108 list', '102 list'])
  assert.deepEqual(listRemoteFolderIds(context).slice(5), [10, 11, 11, 1, 11])
  assertProgress(app, { status: 'finished', savedCount: 8 })
})

test('a stopped action yields to a later value that equals the stored one, and to a removal', async t => {
  const context = await startBulkApp(t)
  const { app } = context
  app.setConnected(false)
  app.dispatch(bulkActions.editCopies({ instanceIds: [101, 102, 103], changes: { folderId: 10, rating: 5 } }))
  app.dispatch(bulkActions.stopRuns())
  app.setConnected(true)
  await runWrite(app, bulkActions.editCopies({ instanceIds: [103], changes: { folderId: 1 } }))
  await runWrite(app, writeActions.removeCopy({ instanceId: 102 }))
  await app.restart()
  await runWrite(app, bulkActions.resumeStoppedRun())

  const copies = [101, 103].map(instanceId => app.select(selectCollectionItems).get(instanceId))
  const values = copies.map(({ folderId, rating }) => [folderId, rating])
  assert.deepEqual([values, listFailures(app)], [[[10, 5], [1, 5]], []])
  assertListsMatchCatalogue(context)
})

test('more than MAX_BULK_ACTION_COUNT items are refused as a whole', async t => {
  const { app } = await startBulkApp(t)
  app.dispatch(bulkActions.removeCopies({ instanceIds: createIdRange(101, MAX_BULK_ACTION_COUNT + 1) }))
  assert.deepEqual([app.select(selectCurrentNotification).type, app.select(selectPendingActions)], ['bulkRefused', []])
})
