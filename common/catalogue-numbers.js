// Compares catalogue numbers by their letters and digits.

import { removeSeparators } from './barcodes.js'

const ABSENT_NUMBER_KEYS = ['', 'none']

export function getCatalogueNumberKey (text) {
  return removeSeparators(text).toLowerCase()
}

/** A label's `catno` can join several numbers with commas. */
export function includesCatalogueNumber ({ labels, catalogueNumber }) {
  const key = getCatalogueNumberKey(catalogueNumber)
  if (ABSENT_NUMBER_KEYS.includes(key)) return false
  const storedNumbers = labels.flatMap(({ catno }) => [catno, ...catno.split(', ')])
  return storedNumbers.some(storedNumber => getCatalogueNumberKey(storedNumber) === key)
}
