// Matches typed text against the runouts, catalogue numbers and barcodes of a version, by letters and digits alone.

import { getBarcodeLookupKeys, parseBarcode } from '@sleevecase/common/barcodes.js'

import { foldText } from '#core/text/fold-text.js'
import { getCatalogueNumber } from '#core/text/release-text.js'

const KEY_SEPARATOR = '\n'
const NON_ASCII_PATTERN = /[^ -~]/
// Most codes are ASCII, for which this is several times quicker than the Unicode classes.
const ASCII_IGNORED_PATTERN = /[^a-z0-9]+/g
const IGNORED_PATTERN = /[^\p{L}\p{N}]+/gu
// Contributors strike out and underline characters with combining marks, which a highlight must not split off.
const CHARACTER_PATTERN = /[^]\p{M}*/gu
const MIN_PART_LENGTH = 2

export function createCodeKey (text) {
  return foldText(text).replace(NON_ASCII_PATTERN.test(text) ? IGNORED_PATTERN : ASCII_IGNORED_PATTERN, '')
}

function listCodes ({ labels, runouts, barcodes }) {
  return [
    ...labels.map(label => ({ codeType: 'catalogueNumber', text: getCatalogueNumber(label) })),
    ...(runouts ?? []).map(text => ({ codeType: 'runout', text })),
    ...(barcodes ?? []).map(text => ({ codeType: 'barcode', text }))
  ]
}

/** One line per code. It is stored, so a change to its format needs a migration that empties `masterVersions`. */
export function createVersionSearchText (version) {
  return listCodes(version).map(code => createCodeKey(code.text)).join(KEY_SEPARATOR)
}

// A single character occurs in almost every runout, so it stays with its neighbour.
function listPartKeys (query) {
  const partKeys = []
  for (const key of query.split(/\s+/).map(createCodeKey).filter(Boolean)) {
    const isSeparatePart = partKeys.length === 0 || Math.min(key.length, partKeys.at(-1).length) >= MIN_PART_LENGTH
    partKeys.push(isSeparatePart ? key : partKeys.pop() + key)
  }
  return partKeys
}

/**
 * Returns null for a query without letters or digits. `wholeKeys` are alternatives for the whole query: a barcode
 * has several written forms. `partKeys` are its space-separated parts.
 */
export function parseCodeQuery (query) {
  const key = createCodeKey(query)
  if (key === '') return null
  const { barcode } = parseBarcode(key)
  const wholeKeys = new Set([key, ...(barcode ? getBarcodeLookupKeys(barcode) : [])])
  return { wholeKeys: [...wholeKeys], partKeys: listPartKeys(query) }
}

/** Returns `{ codeType, text, keys }` for each distinct code of `version` that contains some of `keys`. */
export function findMatchingCodes (version, keys) {
  if (keys.length === 0) return []
  const codeKeys = version.searchText.split(KEY_SEPARATOR)
  const matchesByLine = new Map()
  listCodes(version).forEach(({ codeType, text }, index) => {
    const matchingKeys = keys.filter(key => codeKeys[index].includes(key))
    if (matchingKeys.length > 0) matchesByLine.set(codeType + text, { codeType, text, keys: matchingKeys })
  })
  return [...matchesByLine.values()]
}

function createMatchMask (textKey, keys) {
  const mask = new Uint8Array(textKey.length)
  for (const key of keys) {
    for (let offset = textKey.indexOf(key); offset !== -1; offset = textKey.indexOf(key, offset + key.length)) {
      mask.fill(1, offset, offset + key.length)
    }
  }
  return mask
}

/** Splits `text` into `{ text, isMatch }` segments. A match includes the spaces and punctuation inside it. */
export function splitAtMatches (text, keys) {
  if (keys.length === 0) return [{ text, isMatch: false }]
  const characters = text.match(CHARACTER_PATTERN) ?? []
  const characterKeys = characters.map(createCodeKey)
  const mask = createMatchMask(characterKeys.join(''), keys)
  const segments = []
  let keyOffset = 0
  characters.forEach((character, index) => {
    const nextKeyOffset = keyOffset + characterKeys[index].length
    const isIgnored = nextKeyOffset === keyOffset
    // For an ignored character, these are the key characters after and before it.
    const flagSum = (mask[keyOffset] ?? 0) + (mask[nextKeyOffset - 1] ?? 0)
    const isMatch = flagSum >= (isIgnored ? 2 : 1)
    if (segments.at(-1)?.isMatch === isMatch) segments.at(-1).text += character
    else segments.push({ text: character, isMatch })
    keyOffset = nextKeyOffset
  })
  return segments
}
