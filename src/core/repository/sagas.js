// Repository access for account sagas.

import { call, getContext } from 'redux-saga/effects'

/**
 * `createChanges(state, loadRecords)` returns a change set or a promise of one. It runs after every earlier commit
 * has reached the store, and no other commit runs until it has finished.
 */
export function * commitChanges (createChanges) {
  const persistence = yield getContext('persistence')
  yield call(persistence.commitChanges, createChanges)
}

export function * loadRecords (tableName, ids) {
  const persistence = yield getContext('persistence')
  return yield call(persistence.loadRecords, tableName, ids)
}

export function * findRecords (tableName, terms) {
  const persistence = yield getContext('persistence')
  return yield call(persistence.findRecords, tableName, terms)
}
