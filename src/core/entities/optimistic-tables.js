// Applies actions on top of the stored lists. An action affects only its own release, so each update recomputes only
// the releases whose records or actions changed. A table keeps its identity while its content does, so the commit of
// a change that it already shows invalidates nothing.

import { lruMemoize } from '@reduxjs/toolkit'

import { isRecordStored } from '#core/repository/changes.js'
import { createActionChanges } from './action-changes.js'
import { applyChanges } from './tables.js'

const RELEASE_ID_PROPERTIES = { collectionItems: 'releaseId', wantItems: 'releaseId', summaries: 'id' }
const TABLE_NAMES = Object.keys(RELEASE_ID_PROPERTIES)

function findChangedRecords (previousTable, table) {
  const records = []
  if (previousTable === table) return records
  let keptCount = 0
  table.forEach((record, key) => {
    const previousRecord = previousTable.get(key)
    if (previousRecord !== undefined) keptCount++
    if (previousRecord !== record) records.push(record)
  })
  if (keptCount === previousTable.size) return records
  previousTable.forEach((record, key) => {
    if (!table.has(key)) records.push(record)
  })
  return records
}

function findChangedReleaseIds (previous, { storedTables, actions }) {
  const changedActions = new Set(previous.actions)
  for (const action of actions) {
    if (!changedActions.delete(action)) changedActions.add(action)
  }
  const releaseIds = new Set(Array.from(changedActions, action => action.releaseId))
  for (const tableName of TABLE_NAMES) {
    const records = findChangedRecords(previous.storedTables[tableName], storedTables[tableName])
    for (const record of records) releaseIds.add(record[RELEASE_ID_PROPERTIES[tableName]])
  }
  return releaseIds
}

/** Returns a Map from each of `releaseIds` to tables that hold only the records of that release. */
function splitByRelease ({ collectionItems, wantItems, summaries }, releaseIds) {
  const pickRecord = (table, key) => table.has(key) ? new Map().set(key, table.get(key)) : new Map()
  const tablesByReleaseId = new Map()
  releaseIds.forEach(releaseId => tablesByReleaseId.set(releaseId, {
    collectionItems: new Map(),
    wantItems: pickRecord(wantItems, releaseId),
    summaries: pickRecord(summaries, releaseId)
  }))
  collectionItems.forEach((item, key) => tablesByReleaseId.get(item.releaseId)?.collectionItems.set(key, item))
  return tablesByReleaseId
}

function applyActionsByRelease ({ storedTables, actions }, releaseIds) {
  const tablesByReleaseId = splitByRelease(storedTables, releaseIds)
  for (const action of actions) {
    const tables = tablesByReleaseId.get(action.releaseId)
    if (tables) tablesByReleaseId.set(action.releaseId, applyChanges(tables, createActionChanges({ tables, action })))
  }
  return tablesByReleaseId
}

function areRecordsEqual (record, shownRecord) {
  if (record === shownRecord) return true
  const hasAllValues = isRecordStored({ record, storedRecord: shownRecord })
  return hasAllValues && Object.keys(record).length === Object.keys(shownRecord).length
}

/** Returns the change set that gives `shownTables` the records of `expectedByReleaseId`, from splitByRelease. */
function findDifferences (shownTables, expectedByReleaseId) {
  const remove = { collectionItems: [], wantItems: [], summaries: [] }
  const upsert = { collectionItems: [], wantItems: [], summaries: [] }
  shownTables.collectionItems.forEach(({ releaseId }, key) => {
    if (expectedByReleaseId.get(releaseId)?.collectionItems.has(key) === false) remove.collectionItems.push(key)
  })
  expectedByReleaseId.forEach((expectedTables, releaseId) => {
    if (expectedTables.wantItems.size === 0) remove.wantItems.push(releaseId)
    if (expectedTables.summaries.size === 0) remove.summaries.push(releaseId)
    for (const tableName of TABLE_NAMES) {
      expectedTables[tableName].forEach((record, key) => {
        if (!areRecordsEqual(record, shownTables[tableName].get(key))) upsert[tableName].push(record)
      })
    }
  })
  return { remove, upsert }
}

function updateTables (previous, inputs) {
  const expectedByReleaseId = applyActionsByRelease(inputs, findChangedReleaseIds(previous, inputs))
  return applyChanges(previous.tables, findDifferences(previous.tables, expectedByReleaseId))
}

/** Returns `(collectionItems, wantItems, summaries, actions) → { collectionItems, wantItems, summaries }`. */
export function createOptimisticTableUpdater () {
  let previous = null
  return lruMemoize((collectionItems, wantItems, summaries, actions) => {
    const storedTables = { collectionItems, wantItems, summaries }
    if (previous === null || actions.length === 0) previous = { storedTables, actions: [], tables: storedTables }
    if (actions.length === 0) return storedTables
    const tables = updateTables(previous, { storedTables, actions })
    previous = { storedTables, actions, tables }
    return tables
  })
}
