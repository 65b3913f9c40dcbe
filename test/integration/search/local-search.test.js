import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCollectionItems, selectCopyFields } from '#core/entities/list-selectors.js'
import { createSearchViews, selectLocalMatches } from '#core/lists/search-results.js'
import { selectFurtherMatches, selectReleaseIndex } from '#core/search/selectors.js'
import { searchActions } from '#core/search/slice.js'
import { settingsActions } from '#core/settings/slice.js'
import { writeActions } from '#core/writes/actions.js'
import { createWasmRepository, createWasmSqlDriver } from '#test/fakes/sql-driver.js'
import { createAppFixture } from '#test/support/app-fixture.js'
import { SEARCH_ID, describeMatches, searchInApp } from '#test/support/local-search.js'

const startApp = createAppFixture()
const createTracklist = title => [{ position: 'A1', title, duration: '', type_: 'track' }]
const selectResult = state => selectFurtherMatches(state, SEARCH_ID)

const RELEASES = [
  { id: 1, artists: ['Alpha'], barcodes: ['0 12345-67890 5'], tracklist: createTracklist('Quixotic Waltz') },
  { id: 2, artists: ['Beta'], tracklist: createTracklist('Quixotic March') }
]
const WALTZ_MATCH = 'track 1 Track: Quixotic Waltz'
const MARCH_MATCH = 'track 2 Track: Quixotic March'

/** `hooks.beforeStatement(sql)` can delay or fail each statement on the synced file. */
async function startHookedApp (testContext) {
  const hooks = { beforeStatement () {} }
  const wasmDriver = createWasmSqlDriver()
  async function openDatabase () {
    const connection = await wasmDriver.openDatabase()
    const addHook = methodName => async (sql, parameters) => {
      await hooks.beforeStatement(sql)
      return connection[methodName](sql, parameters)
    }
    return { ...connection, getAll: addHook('getAll'), execute: addHook('execute') }
  }
  const services = { repository: createWasmRepository({ sqlDriver: { ...wasmDriver, openDatabase } }) }
  const { app } = await startApp(testContext, { collection: [1, 2], releases: RELEASES, isForeground: true, services })
  return { app, hooks }
}

/** Delays the next statement that contains `sqlPart` until `resume` is called. */
function suspendStatement ({ hooks, sqlPart }) {
  const suspension = { resume: null }
  hooks.beforeStatement = sql => {
    if (!suspension.resume && sql.includes(sqlPart)) return new Promise(resolve => { suspension.resume = resolve })
  }
  return suspension
}

test('a search follows the stored details through a restart, a sync and a cleared cache', async t => {
  const { app, website, username } = await startApp(t, { collection: [1], releases: RELEASES, isForeground: true })
  app.setConnected(false)
  await app.restart()
  await app.waitForState(state => selectReleaseIndex(state).searchIndex.pendingDocumentIds.size === 0)
  assert.deepEqual(app.select(selectLocalMatches, '01234').owned.map(({ id }) => id), [1])
  assert.deepEqual(describeMatches(await searchInApp(app, 'quixotic')), [WALTZ_MATCH])

  website.addCopy({ username, releaseId: 2 })
  app.setConnected(true)
  await app.syncNow()
  await app.waitForPrefetch()
  await app.waitForState(state => selectResult(state).matchCount === 2)
  assert.deepEqual(describeMatches(app.select(selectResult)), [WALTZ_MATCH, MARCH_MATCH])

  app.setConnected(false)
  app.dispatch(settingsActions.clearCache())
  await app.waitForState(state => selectResult(state).unsearchableCount === 2)
  assert.deepEqual(app.select(selectResult).sections, [])
  assert.deepEqual(app.select(selectLocalMatches, '01234').owned, [])
})

test('a search follows the edit of a note, and its result is dropped when it ends', async t => {
  const { app } = await startApp(t, { collection: [1], releases: RELEASES })
  assert.equal((await searchInApp(app, 'heirloom')).matchCount, 0)
  const [instanceId] = app.select(selectCollectionItems).keys()
  const fieldValues = [{ fieldId: app.select(selectCopyFields).notes.id, value: 'An heirloom' }]
  app.dispatch(writeActions.editCopy({ instanceId, changes: { fieldValues } }))
  await app.waitForState(state => selectResult(state).matchCount === 1)
  assert.deepEqual(describeMatches(app.select(selectResult)), ['note 1 Notes: An heirloom'])

  app.dispatch(searchActions.endSearch({ searchId: SEARCH_ID }))
  await app.waitForWrites()
  await app.passTime(1000)
  assert.equal(app.select(selectResult), null)
})

test('a slow search never replaces the result of a later one', async t => {
  const { app, hooks } = await startHookedApp(t)
  const suspension = suspendStatement({ hooks, sqlPart: 'textLinesIndex' })
  app.dispatch(searchActions.startSearch({ searchId: SEARCH_ID, views: createSearchViews('quixotic waltz') }))
  await app.waitForState(() => suspension.resume)
  await searchInApp(app, 'quixotic march')
  suspension.resume()
  await app.passTime(1000)
  assert.deepEqual(describeMatches(app.select(selectResult)), [MARCH_MATCH])
})

test('a search is answered while a commit is unfinished', async t => {
  const { app, hooks } = await startHookedApp(t)
  const suspension = suspendStatement({ hooks, sqlPart: 'COMMIT' })
  const [instanceId] = app.select(selectCollectionItems).keys()
  app.dispatch(writeActions.editCopy({ instanceId, changes: { rating: 5 } }))
  await app.waitForState(() => suspension.resume)
  const result = await searchInApp(app, 'quixotic').finally(suspension.resume)
  assert.deepEqual(describeMatches(result), [WALTZ_MATCH, MARCH_MATCH])
  await app.waitForWrites()
})

test('a failed read is reported with the matches that need no read, and the next search is complete', async t => {
  const { app, hooks } = await startHookedApp(t)
  hooks.beforeStatement = sql => {
    if (sql.includes('textLines')) throw new Error('disk I/O error')
  }
  const failedResult = await searchInApp(app, 'alpah')
  assert.deepEqual([failedResult.hasFailed, describeMatches(failedResult)], [true, ['close 1 Artist: Alpha']])

  hooks.beforeStatement = () => {}
  const { hasFailed, matchCount } = await searchInApp(app, 'quixotic')
  assert.deepEqual([hasFailed, matchCount], [false, 2])
})
