// Saves a backup through the share sheet, and restores one in a single commit. Works offline.

import { call, getContext, put, select, takeLeading } from 'redux-saga/effects'

import { countVisibleTargets } from '#core/account/local-data.js'
import { selectProfile, selectStoredTables, selectTargetPrices } from '#core/entities/selectors.js'
import { shareFile } from '#core/export/files.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { AppError } from '#core/runtime/errors.js'
import { runSteps } from '#core/runtime/stepwise.js'
import { reportError } from '#core/runtime/supervision.js'
import { BACKUP_ERROR_CODES, MAX_BACKUP_BYTE_COUNT, formatBackup, parseBackup } from './backup-file.js'
import { mergeTargetPrices, mergeValueHistory } from './merge.js'
import { backupActions } from './slice.js'

function * saveBackup () {
  const { userId, username } = yield select(selectProfile)
  const { valuePoints, targetPrices } = yield select(selectStoredTables)
  const text = yield call(formatBackup, {
    userId,
    username,
    createdAt: yield call(getTimestamp),
    valueHistory: Array.from(valuePoints.values(), point => point.value),
    targetPrices: [...targetPrices.values()]
  })
  yield call(shareFile, { contentName: 'backup', extension: 'json', text })
  return {}
}

function * pickFile () {
  try {
    return yield call([yield getContext('filePicker'), 'pickTextFile'], { maxByteCount: MAX_BACKUP_BYTE_COUNT })
  } catch (cause) {
    throw new AppError('The picked file could not be read', { code: BACKUP_ERROR_CODES.unreadable, cause })
  }
}

function * mergeBackup ({ valueHistory, targetPrices }) {
  const { valuePoints: storedPoints } = yield select(selectStoredTables)
  const { points, dayCount } = yield call(runSteps, mergeValueHistory({ storedPoints, valueHistory }))
  let counts
  yield call(commitChanges, state => {
    const { targets, keptCount } = mergeTargetPrices({ storedTargets: selectTargetPrices(state), targetPrices })
    const targetPriceCount = countVisibleTargets(state, targets)
    counts = { valueDayCount: dayCount, targetPriceCount, keptTargetCount: keptCount }
    return { upsert: { valuePoints: points, targetPrices: targets } }
  })
  return counts
}

/** Returns null when the user picks no file. */
function * restoreBackup () {
  const file = yield call(pickFile)
  if (!file) return null
  if (file.isTooLarge) {
    throw new AppError(`The file exceeds maxByteCount=${MAX_BACKUP_BYTE_COUNT}`, { code: BACKUP_ERROR_CODES.tooLarge })
  }
  const { userId } = yield select(selectProfile)
  const records = yield call(parseBackup, { text: file.text, userId })
  return yield call(mergeBackup, records)
}

function * runOperation (action) {
  const isSave = backupActions.saveBackup.match(action)
  yield put(backupActions.startOperation({ operation: isSave ? 'save' : 'restore' }))
  let outcome
  try {
    outcome = yield call(isSave ? saveBackup : restoreBackup)
  } catch (error) {
    outcome = { errorCode: error instanceof AppError ? error.code : yield call(reportError, error) }
  }
  yield put(backupActions.finishOperation({ outcome }))
}

export function * watchBackup () {
  yield takeLeading([backupActions.saveBackup, backupActions.restoreBackup], runOperation)
}
