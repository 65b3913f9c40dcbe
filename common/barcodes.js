// Barcode validation and matching. The normalized form of a barcode is its 13-digit EAN.

const SEPARATOR_PATTERN = /[\s\p{P}\p{S}\p{Cf}]/gu
const REMARK_PATTERN = /\([^()a-z]*[a-z][^()]*\)/
const SYMBOLOGY_PATTERN = /upc(?:[-_ ]?[ae])?|ean(?:[-_ ]?13\b|[-_]?8\b)?|jan/
const CAPTION_PATTERN = new RegExp(`\\b(?:${SYMBOLOGY_PATTERN.source}|barcode|text|scanned|printed|string)(?![a-z])`)
const JAPANESE_PREFIX_PATTERN = /^t(?= ?4 ?[59])/
// A remark in parentheses, the name of a symbology, or the "T" that precedes the digits on Japanese sleeves.
const ANNOTATION_SOURCES = [REMARK_PATTERN, CAPTION_PATTERN, JAPANESE_PREFIX_PATTERN].map(pattern => pattern.source)
const ANNOTATION_PATTERN = new RegExp(ANNOTATION_SOURCES.join('|'), 'gi')
const SEPARATED_ADD_ON_PATTERN = /\D\d\d\D*$/
const DIGITS_PATTERN = /^\d*$/
const DIGITS = [...'0123456789']
const COMPLETE_LENGTHS = [8, 12, 13]
const PARTIAL_BARCODE_PATTERN = /^\d{10,12}$/
const EAN_8_PADDING = '00000'
const ADD_ON_LENGTH_BY_TOTAL_LENGTH = { 14: 2, 15: 2, 17: 5, 18: 5 }

export function computeCheckDigit (payloadDigits) {
  let weightedSum = 0
  for (let index = 0; index < payloadDigits.length; index++) {
    weightedSum += Number(payloadDigits[index]) * ((payloadDigits.length - index) % 2 === 1 ? 3 : 1)
  }
  return String((10 - weightedSum % 10) % 10)
}

function hasValidCheckDigit (digits) {
  return computeCheckDigit(digits.slice(0, -1)) === digits.slice(-1)
}

export function removeSeparators (text) {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '')
}

function expandUpcE (digits) {
  const [mode, checkDigit] = digits.slice(6)
  if (mode <= '2') return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`
  if (mode === '3') return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`
  if (mode === '4') return `${digits.slice(0, 5)}00000${digits[5]}${checkDigit}`
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`
}

// Eight digits are UPC-E when their expansion has a valid check digit, and EAN-8 otherwise.
function convertToEan13 (digits) {
  const isUpcE = digits.length === 8 && digits[0] <= '1' && hasValidCheckDigit(expandUpcE(digits))
  return (isUpcE ? expandUpcE(digits) : digits).padStart(13, '0')
}

// Returns null unless `digits` are a valid code followed by a 2-digit or 5-digit add-on.
function removeAddOn (digits) {
  const addOnLength = ADD_ON_LENGTH_BY_TOTAL_LENGTH[digits.length]
  const mainDigits = addOnLength && digits.slice(0, -addOnLength)
  return mainDigits && hasValidCheckDigit(mainDigits) ? mainDigits : null
}

/**
 * Validates a scanned or typed code. Returns `{ barcode }` in normalized form, or `{ errorCode, digitCount }`
 * where errorCode is 'invalidCharacters', 'invalidLength' or 'invalidCheckDigit'.
 */
export function parseBarcode (text) {
  const digits = removeSeparators(text)
  const digitCount = digits.length
  if (!DIGITS_PATTERN.test(digits)) return { errorCode: 'invalidCharacters', digitCount }
  if (!COMPLETE_LENGTHS.includes(digitCount)) return { errorCode: 'invalidLength', digitCount }
  const barcode = convertToEan13(digits)
  return hasValidCheckDigit(barcode) ? { barcode } : { errorCode: 'invalidCheckDigit', digitCount }
}

/** Returns the 12-digit UPC-A form of a normalized barcode, or null when it has none. */
export function convertToUpcA (barcode) {
  return barcode[0] === '0' ? barcode.slice(1) : null
}

/** Returns the 8-digit EAN-8 form of a normalized barcode, or null when it has none. */
export function convertToEan8 (barcode) {
  return barcode.startsWith(EAN_8_PADDING) ? barcode.slice(EAN_8_PADDING.length) : null
}

/** Returns the 8-digit UPC-E form of a normalized barcode, or null when it has none. */
export function convertToUpcE (barcode) {
  const upcA = barcode.slice(1)
  // The inverse of each branch of expandUpcE.
  const payloads = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA[3]}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA[10]}4`,
    `${upcA.slice(0, 6)}${upcA[10]}`
  ]
  return payloads.map(payload => payload + upcA[11]).find(digits => convertToEan13(digits) === barcode) ?? null
}

