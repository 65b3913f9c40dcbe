// Repository access for account sagas.

import { call, getContext } from 'redux-saga/effects'

/** `createChanges(state)` returns a change set. It runs after every earlier commit has reached the store. */
export function * commitChanges (createChanges) {
  const persistence = yield getContext('persistence')
  yield call(persistence.commitChanges, createChanges)
}

export function * loadRecords (tableName, ids) {
  const persistence = yield getContext('persistence')
  return yield call(persistence.loadRecords, tableName, ids)
}
