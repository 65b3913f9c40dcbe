// The stored barcodes of a master's pressings. A record can hold 1,500 pressings, of which a scan needs a few, so they
// are lines of JSON that are parsed only on a match, and each distinct list of formats is stored once.

/**
 * @typedef {object} MasterBarcodes
 * @property {number} masterId
 * @property {string} searchText The barcode keys.
 * @property {string} pressingLines Line N has `[id, year, country, formatLineIndex]` for each pressing of key N.
 * @property {string} formatLines
 */

const LINE_SEPARATOR = '\n'

/** Takes a Master of the backend. */
export function createBarcodeRecord ({ id: masterId, barcodes }) {
  const indexesByFormatLine = new Map()
  function createTuple ({ id, year, country, formats }) {
    const formatLine = JSON.stringify(formats)
    if (!indexesByFormatLine.has(formatLine)) indexesByFormatLine.set(formatLine, indexesByFormatLine.size)
    return [id, year, country, indexesByFormatLine.get(formatLine)]
  }
  const pressingLines = barcodes.map(({ pressings }) => JSON.stringify(pressings.map(createTuple)))
  return {
    masterId,
    searchText: ` ${barcodes.map(barcode => barcode.key).join(' ')} `,
    pressingLines: pressingLines.join(LINE_SEPARATOR),
    formatLines: [...indexesByFormatLine.keys()].join(LINE_SEPARATOR)
  }
}

/** Returns a Pressing with its `masterId` for each of `keys` that it carries. */
export function findPressings ({ masterId, searchText, ...record }, keys) {
  const storedKeys = searchText.trim().split(' ')
  const pressingLines = record.pressingLines.split(LINE_SEPARATOR)
  const formatLines = record.formatLines.split(LINE_SEPARATOR)
  const createPressing = ([id, year, country, formatLineIndex]) =>
    ({ id, masterId, year, country, formats: JSON.parse(formatLines[formatLineIndex]) })
  const keyIndexes = keys.map(key => storedKeys.indexOf(key)).filter(keyIndex => keyIndex !== -1)
  return keyIndexes.flatMap(keyIndex => JSON.parse(pressingLines[keyIndex])).map(createPressing)
}
