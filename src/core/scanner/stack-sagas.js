// Keeps each code of a stack as a draft. The background lookups then identify it, without a price request.

import { call, put, select, takeEvery } from 'redux-saga/effects'

import { createCode, getCodeKey } from '#core/catalogue/codes.js'
import { runDraftChange } from '#core/drafts/sagas.js'
import { selectDraftBySubject } from '#core/drafts/selectors.js'
import { saveKeptDraft } from '#core/drafts/storage.js'
import { notificationActions } from '#core/notifications/slice.js'
import { runOptionalTask } from '#core/runtime/supervision.js'
import { selectMatchingReleases } from './selectors.js'
import { scannerActions } from './slice.js'
import { selectStackValues } from './stack-selectors.js'
import { loadPressings } from './stored-matches.js'

function * addToStack (payload) {
  const code = createCode(payload)
  const values = yield select(selectStackValues)
  const pressings = (yield call(runOptionalTask, loadPressings, code)) ?? []
  const matches = yield select(selectMatchingReleases, { code, pressings })
  const newDraft = yield call(saveKeptDraft, { code, matches, ...values })
  yield put(scannerActions.receiveStackCode({ codeKey: getCodeKey(code), draftId: newDraft?.id }))
  if (newDraft) return
  const keptDraft = yield select(selectDraftBySubject, { code })
  yield put(notificationActions.showNotification({ type: 'draftRepeated', draftId: keptDraft?.id }))
}

export function * watchStack () {
  yield takeEvery(scannerActions.addToStack, runDraftChange, addToStack)
}
