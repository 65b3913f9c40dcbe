import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createCode } from '#core/catalogue/codes.js'
import {
  selectDraftEntries, selectDraftRelation, selectDraftSections, selectSendableDraftIds
} from '#core/drafts/entries.js'
import { applyDraftChanges, createDraft, includesChanges, parseDraftSubject } from '#core/drafts/records.js'
import { selectDraftBySubject } from '#core/drafts/selectors.js'
import { createTestBarcode } from '#test/support/barcodes.js'
import { applyTableChanges, createState, createSummary } from '#test/support/store-state.js'
import { describeDraftOrigin, describeDraftStatus } from '#views/text/drafts.js'

const listedState = createState([{ id: 1, masterId: 10 }, { id: 2, want: {} }])
const createRelease = (id, masterId = 0) => createSummary({ id, masterId, title: 'Album' })
const createAnswer = (...releaseIds) => ({ isLookedUp: true, matches: releaseIds.map(id => createRelease(id)) })

/** `propertiesById` are in order of age. A draft without `text` or `release` gets a code. */
function createDraftState (propertiesById) {
  const drafts = Object.entries(propertiesById).map(([id, properties], index) => {
    const code = properties.text || properties.release ? null : createCode({ barcode: createTestBarcode(index) })
    return createDraft({ id, code, createdAt: new Date(index).toISOString(), folderId: 1, ...properties })
  })
  return applyTableChanges(listedState, { upsert: { drafts } })
}

function describeStatuses (state, context) {
  return selectDraftEntries(state).map(entry => {
    const relation = selectDraftRelation(state, entry.draft)
    return describeDraftStatus({ ...entry, relation, isOnline: true, hasSynced: true, ...context }).text
  }).reverse()
}

test('only identified drafts that are kept and not in doubt are sendable, oldest first', () => {
  const state = createDraftState({
    ready: createAnswer(3),
    text: { text: 'blue label' },
    unmatched: createAnswer(),
    ambiguous: createAnswer(4, 5),
    owned: createAnswer(1),
    repeated: { release: createRelease(3) },
    folderMissing: { ...createAnswer(6), folderId: 99 },
    lookupDue: { matches: [createRelease(7)] },
    scanned: { ...createAnswer(8), isKept: false },
    incomplete: { release: createRelease(1), instanceId: 10 }
  })
  for (const { draft, status } of selectDraftEntries(state)) assert.equal(status, draft.id)
  assert.deepEqual(selectSendableDraftIds(state), ['ready', 'incomplete'])
  const sectionSizes = selectDraftSections(state).map(({ name, entries }) => [name, entries.length])
  assert.deepEqual(sectionSizes, [['attention', 6], ['ready', 2], ['lookup', 1], ['scanned', 1]])
})

test('a wanted release, a confirmed duplicate and one that was also only scanned are sendable', () => {
  const state = createDraftState({
    wanted: createAnswer(2),
    confirmed: { ...createAnswer(1), isDuplicateConfirmed: true },
    scanned: { ...createAnswer(3), isKept: false },
    kept: { release: createRelease(3) }
  })
  assert.deepEqual(selectSendableDraftIds(state), ['wanted', 'confirmed', 'kept'])
})

test('a folder is not missing before a sync has read the folders', () => {
  const folderChanges = { clear: ['folders'], upsert: { folders: [{ id: 20, name: 'Created on the phone' }] } }
  const state = applyTableChanges(createDraftState({ ready: createAnswer(3) }), folderChanges)
  assert.deepEqual(selectSendableDraftIds(state), ['ready'])
})

test('a code that was only scanned shows its answer, and a missing answer is not a miss', () => {
  const answers = [createAnswer(3, 1), createAnswer(2), { isLookedUp: true, matches: [createRelease(4, 10)] }]
  const drafts = [...answers, createAnswer(5), createAnswer(), {}].map(answer => ({ ...answer, isKept: false }))
  const state = createDraftState({ ...drafts })
  assert.deepEqual(describeStatuses(state), [
    'You own this already',
    'On your wantlist',
    'You own another pressing',
    'Not on your lists',
    'No release found for this barcode',
    'Waiting for an answer…'
  ])
  assert.equal(describeStatuses(state, { hasSynced: false })[3], 'Found on Discogs')
  assert.equal(describeStatuses(state, { isOnline: false, errorCode: 'offline' })[5], 'Not looked up yet')
  assert.equal(describeStatuses(state, { errorCode: 'timeout' })[5], 'Not looked up. The request took too long.')
})

test('describeDraftOrigin names a weekday only within the last six days', testContext => {
  testContext.mock.method(Date, 'now', () => Number(new Date(2027, 0, 8, 0, 30)))
  const describeDay = day => describeDraftOrigin({ code: {}, createdAt: new Date(2027, 0, day, 23).toISOString() })
  const expectedDays = ['on 9 Jan 2027', 'today', 'yesterday', 'on Saturday', 'on 1 Jan 2027']
  assert.deepEqual([9, 8, 7, 2, 1].map(describeDay), expectedDays.map(day => `Scanned ${day}`))
})

test('selectDraftBySubject ignores the case, spacing and punctuation that people vary', () => {
  const state = createDraftState({ text: { text: 'Amory  Lenox ' }, code: { code: createCode({ text: 'SHVL 804' }) } })
  assert.equal(selectDraftBySubject(state, { text: ' amory lenox' }).text, 'Amory Lenox')
  assert.equal(selectDraftBySubject(state, { code: createCode({ text: 'shvl-804' }) }).id, 'code')
})

test('parseDraftSubject returns a code only for a complete barcode', () => {
  const code = { barcode: '0012345678905', text: '0 12345-67890 5', isTyped: true }
  assert.deepEqual([' 0 12345-67890 5 ', '1999'].map(parseDraftSubject), [{ code }, { text: '1999' }])
})

test('applyDraftChanges merges field values, and a new release needs a new confirmation', () => {
  const fieldValues = [{ fieldId: 7, value: 'Mint (M)' }, { fieldId: 9, value: 'Signed' }]
  const draft = createDraft({ release: createRelease(1), isDuplicateConfirmed: true, fieldValues })
  const changes = { fieldValues: [{ fieldId: 9, value: '' }, { fieldId: 8, value: 'No Cover' }] }
  const changedDraft = applyDraftChanges(draft, changes)
  assert.deepEqual(changedDraft.fieldValues, [fieldValues[0], changes.fieldValues[1]])
  assert.deepEqual([includesChanges(draft, changes), includesChanges(changedDraft, changes)], [false, true])
  const isConfirmedFor = id => applyDraftChanges(draft, { release: createRelease(id) }).isDuplicateConfirmed
  assert.deepEqual([1, 2].map(isConfirmedFor), [true, false])
})
