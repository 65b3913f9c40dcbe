// Data that the first release stored must open whole, without a connection.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAccountStatus } from '#core/account/selectors.js'
import { getFieldValue } from '#core/entities/fields.js'
import {
  selectCopyFields, selectFailedActions, selectFolders, selectSummaries, selectWantItems
} from '#core/entities/list-selectors.js'
import {
  selectAreDeferredTablesLoaded, selectDetailStats, selectPrice, selectProfile
} from '#core/entities/selectors.js'
import { selectValueHistory } from '#core/entities/value-selectors.js'
import { selectInsights } from '#core/insights/selectors.js'
import { selectLocalMatches } from '#core/lists/search-results.js'
import { createListSelector } from '#core/lists/selectors.js'
import { selectPreference } from '#core/preferences/selectors.js'
import { selectPalette, selectRelease } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { isRecordStored } from '#core/repository/changes.js'
import { selectScan } from '#core/scanner/selectors.js'
import { scannerActions } from '#core/scanner/slice.js'
import { selectSync } from '#core/sync/selectors.js'
import { selectUnsettledActions } from '#core/writes/selectors.js'
import { createWasmRepository } from '#test/fakes/sql-driver.js'
import { startTestApp } from '#test/support/app.js'
import { restorePhoneFormat1 } from '#test/support/format-1.js'
import { describeMatches, searchInApp } from '#test/support/local-search.js'
import { createView } from '#test/support/store-state.js'

// The fixture was written in this time zone, which decides the day of a value point.
process.env.TZ = 'UTC'

async function startUpgradedApp (testContext, options) {
  const { recordsByTable, ...stores } = await restorePhoneFormat1(options)
  const app = await startTestApp({ backend: { backendUrl: 'http://127.0.0.1' }, isConnected: false, ...stores })
  testContext.after(app.stop)
  await app.waitForState(selectAreDeferredTablesLoaded)
  return { app, recordsByTable }
}

// The upgrade recomputes the search text of lines.
function omitLineSearchText (record) {
  return record.lines ? { ...record, lines: record.lines.map(({ searchText, ...group }) => group) } : record
}

const listIds = summaries => summaries.map(summary => summary.id)

test('every stored value of format 1 is present after the upgrade and a restart', async t => {
  const { app, recordsByTable } = await startUpgradedApp(t)
  await app.restart()
  for (const [tableName, expectedRecords] of Object.entries(recordsByTable)) {
    const records = (await app.services.repository.loadRecords(tableName)).map(omitLineSearchText)
    assert.equal(records.length, expectedRecords.length, tableName)
    const missingRecords = expectedRecords.map(omitLineSearchText).filter(record =>
      !records.some(storedRecord => isRecordStored({ record, storedRecord })))
    assert.deepEqual(missingRecords, [])
  }
})

test('format 1 shows its account, lists, prices, value history and failed actions', async t => {
  const { app } = await startUpgradedApp(t)
  assert.deepEqual([app.select(selectAccountStatus), app.select(selectProfile).username], ['signedIn', 'collector'])
  assert.equal(app.select(selectSync).lastSyncAt, '2027-01-06T12:02:05.038Z')

  const { rows } = app.select(createListSelector(), createView(app.select(selectPreference, 'collectionView')))
  assert.deepEqual(rows.map(row => row.release.year), [1990, 1990, 1984, 1974, 1966])
  assert.equal(getFieldValue(rows[0].item, app.select(selectCopyFields).notes), "Dad's copy\nSigned")
  const folderCounts = app.select(selectFolders).map(({ name, count }) => [name, count])
  assert.deepEqual(folderCounts, [['Uncategorized', 4], ['Jazz', 1]])
  assert.equal(app.select(selectWantItems).get(4).notes, 'Mono only')
  assert.deepEqual([app.select(selectPrice, 4).lowest, app.select(selectPrice, 4).previousLowest], [44, 31])
  assert.deepEqual(app.select(selectValueHistory).map(point => point.median), [60.61, 60.61, 84.4])
  const actions = app.select(selectFailedActions).map(({ kind, releaseId }) => [kind, releaseId])
  assert.deepEqual(actions, [['editCollection', 2], ['addCollection', 5]])
  assert.deepEqual(app.network.requests, [])
})

