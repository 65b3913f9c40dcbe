// Moves the unanswered codes that versions 1.0 and 1.1 kept in a preference into the drafts.

import { call, getContext, select } from 'redux-saga/effects'

import { createCode } from '#core/catalogue/codes.js'
import { selectLastFolderId } from '#core/folders/selectors.js'
import { storePreference } from '#core/preferences/sagas.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { createDraft } from './records.js'
import { selectDraftBySubject } from './selectors.js'
import { saveDrafts } from './storage.js'

/** An element is `{ barcode, scannedAt }` in version 1.0, and a Code with `scannedAt` in version 1.1. */
const PREFERENCE_KEY = 'deferredBarcodes'

// The preference is removed last. A launch that finds it again skips the codes that are drafts by then.
export function * migrateDeferredBarcodes () {
  const deferredBarcodes = yield select(selectPreference, PREFERENCE_KEY)
  if (!deferredBarcodes) return
  const createRandomId = yield getContext('createRandomId')
  const folderId = yield select(selectLastFolderId)
  const drafts = deferredBarcodes.map(({ scannedAt, ...code }) =>
    createDraft({ id: createRandomId(), createdAt: scannedAt, folderId, code: createCode(code), isKept: false }))
  yield call(saveDrafts, state => drafts.filter(draft => !selectDraftBySubject(state, draft)))
  yield call(storePreference, PREFERENCE_KEY, undefined)
}
