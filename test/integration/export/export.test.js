import assert from 'node:assert/strict'
import { test } from 'node:test'

import Papa from 'papaparse'

import { exportActions } from '#core/export/actions.js'
import { selectCurrentNotification } from '#core/notifications/selectors.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { startTestApp } from '#test/support/app.js'
import { startTestBackend } from '#test/support/backend.js'

test('exportList shares one file offline and reports a sharing failure', async context => {
  const account = createAccount({ collection: [7, 7], wantlist: [9] })
  const backend = await startTestBackend({ catalogueOptions: { accounts: [account] } })
  const app = await startTestApp({ backend })
  context.after(() => app.stop().finally(backend.stop))
  await app.signIn()
  app.setConnected(false)
  const { fileSharing } = app.services

  app.dispatch(exportActions.exportList({ listType: 'collection' }))
  app.dispatch(exportActions.exportList({ listType: 'collection' }))
  const { fileName, mimeType, text } = await app.waitForState(() => fileSharing.sharedFiles[0])
  assert.match(fileName, /^sleevecase-collection-\d{4}-\d\d-\d\d\.csv$/)
  const releaseIds = Papa.parse(text, { header: true }).data.map(row => row.release_id)
  assert.deepEqual([mimeType, releaseIds], ['text/csv', ['7', '7']])

  context.mock.method(fileSharing, 'shareTextFile', () => Promise.reject(new Error('No space left on device')))
  app.dispatch(exportActions.exportList({ listType: 'wantlist' }))
  await app.waitForState(state => selectCurrentNotification(state)?.type === 'exportFailed')
  assert.equal(fileSharing.sharedFiles.length, 1)
})
