// The migrations of both database files, in the form that repository/sql-migrations.js describes.
// A released migration is never edited.

import { createCreditedIds } from './credited-ids.js'
import { addSummaryKeys, createDetailKeys } from './stored-keys.js'
import { getTextLines } from './text-lines.js'

const CREATE_TABLES = [
  `CREATE TABLE collectionItems (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE wantItems (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE summaries (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE folders (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE fields (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE valuePoints (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE detailStats (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE prices (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE details (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE textLines (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE palettes (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE pendingActions (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE collectionPages (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE wantlistPages (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;`
]

/** Stats whose detail is not readable are removed, so that the detail is fetched again. */
async function recomputeDetailKeys ({ records, loadRecords }) {
  const details = await loadRecords('details', records.map(stats => stats.releaseId))
  const detailsById = new Map(details.map(detail => [detail.id, detail]))
  const isIntact = stats => stats.isNotFound || detailsById.has(stats.releaseId)
  const addKeys = stats => ({ ...stats, ...createDetailKeys(detailsById.get(stats.releaseId) ?? stats) })
  const textLines = details.map(detail => ({ releaseId: detail.id, lines: getTextLines(detail) }))
  return {
    remove: { detailStats: records.filter(stats => !isIntact(stats)).map(stats => stats.releaseId) },
    upsert: { detailStats: records.filter(isIntact).map(addKeys), textLines }
  }
}

function createUpdateStep (tableName, updateRecord) {
  return { tableName, createChanges: ({ records }) => ({ upsert: { [tableName]: records.map(updateRecord) } }) }
}

function recomputePageKeys (page) {
  const changedEntries = page.changedEntries.map(entry => ({ ...entry, summary: addSummaryKeys(entry.summary) }))
  return { ...page, changedEntries }
}

const INDEX_OPTIONS = "content='', contentless_delete=1, detail=none, tokenize=ascii"

const RECOMPUTE_STORED_KEYS = [
  `DELETE FROM textLines;
   CREATE VIRTUAL TABLE textLinesIndex USING fts5(words, ${INDEX_OPTIONS}, prefix=2);
   CREATE TABLE textLinesWords (length INTEGER, word TEXT, PRIMARY KEY (length, word)) STRICT, WITHOUT ROWID;`,
  { tableName: 'detailStats', createChanges: recomputeDetailKeys },
  createUpdateStep('summaries', addSummaryKeys),
  createUpdateStep('collectionPages', recomputePageKeys),
  createUpdateStep('wantlistPages', recomputePageKeys),
  createUpdateStep('pendingActions', action => ({ ...action, release: addSummaryKeys(action.release) }))
]

const MOVE_LOCAL_TABLES = [
  // The repository copies the outbox to the local file. Format 1 did not record whether a failed action was applied,
  // so each gets an attempt.
  `CREATE TABLE localChanges (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE recentWrites (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE failedJobs (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE masters (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE masterBarcodes (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE VIRTUAL TABLE masterBarcodesIndex USING fts5(words, ${INDEX_OPTIONS});
   CREATE TABLE masterCoverage (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   INSERT INTO localChanges
     SELECT 1, json_object('id', 1, 'upsert', json_object(
       'valuePoints', json(points), 'pendingActions', json(actions), 'writeAttempts', json(attempts)))
     FROM (SELECT json_group_array(json(body)) AS points FROM valuePoints WHERE json_valid(body)), (
       SELECT json_group_array(json(body)) AS actions,
         json_group_array(json_object('id', id, 'action', json(body), 'mayApplyUntil', NULL)) AS attempts
       FROM pendingActions WHERE json_valid(body)
     ) WHERE points <> '[]' OR actions <> '[]';
   DROP TABLE valuePoints;
   DROP TABLE pendingActions;`
]

const CREATE_LOCAL_TABLES = [
  `CREATE TABLE valuePoints (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE pendingActions (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE writeAttempts (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;`
]

const INDEX_CREDITS = [
  `CREATE TABLE creditedIds (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE VIRTUAL TABLE creditedIdsIndex USING fts5(words, ${INDEX_OPTIONS});
   CREATE TABLE masterVersions (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE masterVersionUsage (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;`,
  {
    tableName: 'details',
    createChanges: ({ records }) => ({ upsert: { creditedIds: records.map(createCreditedIds) } })
  }
]

const CREATE_DRAFTS_AND_TARGET_PRICES = [
  `CREATE TABLE drafts (id TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;
   CREATE TABLE targetPrices (id INTEGER PRIMARY KEY, body TEXT NOT NULL) STRICT;`
]

export const MIGRATIONS = {
  synced: [CREATE_TABLES, [...RECOMPUTE_STORED_KEYS, ...MOVE_LOCAL_TABLES], INDEX_CREDITS],
  local: [CREATE_LOCAL_TABLES, CREATE_DRAFTS_AND_TARGET_PRICES]
}
