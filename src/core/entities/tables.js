// The registry of the phone's tables. A table holds JSON records; release-shapes.js has the shapes of releases.

import { RELEASE_RECORD_VERSION } from '@sleevecase/common/record-versions.js'

import { applyTableChanges } from '#core/repository/changes.js'
import { getIndexedLineText, listLineVocabulary } from './text-lines.js'

/**
 * @typedef {{ fieldId: number, value: string }} FieldValue
 * @typedef {{ instanceId: number, releaseId: number, folderId: number, dateAdded: string, rating: number,
 *   fieldValues: FieldValue[] }} CollectionItem
 * @typedef {{ releaseId: number, dateAdded: string, notes: ?string, rating: number }} WantItem Version 1 has
 *   no rating.
 * @typedef {ReleaseSummary & { searchText: string, artistKey: string, titleKey: string, labelKey: string,
 *   formatKey: string, genreKey: string, styleKey: string }} SummaryRecord
 * @typedef {{ id: number, name: string }} Folder
 * @typedef {{ id: number, name: string, type: 'dropdown' | 'textarea', position: number, options: string[],
 *   lineCount?: ?number }} Field `lineCount` is the height of a textarea.
 *
 * @typedef {{ page: number, pageCount: number, itemCount: number, fetchedAt: string, ids: number[],
 *   changedEntries: { id: number, item: CollectionItem | WantItem, summary: SummaryRecord }[] }} PageRecord
 * @typedef {{ id: string, tableName: string, itemId: number, writtenAt: string }} RecentWrite
 *
 * @typedef {{ releaseId: number, have: ?number, want: ?number, country: ?string, barcodes: string[],
 *   detailCachedAt: string, isNotFound: boolean, isFromMirror?: boolean, barcodeText: string, barcodeKeys: string[],
 *   genreKey: string, styleKey: string }} DetailStats
 * @typedef {{ lineType: 'track' | 'credit' | 'runout', text: string, searchText: string }} LineGroup
 * @typedef {{ releaseId: number, lines: LineGroup[] }} TextLines
 * @typedef {{ releaseId: number, lowest: ?number, previousLowest: ?number, currency: string, numForSale: number,
 *   suggested: ?number, suggestionsByCondition: Object<string, number>, suggestionCurrency: ?string,
 *   hasSellerSettings: boolean, areSuggestionsDue?: boolean, fetchedAt: string, maxAmount: number }} PriceRecord
 * @typedef {{ id: number, originalYear: ?number, versionCount: number, mirrorDate: string }} MasterRecord
 *   `versionCount` is 0 for a master that the mirror of `mirrorDate` lacks.
 * @typedef {{ id: number, year: ?number, country: ?string, formats: ReleaseSummary['formats'] }} Pressing
 * @typedef {{ checksum: number, mirrorDate: string }} MasterCoverage The last set of listed masters that was looked
 *   up completely.
 * @typedef {{ masterId: number, versionCount: number, sequenceNumber: number }} MasterVersionUsage The most
 *   recently opened master has the highest `sequenceNumber`.
 * @typedef {{ releaseId: number, coverUrl: string, palette: { bg: string, accent: string } }} PaletteRecord
 * @typedef {{ id: string, releaseId: number, resourceType: 'detail' | 'price' }} FailedJob
 *
 * @typedef {{ min: ?number, median: ?number, max: ?number, formatted: Object<string, string>, currency: string,
 *   fetchedAt: string }} CollectionValue
 * @typedef {{ id: string, value: CollectionValue, collectionChecksum?: number }} ValuePoint
 * @typedef {{ releaseId: number, amount: number, currency: string, updatedAt: string }} TargetPrice
 *
 * @typedef {object} TableDefinition
 * @property {string} keyProperty The property whose value identifies a record.
 * @property {'launch' | 'deferred' | 'onDemand'} loadStage A launch table is in the store before the first screen,
 *   and a deferred one shortly after.
 * @property {'synced' | 'local'} durability Selects the database file. Only synced records can be fetched again.
 * @property {'lists' | 'checkpoint' | 'write' | 'detail' | 'master' | 'versions' | 'price' | 'cover' | 'job'
 *   | 'user'} source
 * @property {function(object): string} [getIndexedText] Returns the search text by which `findIds` finds a record.
 * @property {function(object[]): string[]} [listVocabulary] Returns the words of some records, for `findWords`.
 * @property {boolean} isCache Whether "Clear cache" empties the table.
 * @property {number} recordVersion A record with a lower version stays readable and is fetched again.
 */

const FIRST_RECORD_VERSION = 1

