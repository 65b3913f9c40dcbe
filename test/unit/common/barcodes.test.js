import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  completeBarcode, computeCheckDigit, convertToUpcA, convertToUpcE, getStoredBarcodeKey, includesBarcode, parseBarcode
} from '@sleevecase/common/barcodes.js'
import fc from 'fast-check'

const PROPERTY_OPTIONS = { seed: 5, numRuns: 1000 }

function matchesScan ({ stored, scanned }) {
  return includesBarcode({ storedBarcodes: [stored], barcode: parseBarcode(scanned).barcode })
}

function createCodeArbitrary (length) {
  return fc.array(fc.integer({ min: 0, max: 9 }), { minLength: length - 1, maxLength: length - 1 })
    .map(digits => digits.join('') + computeCheckDigit(digits.join('')))
}

const separatorArbitrary = fc.constantFrom('', '', '', ' ', '-', '.', '\u00a0', '–', '\u200e', ' > ')
const separatorsArbitrary = fc.array(separatorArbitrary, { minLength: 14, maxLength: 14 })

function insertSeparators (digits, separators) {
  return separators[13] + [...digits].map((digit, index) => digit + separators[index]).join('')
}

for (const [stored, scanned] of [
  ['0 12345-67890 5', '012345678905'],
  ['0 12345-67890 5', '0012345678905'],
  ['0012345678905', '012345678905'],
  ['042100005264', '04252614'],
  ['04252614', '042100005264'],
  ['012300000451', '01234531'],
  ['012340000053', '01234543'],
  ['012345000065', '01234565'],
  ['0 7464-45400-2', '074644540024'],
  ['7822-18405-2', '078221840521'],
  ['7822-18405-2 1', '078221840521'],
  ['7243 8 37007 2 1', '724383700721'],
  ['5 012093 551029 >', '5012093551029'],
  ['5 012093 55102', '5012093551029'],
  ['9638 5074', '96385074'],
  ['00012345678905', '012345678905'],
  ['5012093551029 01', '5012093551029'],
  ['0 12345 67890 5 51299', '012345678905'],
  ['UPC: 012345678905', '012345678905'],
  ['UPC012345678905', '012345678905'],
  ['EAN 13: 5012093551029', '5012093551029'],
  ['5012093551029 (Scanned, EAN-13)', '5012093551029'],
  ['012345678905 (Disc 1)', '012345678905'],
  ['(012345678905)', '012345678905'],
  ['(0)12345678905', '012345678905'],
  ['T4988006554962', '4988006554962'],
  ['０１２３４５６７８９０５', '012345678905']
]) {
  test(`stored "${stored}" matches scanned ${scanned}`, () => {
    assert.equal(matchesScan({ stored, scanned }), true)
  })
}

for (const stored of [
  'none',
  '',
  'BIEM/GEMA',
  'LC 0162',
  'EG42698-01010295929787 PFREY6BD2',
  '012345678905 A1',
  'DIDP-012345678905',
  '12345'
]) {
  test(`stored "${stored}" has no match key`, () => {
    assert.equal(getStoredBarcodeKey(stored), null)
    assert.equal(matchesScan({ stored, scanned: '012345678905' }), false)
  })
}

test('parseBarcode names the reason for rejecting a typed code', () => {
  assert.deepEqual(parseBarcode('012345678904'), { errorCode: 'invalidCheckDigit', digitCount: 12 })
  assert.deepEqual(parseBarcode('04252615'), { errorCode: 'invalidCheckDigit', digitCount: 8 })
  assert.deepEqual(parseBarcode('0123 45'), { errorCode: 'invalidLength', digitCount: 6 })
  assert.deepEqual(parseBarcode(''), { errorCode: 'invalidLength', digitCount: 0 })
  assert.equal(parseBarcode('01234567890X').errorCode, 'invalidCharacters')
})

test('convertToUpcA returns null for an EAN that does not start with 0', () => {
  assert.equal(convertToUpcA('0012345678905'), '012345678905')
  assert.equal(convertToUpcA('5012093551029'), null)
})

