// Generates distinct barcodes with valid check digits.

import { computeCheckDigit } from '@sleevecase/common/barcodes.js'

/** Even indexes give an EAN-13, and odd ones a UPC-A in its normalized form. */
export function createTestBarcode (index) {
  const payload = String((index % 2 === 0 ? 400_638_100_000 : 72_438_100_000) + index).padStart(12, '0')
  return payload + computeCheckDigit(payload)
}
