// Barcodes and their validation errors as users read them.

import { convertToUpcA } from '@sleevecase/common/barcodes.js'

/** Groups a normalized barcode's digits as sleeves print them. */
export function formatBarcode (barcode) {
  return convertToUpcA(barcode)?.replace(/^(\d)(\d{5})(\d{5})/, '$1 $2 $3 ') ?? barcode.replace(/^(\d)(\d{6})/, '$1 $2 ')
}

export function getBarcodeErrorMessage ({ errorCode, digitCount }) {
  if (errorCode === 'invalidCharacters') return 'A barcode has only digits. For a catalogue number or a runout, use Search.'
  if (errorCode === 'invalidCheckDigit') return 'The check digit (the last one) doesn’t match the others. Look for a typing mistake.'
  if (digitCount === 0) return 'Type the digits that are printed under the barcode.'
  return `A barcode has 8, 12 or 13 digits, and this has ${digitCount}. Include the small digits at both ends.`
}