test('format 1 answers searches and scans, and opens a release with its palette and cover', async t => {
  const { app } = await startUpgradedApp(t)
  assert.deepEqual(listIds(app.select(selectLocalMatches, 'coeur elec').owned), [2])
  assert.deepEqual(describeMatches(await searchInApp(app, 'sherford')), ['track 1 Track: Sherford Station'])
  assert.deepEqual(describeMatches(await searchInApp(app, 'shreford')), ['close 1 Track: Sherford Station'])

  app.dispatch(scannerActions.lookUpCode({ barcode: '0012345678905' }))
  assert.deepEqual(listIds(app.select(selectScan).savedReleases), [1])

  app.dispatch(releaseActions.openRelease({ releaseId: 1 }))
  assert.equal((await app.waitForState(state => selectPalette(state, 1))).bg, '#203040')
  assert.equal(app.select(selectRelease, 1).tracklist.length, 8)
  assert.equal(await app.imageCache.getByteCount(), 600)
  for (const { coverUrl } of app.select(selectSummaries).values()) assert.ok(await app.imageCache.loadImage(coverUrl))
})

test('the upgrade gives a summary without genres those of its stored detail', async t => {
  const extraSql = "UPDATE summaries SET body = json_set(body, '$.genres', json('[]'), '$.genreKey', '')"
  const { app } = await startUpgradedApp(t, { extraSql })
  assert.deepEqual(app.select(selectInsights).genres, [{ value: 'Rock', count: 3 }, { value: 'unknown', count: 2 }])
})

test('the upgrade recomputes the keys of every stored summary', async t => {
  const extraSql = `UPDATE summaries SET body = json_remove(body, '$.searchText');
    UPDATE collectionPages SET body = json_remove(body, '$.changedEntries[0].summary.searchText');
    INSERT INTO wantlistPages SELECT 9, json_set(body, '$.page', 9) FROM collectionPages;
    WITH RECURSIVE ids (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM ids LIMIT 500)
      INSERT INTO pendingActions SELECT 'a' || ids.id, json_set(body, '$.id', 'a' || ids.id)
      FROM ids, (SELECT body FROM pendingActions LIMIT 1);
    UPDATE pendingActions SET body = json_remove(body, '$.release.searchText')`
  const repository = createWasmRepository(await restorePhoneFormat1({ extraSql }))
  const getFirstSummary = page => page.changedEntries[0].summary
  for (const [tableName, ids, getSummary] of [
    ['summaries', undefined, summary => summary],
    ['collectionPages', [1], getFirstSummary],
    ['wantlistPages', [9], getFirstSummary],
    ['pendingActions', undefined, action => action.release]
  ]) {
    const records = await repository.loadRecords(tableName, ids)
    assert.ok(records.length > 0 && records.every(record => getSummary(record).searchText), tableName)
  }
})

test('damaged records of format 1 cost only themselves', async t => {
  const extraSql = `UPDATE details SET body = '{' WHERE id = 2;
    UPDATE detailStats SET body = '{' WHERE id = 4;
    UPDATE valuePoints SET body = '{' WHERE id = '2027-01-05:USD'`
  const { app } = await startUpgradedApp(t, { extraSql })
  assert.deepEqual([...app.select(selectDetailStats).keys()], [1, 3, 5])
  assert.deepEqual(app.select(selectValueHistory).map(point => point.date), ['2027-01-04', '2027-01-06'])
  assert.equal(app.select(selectFailedActions).length, 2)
})

test('a value point that a wrong clock dated appears on its real day', async t => {
  const extraSql = `INSERT INTO valuePoints
    SELECT '2028-01-05:USD', json_set(body, '$.id', '2028-01-05:USD', '$.date', '2028-01-05')
    FROM valuePoints WHERE id = '2027-01-05:USD'`
  const { app } = await startUpgradedApp(t, { extraSql })
  assert.deepEqual(app.select(selectValueHistory).map(point => point.date), ['2027-01-04', '2027-01-05', '2027-01-06'])
})

test('the failed actions of format 1 count as not confirmed until they are checked', async t => {
  const { app } = await startUpgradedApp(t)
  assert.deepEqual(app.select(selectUnsettledActions).map(action => action.isUnconfirmed), [true, true])
})