const SYNCED = { durability: 'synced', loadStage: 'onDemand', isCache: false, recordVersion: FIRST_RECORD_VERSION }
const LISTS = { ...SYNCED, source: 'lists', loadStage: 'launch' }
const CHECKPOINT = { ...SYNCED, source: 'checkpoint' }
const CACHE = { ...SYNCED, isCache: true }
const DETAIL = { ...CACHE, source: 'detail', recordVersion: RELEASE_RECORD_VERSION }
const MASTER = { ...CACHE, source: 'master' }
const LINE_INDEX = { getIndexedText: getIndexedLineText, listVocabulary: listLineVocabulary }
const SEARCH_TEXT_INDEX = { getIndexedText: record => record.searchText }
const LOCAL = { ...SYNCED, durability: 'local', source: 'user', loadStage: 'launch' }

/** @type {Object<string, TableDefinition>} Each comment names the table's record type. */
export const TABLES = Object.freeze({
  collectionItems: { ...LISTS, keyProperty: 'instanceId' }, // CollectionItem
  wantItems: { ...LISTS, keyProperty: 'releaseId', recordVersion: 2 }, // WantItem
  summaries: { ...LISTS, keyProperty: 'id', recordVersion: 2 }, // SummaryRecord
  folders: { ...LISTS, keyProperty: 'id' }, // Folder
  fields: { ...LISTS, keyProperty: 'id' }, // Field
  collectionPages: { ...CHECKPOINT, keyProperty: 'page' }, // PageRecord
  wantlistPages: { ...CHECKPOINT, keyProperty: 'page' }, // PageRecord
  recentWrites: { ...SYNCED, keyProperty: 'id', source: 'write', loadStage: 'launch' }, // RecentWrite
  details: { ...DETAIL, keyProperty: 'id' }, // Release
  detailStats: { ...DETAIL, keyProperty: 'releaseId', loadStage: 'deferred' }, // DetailStats
  textLines: { ...DETAIL, ...LINE_INDEX, keyProperty: 'releaseId' }, // TextLines
  creditedIds: { ...DETAIL, ...SEARCH_TEXT_INDEX, keyProperty: 'releaseId' }, // CreditedIds
  masters: { ...MASTER, keyProperty: 'id', loadStage: 'deferred' }, // MasterRecord
  masterBarcodes: { ...MASTER, ...SEARCH_TEXT_INDEX, keyProperty: 'masterId' }, // MasterBarcodes
  masterCoverage: { ...MASTER, keyProperty: 'checksum', loadStage: 'deferred' }, // MasterCoverage
  masterVersions: { ...CACHE, keyProperty: 'masterId', source: 'versions' }, // MasterVersions
  masterVersionUsage: { ...CACHE, keyProperty: 'masterId', source: 'versions' }, // MasterVersionUsage
  prices: { ...CACHE, keyProperty: 'releaseId', source: 'price', loadStage: 'deferred' }, // PriceRecord
  palettes: { ...CACHE, keyProperty: 'releaseId', source: 'cover' }, // PaletteRecord
  failedJobs: { ...CACHE, keyProperty: 'id', source: 'job', loadStage: 'deferred' }, // FailedJob
  valuePoints: { ...LOCAL, keyProperty: 'id' }, // ValuePoint
  pendingActions: { ...LOCAL, keyProperty: 'id' }, // PendingAction
  writeAttempts: { ...LOCAL, keyProperty: 'id' }, // WriteAttempt
  drafts: { ...LOCAL, keyProperty: 'id' }, // Draft
  targetPrices: { ...LOCAL, keyProperty: 'releaseId' } // TargetPrice
})

/** Returns the names of the tables whose definition has every value of `criteria`. */
export function findTableNames (criteria) {
  const matchesCriteria = table => Object.entries(criteria).every(([property, value]) => table[property] === value)
  return Object.keys(TABLES).filter(tableName => matchesCriteria(TABLES[tableName]))
}

export function getRecordVersion (record) {
  return record.recordVersion ?? FIRST_RECORD_VERSION
}

export function isRecordCurrent (tableName, record) {
  return getRecordVersion(record) >= TABLES[tableName].recordVersion
}

/** Marks a record that was just fetched with the version of its table. A Release has its version from the backend. */
export function addRecordVersion (tableName, record) {
  return isRecordCurrent(tableName, record) ? record : { ...record, recordVersion: TABLES[tableName].recordVersion }
}

/** `tables` has a Map by table name. Ignores other tables, and returns `tables` itself when nothing changed. */
export function applyChanges (tables, changes) {
  return Object.entries(tables).reduce((nextTables, [tableName, table]) => {
    const nextTable = applyTableChanges({ table, tableName, keyProperty: TABLES[tableName].keyProperty, changes })
    return nextTable === table ? nextTables : { ...nextTables, [tableName]: nextTable }
  }, tables)
}
