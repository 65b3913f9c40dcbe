// The stored barcodes of a master's pressings. A scan reads and parses a whole record, which can hold 1,500 pressings,
// so they are tuples and each distinct list of formats is stored once.

/**
 * @typedef {object} MasterBarcodes
 * @property {number} masterId
 * @property {string} searchText The barcode keys.
 * @property {Array[]} rows Each is `[keyIndex, id, year, country, formatListIndex]`.
 * @property {ReleaseSummary['formats'][]} formatLists
 */

/** Takes a Master of the backend. */
export function createBarcodeRecord ({ id: masterId, barcodes }) {
  const formatLists = []
  const indexesByJson = new Map()
  function getFormatListIndex (formats) {
    const json = JSON.stringify(formats)
    if (!indexesByJson.has(json)) indexesByJson.set(json, formatLists.push(formats) - 1)
    return indexesByJson.get(json)
  }
  const rows = barcodes.flatMap(({ pressings }, keyIndex) =>
    pressings.map(({ id, year, country, formats }) => [keyIndex, id, year, country, getFormatListIndex(formats)]))
  return { masterId, searchText: ` ${barcodes.map(barcode => barcode.key).join(' ')} `, rows, formatLists }
}

/** Returns a Pressing with its `masterId` for each of `keys` that it carries. */
export function findPressings ({ masterId, searchText, rows, formatLists }, keys) {
  const storedKeys = searchText.trim().split(' ')
  const keyIndexes = keys.map(key => storedKeys.indexOf(key))
  return rows
    .filter(row => keyIndexes.includes(row[0]))
    .map(([, id, year, country, listIndex]) => ({ id, masterId, year, country, formats: formatLists[listIndex] }))
}
