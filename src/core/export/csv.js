// CSV in the columns of Discogs' own collection export, followed by the prices and by the columns of each list.

import { lightFormat } from 'date-fns/lightFormat'
import Papa from 'papaparse'

import { getFieldValue } from '#core/entities/fields.js'
import { selectCopyFields, selectFields, selectFolders } from '#core/entities/list-selectors.js'
import { selectPrices, selectTargetPrices } from '#core/entities/selectors.js'
import { LIST_TABLES } from '#core/lists/list-tables.js'
import { splitIntoChunks } from '#core/runtime/arrays.js'
import { formatFormats, joinDistinct, listVariants } from '#core/text/release-text.js'
import { selectExportEntries } from './selectors.js'

const SHARED_TITLES = [
  'Catalog#', 'Artist', 'Title', 'Label', 'Format', 'Rating', 'Released', 'release_id', 'CollectionFolder',
  'Date Added', 'Collection Media Condition', 'Collection Sleeve Condition', 'Collection Notes',
  'Price', 'Price Basis', 'Currency', 'Price Date'
]
// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff'
const LINE_BREAK = '\r\n'
// Papa's default pattern misses multi-line cells, leading spaces and the full-width operators of some locales.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/
// A spreadsheet may also split at these, and would evaluate a formula that follows one.
const OTHER_DELIMITER_PATTERN = /[;\t]/
const CSV_OPTIONS = {
  newline: LINE_BREAK,
  escapeFormulae: FORMULA_PATTERN,
  quotes: cell => OTHER_DELIMITER_PATTERN.test(cell)
}
const CHUNK_ROW_COUNT = 100

function formatTime (isoTime) {
  return lightFormat(new Date(isoTime), 'yyyy-MM-dd HH:mm:ss')
}

function createUniqueTitle (baseTitle, usedTitles) {
  const isUsed = title => usedTitles.some(usedTitle => usedTitle.toLowerCase() === title.toLowerCase())
  let title = baseTitle
  for (let suffix = 2; isUsed(title); suffix++) title = `${baseTitle} (${suffix})`
  return title
}

/** Returns a Map of each Field to the title of its column. */
function selectFieldTitles (state) {
  const { mediaCondition, sleeveCondition, notes } = selectCopyFields(state)
  const sharedTitlesByField = new Map([
    [mediaCondition, 'Collection Media Condition'],
    [sleeveCondition, 'Collection Sleeve Condition'],
    [notes, 'Collection Notes']
  ])
  const titlesByField = new Map()
  for (const field of selectFields(state)) {
    const usedTitles = [...SHARED_TITLES, ...titlesByField.values()]
    const title = sharedTitlesByField.get(field) ?? createUniqueTitle(`Collection ${field.name.trim()}`, usedTitles)
    titlesByField.set(field, title)
  }
  return titlesByField
}

function selectCollectionColumns (state) {
  const titlesByField = selectFieldTitles(state)
  const folderNamesById = new Map(selectFolders(state).map(({ id, name }) => [id, name]))
  function getCells (item) {
    const cells = { CollectionFolder: folderNamesById.get(item.folderId) }
    for (const [field, title] of titlesByField) cells[title] = getFieldValue(item, field)
    return cells
  }
  return { titles: [...titlesByField.values()], getCells }
}

function selectWantlistColumns (state) {
  function getCells ({ releaseId, notes }) {
    const target = selectTargetPrices(state).get(releaseId)
    return { 'Collection Notes': notes, 'Target Price': target?.amount.toFixed(2), 'Target Currency': target?.currency }
  }
  return { titles: ['Target Price', 'Target Currency'], getCells }
}

const COLUMN_SELECTORS = { collection: selectCollectionColumns, wantlist: selectWantlistColumns }

function getEntryCells ({ item, release: { id, title, artistCredit, year, labels, formats } }) {
  return {
    'Catalog#': joinDistinct(labels.map(label => label.catno), ', '),
    Artist: artistCredit,
    Title: title,
    Label: joinDistinct(labels.map(label => label.name), ', '),
    Format: joinDistinct([formatFormats(formats), listVariants(formats).join(' · ')], ', '),
    Rating: item.rating || null,
    Released: year || null,
    release_id: id,
    'Date Added': formatTime(item.dateAdded)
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

/** Yields the file in chunks, so that a caller can return to the event loop between them. Rows are in artist order. */
export function * generateCsvChunks (state, listType) {
  const listColumns = COLUMN_SELECTORS[listType](state)
  const columns = [...new Set([...SHARED_TITLES, ...listColumns.titles])]
  const createRow = entry => ({
    ...getEntryCells(entry),
    ...listColumns.getCells(entry.item),
    ...selectPriceCells(state, { listType, item: entry.item })
  })
  yield BYTE_ORDER_MARK + Papa.unparse([columns], CSV_OPTIONS)
  for (const entries of splitIntoChunks(selectExportEntries(state, { listType }), CHUNK_ROW_COUNT)) {
    yield LINE_BREAK + Papa.unparse(entries.map(createRow), { ...CSV_OPTIONS, columns, header: false })
  }
}
