// CSV in the columns of Discogs' own collection export, followed by the price columns.

import { lightFormat } from 'date-fns/lightFormat'
import Papa from 'papaparse'

import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields, selectFolders } from '#core/entities/list-selectors.js'
import { selectPrices } from '#core/entities/selectors.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { createListSelector } from '#core/lists/selectors.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { formatFormats, formatVariant, joinDistinct } from '#core/text/release-text.js'

const COLUMN_TITLES = [
  'Catalog#', 'Artist', 'Title', 'Label', 'Format', 'Rating', 'Released', 'release_id', 'CollectionFolder',
  'Date Added', 'Collection Media Condition', 'Collection Sleeve Condition', 'Collection Notes',
  'Price', 'Price Basis', 'Currency', 'Price Date'
]
// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff'
const LINE_BREAK = '\r\n'
// Papa's default pattern misses multi-line cells, leading spaces and the full-width operators of some locales.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/
const ROW_OPTIONS = { columns: COLUMN_TITLES, header: false, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }
const CHUNK_ROW_COUNT = 400

function formatTime (isoTime) {
  return lightFormat(new Date(isoTime), 'yyyy-MM-dd HH:mm:ss')
}

function getSummaryCells ({ id, title, artistCredit, year, labels, formats }) {
  return {
    'Catalog#': joinDistinct(labels.map(label => label.catno), ', '),
    Artist: artistCredit,
    Title: title,
    Label: joinDistinct(labels.map(label => label.name), ', '),
    Format: joinDistinct([formatFormats(formats), formatVariant(formats)], ', '),
    Released: year || null,
    release_id: id
  }
}

function selectCopyCells (state, item) {
  const { mediaCondition, sleeveCondition, notes } = selectCopyFields(state)
  return {
    Rating: item.rating || null,
    CollectionFolder: selectFolders(state).find(folder => folder.id === item.folderId)?.name,
    'Collection Media Condition': getFieldValue(item, mediaCondition),
    'Collection Sleeve Condition': getFieldValue(item, sleeveCondition),
    'Collection Notes': getFieldValue(item, notes)
  }
}

function selectPriceCells (state, { listType, item }) {
  const price = selectPrices(state).get(item.releaseId)
  const getItemValue = LIST_TABLES[listType].selectValuation(state)
  const value = getItemValue(item, price)
  if (!value) return {}
  return {
    Price: value.amount.toFixed(2),
    'Price Basis': value.basis,
    Currency: value.currency,
    'Price Date': formatTime(price.fetchedAt)
  }
}

function selectRow (state, { listType, entry: { item, release: summary } }) {
  return {
    ...getSummaryCells(summary),
    'Date Added': formatTime(item.dateAdded),
    ...(listType === 'collection' ? selectCopyCells(state, item) : { 'Collection Notes': item.notes }),
    ...selectPriceCells(state, { listType, item })
  }
}

/** Yields the file in chunks, so that a caller can return to the event loop between them. Rows are in artist order. */
export function * generateCsvChunks (state, listType) {
  yield BYTE_ORDER_MARK + Papa.unparse([COLUMN_TITLES])
  const { rows: sortedEntries } = createListSelector()(state, { listType, sortField: 'artist', sortDirection: 'asc' })
  for (const entries of splitIntoChunks(sortedEntries, CHUNK_ROW_COUNT)) {
    const rows = entries.map(entry => selectRow(state, { listType, entry }))
    yield LINE_BREAK + Papa.unparse(rows, ROW_OPTIONS)
  }
}
