// Invents valid barcodes, unique per release id, and the spellings in which contributors type them.

import { computeCheckDigit } from '@sleevecase/common/barcodes.js'

// Coprime to 10, so multiplication permutes the 10-digit numbers.
const ID_MULTIPLIER = 7_314_159_263n
const EAN_PREFIXES_BY_COUNTRY = { UK: '50', Germany: '40', Japan: '49', France: '32', Italy: '80', Europe: '87' }
const SPELLINGS_BY_LENGTH = {
  12: ['############', '# ##### ##### #', '# ####-#####-# #', '# #####-##### #'],
  13: ['#############', '# ###### ######', '# ###### ###### >']
}

export function generateBarcode ({ id, country }) {
  const prefix = EAN_PREFIXES_BY_COUNTRY[country] ?? '6'
  const itemDigits = String(BigInt(id) * ID_MULTIPLIER).slice(-10).padStart(10, '0')
  const payloadDigits = prefix + itemDigits
  return payloadDigits + computeCheckDigit(payloadDigits)
}

/** Returns the printed spelling, sometimes followed by the scanned digits. */
export function generateBarcodeSpellings ({ barcode, random }) {
  const digits = [...barcode]
  const spelling = random.pickItem(SPELLINGS_BY_LENGTH[barcode.length]).replace(/#/g, () => digits.shift())
  return spelling !== barcode && random.getBoolean(0.5) ? [spelling, barcode] : [spelling]
}
