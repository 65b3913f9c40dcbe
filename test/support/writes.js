// An account and one write of each kind, for the tests of the write sagas.

import assert from 'node:assert/strict'

import { selectCanWrite } from '#core/account/selectors.js'
import { selectFailedActions, selectIsBulkRunActive, selectQueuedActions } from '#core/entities/list-selectors.js'
import { selectReleaseDetail } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { selectBulkProgress } from '#core/writes/bulk-selectors.js'
import { createAppFixture } from './app-fixture.js'

export const NEW_RELEASE_ID = 50
const ACCOUNT = {
  folders: [{ id: 10, name: 'Jazz' }],
  collection: [
    { releaseId: 7, instanceId: 70, fieldValues: [{ fieldId: 3, value: 'gift' }] },
    { releaseId: 7, instanceId: 2_180_000_071 },
    { releaseId: 8, instanceId: 80 }
  ],
  wantlist: [{ releaseId: 9, notes: 'mono only', rating: 4 }],
  releases: [{ id: NEW_RELEASE_ID, genres: ['Jazz'] }]
}
export const ADD_REQUESTS = { method: 'POST', path: /\/releases\/\d+$/ }
export const BUSY_RESPONSE = { status: 429, headers: { 'retry-after': '30' }, data: { code: 'catalogue_busy' } }
export const WRITES = {
  addCollection: writeActions.addCopy({ releaseId: NEW_RELEASE_ID, folderId: 10 }),
  removeCollection: writeActions.removeCopy({ instanceId: 80 }),
  editCollection: writeActions.editCopy({
    instanceId: 70,
    changes: { folderId: 10, rating: 4, fieldValues: [{ fieldId: 3, value: '' }, { fieldId: 1, value: 'Mint (M)' }] }
  }),
  addWant: writeActions.addWant({ releaseId: NEW_RELEASE_ID }),
  editWant: writeActions.editWant({ releaseId: 9, changes: { notes: 'any pressing', rating: 2 } }),
  removeWant: writeActions.removeWant({ releaseId: 9 })
}

/** Returns `startWritableApp(testContext)`, whose app has NEW_RELEASE_ID open. */
export function createWritableAppFixture () {
  const startApp = createAppFixture()
  return async function startWritableApp (testContext) {
    const context = await startApp(testContext, ACCOUNT)
    context.app.dispatch(releaseActions.openRelease({ releaseId: NEW_RELEASE_ID }))
    await context.app.waitForState(state => selectReleaseDetail(state, NEW_RELEASE_ID))
    await context.app.waitForIdle()
    return context
  }
}

/** Like `app.waitForWrites`, but also waits while a bulk run is paused by a busy catalogue. */
export function waitForBulkWrites (app) {
  const selectIsRunning = state => selectIsBulkRunActive(state) && selectCanWrite(state)
  return app.waitForState(state => selectQueuedActions(state).length === 0 && !selectIsRunning(state))
}

export async function runWrite (app, action) {
  app.dispatch(action)
  await waitForBulkWrites(app)
}

export const listFailures = app => app.select(selectFailedActions).map(({ kind, error }) => ({ kind, error }))

export function dismissFailedActions (app) {
  app.dispatch(writeActions.dismissActions({ ids: app.select(selectFailedActions).map(({ id }) => id) }))
}

export function retryFailedAction (app) {
  return runWrite(app, writeActions.retryAction({ id: app.select(selectFailedActions)[0].id }))
}

const isListWrite = ({ method, url }) => method !== 'GET' && /^\/(collection|wantlist)/.test(url)

export const listWrites = app => app.network.requests.filter(isListWrite)

/** `interceptWrite(writeCount, forwardRequest)` is called for each write, which `writeCount` includes. */
export function interceptWrites (app, interceptWrite) {
  app.network.interceptRequest = (request, forwardRequest) =>
    isListWrite(request) ? interceptWrite(listWrites(app).length, forwardRequest) : undefined
}

/** Compares only the properties of `expectedProgress`. */
export function assertProgress (app, expectedProgress) {
  const progress = app.select(selectBulkProgress)
  assert.deepEqual(progress, { ...progress, ...expectedProgress })
}
