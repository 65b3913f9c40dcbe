// Codes and their validation errors as users read them.

import { convertToEan8, convertToUpcA, removeSeparators } from '@sleevecase/common/barcodes.js'

export const BLANK_CODE_MESSAGE = 'Type the digits that are printed under the barcode, or the catalogue number.'
export const CHECK_DIGIT_MESSAGE = 'The check digit (the last one) doesn’t match the others. Look for a typing mistake.'

/** Groups a normalized barcode's digits as the sleeve prints them. `text` is the form that was scanned or typed. */
export function formatBarcode (barcode, text = barcode) {
  const readDigits = removeSeparators(text)
  const ean8 = convertToEan8(barcode)
  // iOS reports a UPC-A with a leading zero.
  const digits = readDigits === barcode ? ean8 ?? convertToUpcA(barcode) ?? barcode : readDigits
  if (digits === ean8) return digits.replace(/^(\d{4})/, '$1 ')
  if (digits.length === 12) return digits.replace(/^(\d)(\d{5})(\d{5})/, '$1 $2 $3 ')
  return digits.replace(/^(\d)(\d{6})/, '$1 $2 ')
}

export function formatCode ({ barcode, text }) {
  return barcode ? formatBarcode(barcode, text) : text
}

export function getCodeNoun ({ barcode }) {
  return barcode ? 'barcode' : 'number'
}
