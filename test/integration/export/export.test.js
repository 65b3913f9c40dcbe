import assert from 'node:assert/strict'
import { test } from 'node:test'

import Papa from 'papaparse'

import { MAX_SHARED_TEXT_LENGTH } from '#core/export/sagas.js'
import { selectIsExporting } from '#core/export/selectors.js'
import { exportActions } from '#core/export/slice.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { assertDeviceWiped, createAppFixture, createIdRange } from '#test/support/app-fixture.js'

const ACCOUNT = { collection: [7, 7], wantlist: [9] }
const SHARE_REPORT = exportActions.shareReport({ folderId: 0, ownerName: '' })

const startApp = createAppFixture()

function runExport (app, action) {
  app.dispatch(action)
  return app.waitForState(state => !selectIsExporting(state))
}

test('exportList shares one file offline, also when it is requested twice', async t => {
  const { app } = await startApp(t, ACCOUNT)
  app.setConnected(false)
  app.dispatch(exportActions.exportList({ listType: 'collection' }))
  await runExport(app, exportActions.exportList({ listType: 'collection' }))
  const [{ fileName, mimeType, text }, ...otherFiles] = app.services.fileSharing.sharedFiles
  assert.match(fileName, /^sleevecase-collection-\d{4}-\d\d-\d\d\.csv$/)
  const releaseIds = Papa.parse(text, { header: true }).data.map(row => row.release_id)
  assert.deepEqual([mimeType, releaseIds, otherFiles], ['text/csv', ['7', '7'], []])
})

test('a failed export names a full disk, and the next export works without a request', async t => {
  const { app } = await startApp(t, ACCOUNT)
  const { mock } = t.mock.method(app.services.printer, 'printToFile')
  for (const [message, expectedType] of [['No space left on device', 'storageFailed'], ['Aborted', 'exportFailed']]) {
    mock.mockImplementationOnce(() => Promise.reject(new Error(message)))
    await runExport(app, SHARE_REPORT)
    assert.equal(app.select(selectCurrentNotification).type, expectedType)
  }
  await runExport(app, SHARE_REPORT)
  assert.deepEqual(app.services.fileSharing.sharedFiles.map(file => file.mimeType), ['application/pdf'])
  assert.deepEqual(app.network.requests, [])
})

test('a wantlist that is too long for a shared text is shared whole as a file', async t => {
  const wantlist = createIdRange(1, 100)
  const releases = wantlist.map(id => ({ id, title: 'a'.repeat(MAX_SHARED_TEXT_LENGTH / wantlist.length) }))
  const { app } = await startApp(t, { wantlist, releases })
  await runExport(app, exportActions.shareWantlist())
  const { sharedTexts, sharedFiles: [{ mimeType, text }] } = app.services.fileSharing
  assert.deepEqual([sharedTexts, mimeType, text.match(/^https:/gm).length], [[], 'text/plain', 100])
})

for (const [description, interruptReport] of Object.entries({
  cancelExport: app => app.dispatch(exportActions.cancelExport()),
  'a restart': app => app.restart(),
  'a sign-out': app => app.signOut().then(() => assertDeviceWiped(app))
})) {
  test(`${description} aborts the printing, and nothing is shared afterwards`, async t => {
    const { app } = await startApp(t, ACCOUNT)
    let printJob
    app.services.printer.printToFile = ({ signal }) => new Promise(resolve => { printJob = { signal, resolve } })
    app.dispatch(SHARE_REPORT)
    await app.waitForState(() => printJob)
    await interruptReport(app)
    assert.ok(printJob.signal.aborted)
    printJob.resolve('/printed.pdf')
    await app.waitForIdle()
    assert.deepEqual([app.services.fileSharing.sharedFiles, app.select(selectIsExporting)], [[], false])
  })
}
