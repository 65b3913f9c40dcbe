import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createCode } from '#core/catalogue/codes.js'
import { selectDraftRelation, selectSendableDraftIds } from '#core/drafts/entries.js'
import { createDraft } from '#core/drafts/records.js'
import { selectDraftBySubject } from '#core/drafts/selectors.js'
import { draftActions } from '#core/drafts/slice.js'
import { MAX_DRAFT_COUNT } from '#core/entities/drafts.js'
import { folderActions } from '#core/folders/slice.js'
import { scannerActions } from '#core/scanner/slice.js'
import {
  selectDifferingStackDraftIds, selectLatestStackDraftId, selectStackEntries
} from '#core/scanner/stack-selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { bulkActions } from '#core/writes/bulk-slice.js'
import { assertDeviceWiped, createIdRange } from '#test/support/app-fixture.js'
import { getIds } from '../scanner/fixture.js'
import {
  FOLDER_ID, OWNED_BARCODE, REISSUE_BARCODE, SHARED_BARCODE, UNKNOWN_BARCODE, UNLISTED_BARCODE, startDraftFixture
} from './fixture.js'

const GRADES = [{ fieldId: 1, value: 'Mint (M)' }, { fieldId: 2, value: 'Generic' }]
const ADD_MATCHER = { method: 'POST', path: /\/releases\/\d+$/ }

let app
const {
  catalogue, addToStack, getDrafts, getRequests, scanBarcode, waitForNotification, waitForStatuses, waitForStoredCount
} = await startDraftFixture({ hasMirror: true, onAppStart: startedApp => { app = startedApp } })

test('offline, a stack names what the phone knows, and is identified when the connection returns', async () => {
  app.setConnected(false)
  addToStack([OWNED_BARCODE, REISSUE_BARCODE, UNLISTED_BARCODE, SHARED_BARCODE, UNKNOWN_BARCODE])
  await waitForStoredCount(5)
  const relations = getDrafts().map(draft => app.select(selectDraftRelation, draft))
  assert.deepEqual(relations, ['owned', 'otherPressingOwned', null, null, null])
  assert.deepEqual(app.select(selectSendableDraftIds), [])
  app.setConnected(true)
  await waitForStatuses(['owned', 'ready', 'ready', 'ambiguous', 'unmatched'])
  assert.deepEqual([getRequests(/price/), catalogue.getRequests(ADD_MATCHER)], [[], []])
})

test('the folder and grades of a stack apply to its later records', async () => {
  addToStack([UNLISTED_BARCODE])
  app.dispatch(folderActions.rememberFolder({ folderId: FOLDER_ID }))
  app.dispatch(scannerActions.setStackGrades({ fieldValues: GRADES }))
  addToStack([REISSUE_BARCODE])
  await waitForStatuses(['ready', 'ready'])
  assert.deepEqual(getDrafts().map(draft => [draft.folderId, draft.fieldValues]), [[1, []], [FOLDER_ID, GRADES]])
  assert.deepEqual(app.select(selectDifferingStackDraftIds), [getDrafts()[0].id])
})

test('a repeated code joins a stack only when the user asks for another copy', async () => {
  addToStack([UNLISTED_BARCODE, UNLISTED_BARCODE])
  const { draftId } = await waitForNotification('draftRepeated')
  await waitForStatuses(['ready'])
  app.dispatch(draftActions.duplicateDraft({ id: draftId }))
  await waitForStatuses(['ready', 'ready'])
  assert.deepEqual([app.select(selectStackEntries).length, getRequests(/barcode/).length], [2, 1])
})

test('keeping one of the pressings that share a kept code chooses it, with the values of the draft', async () => {
  app.dispatch(scannerActions.setStackGrades({ fieldValues: GRADES }))
  addToStack([SHARED_BARCODE])
  await waitForStatuses(['ambiguous'])
  const release = getDrafts()[0].matches[1]
  app.dispatch(draftActions.keepDraft({ release }))
  await waitForStatuses(['ready'])
  assert.deepEqual(getDrafts().map(draft => [draft.release.id, draft.fieldValues]), [[release.id, GRADES]])
})

test('Undo restores a removed draft whole, "Clear cache" keeps it, and sign-out deletes it', async () => {
  app.dispatch(draftActions.createDraft({ id: 'text', text: 'blue label', rating: 4, fieldValues: GRADES }))
  await waitForStoredCount(1)
  const drafts = getDrafts()
  app.dispatch(draftActions.removeDrafts({ draftIds: ['text'] }))
  app.dispatch(draftActions.restoreDrafts({ drafts: (await waitForNotification('draftsRemoved')).items }))
  app.dispatch(settingsActions.clearCache())
  await waitForNotification('cacheCleared')
  await app.restart()
  assert.deepEqual(getDrafts(), drafts)
  await app.signOut()
  assertDeviceWiped(app)
})

test('a full disk refuses a stack code with a message, and a single scan is still answered', async () => {
  app.setDiskFull(true)
  addToStack([UNLISTED_BARCODE])
  assert.equal((await waitForNotification('draftChangeFailed')).errorCode, 'storageFull')
  assert.deepEqual([getDrafts(), app.select(selectLatestStackDraftId)], [[], null])
  assert.deepEqual(getIds((await scanBarcode(UNLISTED_BARCODE)).catalogueReleases), [3])
})

test('at MAX_DRAFT_COUNT, a new draft is refused, none is evicted, and a scanned one can be kept', async () => {
  const findDraft = barcode => app.select(selectDraftBySubject, { code: createCode({ barcode }) })
  const drafts = createIdRange(1, MAX_DRAFT_COUNT - 1).map(String).map(id => createDraft({ id, text: id }))
  app.setConnected(false)
  app.dispatch(draftActions.restoreDrafts({ drafts }))
  await scanBarcode(UNLISTED_BARCODE)
  await scanBarcode(UNKNOWN_BARCODE)
  addToStack([SHARED_BARCODE])
  assert.equal((await waitForNotification('draftChangeFailed')).errorCode, 'limit_exceeded')
  addToStack([UNLISTED_BARCODE])
  await app.waitForState(() => findDraft(UNLISTED_BARCODE).isKept)
  assert.deepEqual([UNKNOWN_BARCODE, SHARED_BARCODE].map(findDraft), [undefined, undefined])
  assert.equal(getDrafts().length, MAX_DRAFT_COUNT)
})

// Last, because it changes the account.
test('a draft is neither edited nor removed while it is being added, and leaves with its copy', async () => {
  app.dispatch(scannerActions.setStackGrades({ fieldValues: GRADES }))
  addToStack([UNLISTED_BARCODE, SHARED_BARCODE])
  await waitForStatuses(['ready', 'ambiguous'])
  const draftIds = app.select(selectSendableDraftIds)
  const hold = catalogue.holdReply(ADD_MATCHER)
  app.dispatch(bulkActions.addDrafts({ draftIds }))
  await hold.received
  app.dispatch(draftActions.editDrafts({ draftIds, changes: { release: getDrafts()[1].matches[0] } }))
  app.dispatch(draftActions.removeDrafts({ draftIds: getIds(getDrafts()) }))
  await waitForStoredCount(1)
  assert.equal(getDrafts()[0].release.id, 3)
  hold.release()
  await waitForStatuses([])
  const addedCopies = catalogue.getAccount('collector').collection.filter(({ releaseId }) => releaseId !== 1)
  assert.deepEqual(addedCopies.map(({ releaseId, fieldValues }) => [releaseId, fieldValues]), [[3, GRADES]])
})
