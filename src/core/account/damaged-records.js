// Removes the rows that are not readable records, so that a sync or the prefetch replaces them.

import { call, takeEvery } from 'redux-saga/effects'

import { TABLES, findTableNames } from '#core/entities/tables.js'
import { PREFERENCE_KEYS } from '#core/preferences/keys.js'
import { storePreference } from '#core/preferences/sagas.js'
import { repositoryActions } from '#core/repository/actions.js'
import { commitChanges } from '#core/repository/sagas.js'
import { getTimestamp } from '#core/runtime/effects.js'
import { runOptionalTask } from '#core/runtime/supervision.js'

function * discardRecords ({ payload: { tableName, ids } }) {
  const { source, isCache } = TABLES[tableName]
  // Before the removal, because until then every launch reports the rows again.
  if (source === 'lists') yield call(storePreference, PREFERENCE_KEYS.fullSyncRequestedAt, yield call(getTimestamp))
  const tableNames = isCache ? findTableNames({ source }) : [tableName]
  const remove = Object.fromEntries(tableNames.map(name => [name, ids]))
  yield call(commitChanges, () => ({ remove, clear: source === 'master' ? ['masterCoverage'] : [] }))
}

export function * watchDamagedRecords () {
  yield takeEvery(repositoryActions.reportDamagedRecords, runOptionalTask, discardRecords)
}
