// Compares catalogue numbers by their letters and digits.

import { removeSeparators } from './barcodes.js'

export function getCatalogueNumberKey (text) {
  return removeSeparators(text).toLowerCase()
}

/** A label's `catno` can join several numbers with commas. */
export function includesCatalogueNumber ({ labels, catalogueNumber }) {
  const key = getCatalogueNumberKey(catalogueNumber)
  const storedNumbers = labels.flatMap(({ catno }) => [catno, ...catno.split(', ')])
  return storedNumbers.some(storedNumber => getCatalogueNumberKey(storedNumber) === key)
}
