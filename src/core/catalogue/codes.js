// What the user looks up. A scanned code is a barcode; a typed one can also be a part of one or a catalogue number.

import {
  completeBarcode, getBarcodeLookupKeys, getStoredBarcodeKey, includesBarcode
} from '@sleevecase/common/barcodes.js'
import { getCatalogueNumberKey, includesCatalogueNumber } from '@sleevecase/common/catalogue-numbers.js'

/**
 * @typedef {object} Code
 * @property {?string} barcode The normalized barcode, or null unless `text` is a complete one.
 * @property {string} text As scanned or typed.
 * @property {boolean} isTyped
 */

export function createCode ({ barcode = null, text = barcode, isTyped = false }) {
  return { barcode, text, isTyped }
}

/** Equal for every spelling of one code. */
export function getCodeKey ({ barcode, text }) {
  return barcode ?? getCatalogueNumberKey(text)
}

/** Returns the normalized barcodes that a code can denote. */
export function listBarcodes ({ barcode, text }) {
  if (barcode) return [barcode]
  // A sleeve can print an add-on or a wrong check digit, and the catalogue then lists the same.
  const storedKey = getStoredBarcodeKey(text) ?? ''
  const printedBarcodes = storedKey.length >= 12 ? [storedKey.padStart(13, '0')] : []
  return [...printedBarcodes, ...completeBarcode(text)]
}

export function listBarcodeKeys (code) {
  return listBarcodes(code).flatMap(getBarcodeLookupKeys)
}

/** `release` is a search row or a summary, which has no barcodes. */
export function carriesCode ({ release: { labels, barcodes: storedBarcodes = [] }, code }) {
  const hasBarcode = listBarcodes(code).some(barcode => includesBarcode({ storedBarcodes, barcode }))
  return hasBarcode || (code.isTyped && includesCatalogueNumber({ labels, catalogueNumber: code.text }))
}

/** The releases that carry one code are usually pressings of one album, but can be unrelated. */
export function haveOneTitle (releases) {
  return releases.every(release => release.title === releases[0].title)
}
