// Bulk runs that are stopped, paused or partly rejected.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectFailedActions } from '#core/entities/list-selectors.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { selectBulkProgress } from '#core/writes/bulk-selectors.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { assertListsMatchCatalogue } from '#test/support/app-fixture.js'
import {
  MOVE, countMovedCopies, createBulkAppFixture, instanceIds, listRemoteFolderIds
} from '#test/support/bulk-writes.js'
import {
  BUSY_RESPONSE, assertProgress, interceptWrites, listFailures, listWrites, runWrite, waitForBulkWrites
} from '#test/support/writes.js'

const startBulkApp = createBulkAppFixture()

for (const isRestarted of [false, true]) {
  test(`the rest of a stopped run is rolled back and waits to be resumed, isRestarted=${isRestarted}`, async t => {
    const context = await startBulkApp(t)
    const { app } = context
    app.dispatch(MOVE)
    await app.waitForState(() => listWrites(app).length >= 3)
    if (isRestarted) await app.restart()
    else app.dispatch(bulkActions.stopRuns())
    const sentCount = listWrites(app).length
    await app.passTime(10 * 60_000)
    assert.equal(listWrites(app).length, sentCount)
    assertListsMatchCatalogue(context)
    assertProgress(app, { status: 'stopped', operation: 'move', remainingCount: 10 - countMovedCopies(app) })
    assert.deepEqual(listFailures(app), [])

    await runWrite(app, bulkActions.resumeStoppedRun())
    assert.deepEqual(listRemoteFolderIds(context), Array(10).fill(10))
  })
}

test('a discarded rest stays discarded after a restart', async t => {
  const { app } = await startBulkApp(t)
  app.dispatch(MOVE)
  await runWrite(app, bulkActions.stopRuns())
  await runWrite(app, bulkActions.discardStoppedRun())
  assertProgress(app, { status: 'finished', savedCount: 2 })
  await app.restart()
  assert.equal(app.select(selectBulkProgress), null)
})

test('Resume of a later run does not continue a removal that was stopped before it', async t => {
  const context = await startBulkApp(t)
  const { app } = context
  app.setConnected(false)
  app.dispatch(bulkActions.removeCopies({ instanceIds: [109, 110] }))
  app.dispatch(bulkActions.stopRuns())
  await runWrite(app, MOVE)
  app.setConnected(true)
  await app.restart()
  assertProgress(app, { status: 'stopped', operation: 'move' })

  app.dispatch(bulkActions.resumeStoppedRun())
  await runWrite(app, bulkActions.resumeStoppedRun())
  assert.deepEqual(listRemoteFolderIds(context), Array(10).fill(10))
  assertProgress(app, { status: 'finished', operation: 'move' })
  app.dispatch(bulkActions.dismissSummary())
  assertProgress(app, { status: 'stopped', operation: 'remove', remainingCount: 2, savedCount: 0 })
})

test('a busy catalogue pauses the run for Retry-After, however often, at no catalogue request', async t => {
  const { app, catalogue } = await startBulkApp(t)
  interceptWrites(app, writeCount => writeCount <= 30 ? BUSY_RESPONSE : undefined)
  const changes = { folderId: 10, fieldValues: [{ fieldId: 3, value: 'signed' }] }
  app.dispatch(bulkActions.editCopies({ instanceIds, changes }))
  await app.passTime(29_000)
  assertProgress(app, { status: 'paused', remainingCount: 10 })
  assert.equal(listWrites(app).length, 2)

  await waitForBulkWrites(app)
  assertProgress(app, { savedCount: 10, failedCount: 0 })
  assert.equal(catalogue.getRequests().length, 20)
})

test('a run pauses when the connection ends before a reply, and continues when it returns', async t => {
  const context = await startBulkApp(t)
  const { app } = context
  interceptWrites(app, (writeCount, forwardRequest) => writeCount === 3
    ? forwardRequest().then(() => app.setConnected(false)).then(() => Promise.reject(new Error('The reply was lost')))
    : undefined)
  app.dispatch(MOVE)
  await app.passTime(10 * 60_000)
  assertProgress(app, { status: 'paused', failedCount: 0 })

  app.setConnected(true)
  await waitForBulkWrites(app)
  assertProgress(app, { status: 'finished', savedCount: 10, failedCount: 0 })
  assertListsMatchCatalogue(context)
})

test('a transient error is retried, and rejections are listed and retried together', async t => {
  const context = await startBulkApp(t)
  const { app, catalogue } = context
  catalogue.addFault({ type: 'rejection', path: /instances\/10[48]$/ })
  catalogue.addFault({ type: 'serverError', status: 502, path: /instances\/106$/, count: 2 })
  await runWrite(app, MOVE)
  assertProgress(app, { status: 'finished', savedCount: 8, failedCount: 2 })
  assertListsMatchCatalogue(context)
  assert.equal(app.select(selectCurrentNotification), null)

  catalogue.clearFaults()
  await app.restart()
  await runWrite(app, bulkActions.retryActions({ ids: app.select(selectFailedActions).map(({ id }) => id) }))
  assertProgress(app, { status: 'finished', savedCount: 2, failedCount: 0 })
  assert.equal(countMovedCopies(app), 10)
})

test('a run into a folder that the website deleted stops after five failures in a row', async t => {
  const { app, website, username } = await startBulkApp(t)
  website.removeFolder({ username, folderId: 10 })
  await runWrite(app, MOVE)
  assertProgress(app, { status: 'stopped', failedCount: 6, remainingCount: 4, errorCode: 'catalogue_rejected' })
  assert.equal(countMovedCopies(app), 0)
})

const RUN_WIDE_FAULTS = {
  storageFull: ({ app }) => app.setDiskFull(true),
  unauthorized: ({ website, username }) => website.revokeTokens({ username })
}

for (const [errorCode, addFault] of Object.entries(RUN_WIDE_FAULTS)) {
  test(`${errorCode} stops the run and fails none of its actions`, async t => {
    const context = await startBulkApp(t)
    addFault(context)
    await runWrite(context.app, MOVE)
    assertProgress(context.app, { status: 'stopped', remainingCount: 10, failedCount: 0, errorCode })
    assert.deepEqual(listRemoteFolderIds(context), Array(10).fill(1))
  })
}
