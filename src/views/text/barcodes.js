// Barcodes and their validation errors as users read them.

import { convertToUpcA } from '@sleevecase/common/barcodes.js'

const ERROR_MESSAGES = {
  invalidCharacters: 'A barcode has only digits. For a catalogue number or a runout, use Search.',
  invalidCheckDigit: 'The check digit (the last one) doesn’t match the others. Look for a typing mistake.'
}

/** Groups a normalized barcode's digits as sleeves print them. */
export function formatBarcode (barcode) {
  const groupedUpcA = convertToUpcA(barcode)?.replace(/^(\d)(\d{5})(\d{5})/, '$1 $2 $3 ')
  return groupedUpcA ?? barcode.replace(/^(\d)(\d{6})/, '$1 $2 ')
}

export function getBarcodeErrorMessage ({ errorCode, digitCount }) {
  if (errorCode in ERROR_MESSAGES) return ERROR_MESSAGES[errorCode]
  if (digitCount === 0) return 'Type the digits that are printed under the barcode.'
  return `A barcode has 8, 12 or 13 digits, and this has ${digitCount}. Include the small digits at both ends.`
}
