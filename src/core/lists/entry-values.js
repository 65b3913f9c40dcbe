// The searchable values of a list entry beside its names: the attributes of its release, and the user's notes.
// A value is `{ lineType, text }`, and that of a custom field also has `fieldName`.

import { hasDetailContent } from '#core/entities/details.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { isRecordCurrent } from '#core/entities/tables.js'
import { createAccountSelector } from '#core/runtime/memoization.js'
import { shareSteps } from '#core/runtime/time-slicer.js'
import { buildVocabulary } from '#core/search/spellings.js'
import { buildValueIndex } from '#core/search/value-index.js'
import { LIST_TABLES } from './list-tables.js'

// A shorter prefix, such as "vi" or "196", would match most of a collection.
const MIN_SHARED_VALUE_PREFIX_LENGTH = 4
const STEP_ENTRY_COUNT = 1000

const hasText = value => Boolean(value.text)

function listSummaryValues ({ year, formats }) {
  const values = [{ lineType: 'year', text: year && String(year) }]
  for (const { name, descriptions, text } of formats) {
    values.push({ lineType: 'format', text: [name, ...descriptions].join(', ') }, { lineType: 'variant', text })
  }
  return values.filter(hasText)
}

function listFieldValues ({ fieldValues = [] }, fields, fieldType) {
  const values = []
  for (const { fieldId, value } of fieldValues) {
    const field = fields.find(({ id }) => id === fieldId)
    if (field?.type === fieldType) values.push({ lineType: 'field', fieldName: field.name, text: value })
  }
  return values
}

function listNoteValues ({ item }, fields) {
  return item.notes ? [{ lineType: 'wantNote', text: item.notes }] : listFieldValues(item, fields, 'textarea')
}

function requireWholeShortWords ({ termMask, patterns }) {
  const isShortPrefix = pattern => pattern.length <= MIN_SHARED_VALUE_PREFIX_LENGTH && !pattern.endsWith(' ')
  return { termMask, patterns: patterns.map(pattern => isShortPrefix(pattern) ? `${pattern} ` : pattern) }
}

/** Returns `(state, listType) → value`, where `createSelector(table)` returns the selector for one list. */
function createSelectorPerList (createSelector) {
  const selectors = new Map(Object.entries(LIST_TABLES).map(([listType, table]) => [listType, createSelector(table)]))
  return (state, listType) => selectors.get(listType)(state)
}

/**
 * `columnSelectorName` names a column of LIST_TABLES. `listValues` receives one of its elements and the result of
 * `selectContext`. The index is rebuilt only when the column or the context changes.
 */
function createValueColumnSelector ({ textKind, columnSelectorName, isFreeText, selectContext, listValues }) {
  const createValueColumn = (elements, context) => ({
    textKind,
    adaptVariant: isFreeText ? variant => variant : requireWholeShortWords,
    listEntryValues: index => listValues(elements[index], context),
    buildIndex: shareSteps(buildValueIndex(elements, element => listValues(element, context)))
  })
  return createSelectorPerList(table =>
    createAccountSelector([table[columnSelectorName], selectContext], createValueColumn))
}

const createTextLister = lineType => text => text ? [{ lineType, text }] : []

const ATTRIBUTE_SOURCE = { textKind: 'attribute', selectContext: () => null }
const NOTE_SOURCE = { textKind: 'note', columnSelectorName: 'selectEntries', selectContext: selectFields }

/** Each is `(state, listType) → { textKind, adaptVariant, listEntryValues, buildIndex }`. */
export const VALUE_COLUMN_SELECTORS = [
  { ...ATTRIBUTE_SOURCE, columnSelectorName: 'selectEntrySummaries', listValues: listSummaryValues },
  { ...ATTRIBUTE_SOURCE, columnSelectorName: 'selectCountries', listValues: createTextLister('country') },
  { ...ATTRIBUTE_SOURCE, columnSelectorName: 'selectGenreKeys', listValues: createTextLister('genre') },
  { ...ATTRIBUTE_SOURCE, columnSelectorName: 'selectStyleKeys', listValues: createTextLister('style') },
  { ...NOTE_SOURCE, isFreeText: true, listValues: listNoteValues },
  { ...NOTE_SOURCE, listValues: ({ item }, fields) => listFieldValues(item, fields, 'dropdown') }
].map(createValueColumnSelector)

export const selectNameVocabularyBuilder = createSelectorPerList(table => createAccountSelector(
  [table.selectEntrySummaries],
  summaries => shareSteps(buildVocabulary(summaries.map(summary => summary.searchText)))
))

function * findUnsearchableIndexes (summaries, detailStats) {
  const indexes = []
  for (let index = 0; index < summaries.length; index++) {
    const stats = detailStats.get(summaries[index].id)
    // A detail of an earlier recordVersion has no credits.
    const isSearchable = stats !== undefined && hasDetailContent(stats) && isRecordCurrent('detailStats', stats)
    if (!isSearchable) indexes.push(index)
    if (index % STEP_ENTRY_COUNT === 0) yield
  }
  return indexes
}

/** Builds the indexes of the entries whose detail is missing or incomplete. */
export const selectUnsearchableIndexBuilder = createSelectorPerList(table => createAccountSelector(
  [table.selectEntrySummaries, selectDetailStats],
  (summaries, detailStats) => shareSteps(findUnsearchableIndexes(summaries, detailStats))
))
