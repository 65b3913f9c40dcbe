import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { findFolderByName, isFolderNameTooLong, normalizeFolderName } from '@sleevecase/common/folders.js'

test('normalizeFolderName removes what cannot be seen, and keeps case, quotation marks and emoji', () => {
  for (const [text, expectedName] of [
    ['  Dad’s \t 7”\n', 'Dad’s 7”'],
    ['\u202aCafe\u0301\u202c\u00a0Mu\u00adsic', 'Café Music'],
    ['\u200e \u200b\0', ''],
    ['👩\u200d🎤', '👩\u200d🎤']
  ]) {
    assert.equal(normalizeFolderName(text), expectedName)
  }
})

test('the backend does not change a name that the app has normalized', () => {
  const unit = fc.constantFrom('e', 'E', ' ', '\n', '\u0301', '\u00ad', '\u200b', '\u200e', '\ufe0f', '❤')
  fc.assert(fc.property(fc.string({ unit }).map(normalizeFolderName), name => {
    assert.equal(normalizeFolderName(name), name)
  }), { seed: 1 })
})

test('findFolderByName finds a name as a phone types it, and keeps accents distinct', () => {
  const folders = ['Dad\'s 7"', '❤', 'Café'].map((name, index) => ({ id: index, name }))
  const names = ['DAD’S  7”', '❤\ufe0f', 'cafe\u0301 ', 'Cafe']
  assert.deepEqual(names.map(name => findFolderByName({ folders, name })?.id), [0, 1, 2, undefined])
})

test('isFolderNameTooLong counts the code points of the normalized name', () => {
  const names = [` ${'🎷'.repeat(60)} `, 'x'.repeat(61)]
  assert.deepEqual(names.map(isFolderNameTooLong), [false, true])
})