/**
 * Returns the normalized barcodes of which `text` can be a partial form: one without its first digit or its check
 * digit, or a UPC without both. A complete barcode and any other text have none.
 */
export function completeBarcode (text) {
  const digits = removeSeparators(text)
  if (!PARTIAL_BARCODE_PATTERN.test(digits) || parseBarcode(digits).barcode) return []
  const appendCheckDigit = payload => payload + computeCheckDigit(payload)
  const prefixedCodes = DIGITS.map(firstDigit => firstDigit + digits)
  const lacksBoth = digits.length === 10
  const codes = lacksBoth ? prefixedCodes.map(appendCheckDigit) : [appendCheckDigit(digits), ...prefixedCodes]
  return codes.flatMap(code => parseBarcode(code).barcode ?? [])
}

/** Removes remarks such as "UPC" or "(scanned)" from a barcode as a catalogue contributor typed it. */
export function removeBarcodeAnnotations (text) {
  return text.replace(ANNOTATION_PATTERN, '')
}

/** Returns the match key of a barcode as a catalogue contributor typed it, or null when `text` is not a barcode. */
export function getStoredBarcodeKey (text) {
  const digits = DIGITS_PATTERN.test(text) ? text : removeSeparators(removeBarcodeAnnotations(text))
  if (!DIGITS_PATTERN.test(digits)) return null
  if (digits.length === 8) return convertToEan13(digits)
  if (digits.length >= 10 && digits.length <= 13) return digits
  // 14 digits can be valid both as a zero-padded EAN and as a UPC with an add-on. The spacing decides.
  const paddedEan = digits.length === 14 && digits[0] === '0' && hasValidCheckDigit(digits) ? digits.slice(1) : null
  return SEPARATED_ADD_ON_PATTERN.test(text) ? removeAddOn(digits) ?? paddedEan : paddedEan ?? removeAddOn(digits)
}

/** Returns the distinct match keys of those `texts` that are barcodes. */
export function listStoredBarcodeKeys (texts) {
  return [...new Set(texts.map(getStoredBarcodeKey))].filter(Boolean)
}

/**
 * Returns every stored key that denotes a normalized barcode.
 * Sleeves often omit the first digit, the check digit or both.
 */
export function getBarcodeLookupKeys (barcode) {
  const upcA = convertToUpcA(barcode)
  const upcKeys = upcA ? [upcA, upcA.slice(0, -1), upcA.slice(1), upcA.slice(1, -1)] : []
  const eanPayload = barcode.slice(0, -1)
  // Twelve digits with a valid check digit are the complete UPC of another product.
  const eanKeys = hasValidCheckDigit(eanPayload) ? [barcode] : [barcode, eanPayload]
  return [...eanKeys, ...upcKeys]
}

export function includesBarcode ({ storedBarcodes, barcode }) {
  const lookupKeys = getBarcodeLookupKeys(barcode)
  return storedBarcodes.some(text => lookupKeys.includes(getStoredBarcodeKey(text)))
}