test('every stored spelling of a UPC matches every scanned spelling', () => {
  const truncations = [code => code.slice(0, -1), code => code.slice(1), code => code.slice(1, -1)]
  const storedFormArbitrary = fc.constantFrom(code => code, code => `0${code}`, ...truncations)
  const upcArbitrary = createCodeArbitrary(12)
  const paddingArbitrary = fc.constantFrom('', '0')
  fc.assert(fc.property(upcArbitrary, storedFormArbitrary, separatorsArbitrary, separatorsArbitrary, paddingArbitrary,
    (code, getStoredForm, storedSeparators, scannedSeparators, padding) => {
      const stored = insertSeparators(getStoredForm(code), storedSeparators)
      assert.equal(matchesScan({ stored, scanned: insertSeparators(padding + code, scannedSeparators) }), true)
    }), PROPERTY_OPTIONS)
})

test('a stored code with a 2-digit or 5-digit add-on matches the code alone', () => {
  const addOnArbitrary = fc.oneof(createCodeArbitrary(3).map(digits => digits.slice(0, 2)), createCodeArbitrary(5))
  fc.assert(fc.property(fc.oneof(createCodeArbitrary(12), createCodeArbitrary(13)), addOnArbitrary, (code, addOn) => {
    assert.equal(matchesScan({ stored: `${code} ${addOn}`, scanned: code }), true)
  }), PROPERTY_OPTIONS)
})

test('changing one digit fails validation, and the corrected code is a different barcode', () => {
  const indexArbitrary = fc.integer({ min: 0, max: 11 })
  const incrementArbitrary = fc.integer({ min: 1, max: 9 })
  fc.assert(fc.property(createCodeArbitrary(13), indexArbitrary, incrementArbitrary, (code, index, increment) => {
    const payload = code.slice(0, index) + (Number(code[index]) + increment) % 10 + code.slice(index + 1, 12)
    assert.equal(parseBarcode(payload + code[12]).errorCode, 'invalidCheckDigit')
    assert.equal(matchesScan({ stored: code, scanned: payload + computeCheckDigit(payload) }), false)
  }), PROPERTY_OPTIONS)
})

test('a normalized barcode parses to itself', () => {
  fc.assert(fc.property(fc.oneof(...[8, 12, 13].map(createCodeArbitrary)), code => {
    const { barcode } = parseBarcode(code)
    assert.match(barcode, /^\d{13}$/)
    assert.deepEqual(parseBarcode(barcode), { barcode })
  }), PROPERTY_OPTIONS)
})

test('a complete barcode matches no different complete barcode that is a part of it', () => {
  assert.equal(matchesScan({ stored: '656605214320', scanned: '6566052143200' }), false)
  fc.assert(fc.property(createCodeArbitrary(12), upc => {
    const ean = upc + computeCheckDigit(upc)
    fc.pre(ean !== `0${upc}`)
    assert.equal(matchesScan({ stored: upc, scanned: ean }), false)
    assert.equal(matchesScan({ stored: ean, scanned: upc }), false)
  }), PROPERTY_OPTIONS)
})

test('convertToUpcE inverts the expansion of a UPC-E, and returns null for other codes', () => {
  for (const upcE of ['04252614', '01234531', '01234543', '01234565']) {
    assert.equal(convertToUpcE(parseBarcode(upcE).barcode), upcE)
  }
  assert.deepEqual(['0012345678905', '5012093551029', '0000096385074'].map(convertToUpcE), [null, null, null])
})

test('completeBarcode restores an omitted first digit, check digit or both', () => {
  const truncations = [code => code.slice(0, -1), code => code.slice(1), code => code.slice(1, -1)]
  fc.assert(fc.property(createCodeArbitrary(12), fc.constantFrom(...truncations), (upc, truncateCode) => {
    assert.ok(completeBarcode(truncateCode(upc)).includes(`0${upc}`))
  }), PROPERTY_OPTIONS)
  assert.equal(completeBarcode('0 7464-45400-2')[0], '0074644540024')
  for (const text of ['5 012093 55102', '012093 551029']) assert.ok(completeBarcode(text).includes('5012093551029'))
  assert.deepEqual(['012345678905', '984 730-2', 'shvl804', ''].flatMap(completeBarcode), [])
})
