import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { abbreviateLabels } from '#core/lists/index-abbreviations.js'
import { createIndexSlots, findEntryIndex } from '#core/lists/index-slots.js'

const LATIN_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
const createEntries = (labels, rowCount) => Array.from(labels, label => ({ label, rowCount }))
const getSlotTexts = options => createIndexSlots(options).map(slot => slot.text)

test('other alphabets share slots before the main one, however rare its letters are', () => {
  const latinEntries = LATIN_LETTERS.map(label => ({ label, rowCount: label === 'C' ? 1 : 500 }))
  const entries = [...createEntries('#', 1), ...latinEntries, ...createEntries('ΑΜΩБДСЯ漢', 80)]
  assert.deepEqual(getSlotTexts({ entries, maxSlotCount: 30 }), ['#', ...LATIN_LETTERS, 'Α–Ω', 'Б–Я', '漢'])
})

test('the main alphabet is the one with the most rows', () => {
  const entries = [...createEntries('ABC', 1), ...createEntries('БДЯ', 50)]
  assert.deepEqual(getSlotTexts({ entries, maxSlotCount: 4 }), ['A–C', 'Б', 'Д', 'Я'])
})

test('the letters with the fewest rows share a slot', () => {
  const entries = [...createEntries('VW', 50), ...createEntries('XYZ', 2)]
  assert.deepEqual(getSlotTexts({ entries, maxSlotCount: 3 }), ['V', 'W', 'X–Z'])
})

test('a tap lands on the letter that its slot starts with, and a drag reaches every entry', () => {
  const labels = fc.subarray([...'#', ...LATIN_LETTERS, ...'ΑΜΩАБСЯ가あ漢?'], { minLength: 1 })
  fc.assert(fc.property(labels, fc.nat(45), fc.nat(), (sortedLabels, maxSlotCount, rowSeed) => {
    const entries = sortedLabels.map((label, index) => ({ label, rowCount: 1 + rowSeed * (index + 1) % 97 }))
    const slots = createIndexSlots({ entries, maxSlotCount })
    const getLabelAt = position => entries[findEntryIndex({ slots, position })].label
    assert.ok(slots.length <= Math.max(1, maxSlotCount))
    assert.deepEqual(slots.map((slot, index) => getLabelAt(index)), slots.map(slot => slot.text[0]))
    const dragPositions = Array.from({ length: (slots.length + 2) * 50 }, (_, index) => index / 50 - 1)
    assert.deepEqual([...new Set(dragPositions.map(getLabelAt))], sortedLabels)
  }), { seed: 1 })
})

test('abbreviateLabels keeps the characters that differ', () => {
  for (const [labels, expectedTexts] of [
    [['1970s', '2019', 'Jazz', 'DJ Bag', '?'], ['70s', '19', 'Jaz', 'DJB', '?']],
    [['Folder 1', 'Folder 2', 'Folder 12', 'Funk'], ['F1', 'F2', 'F12', 'Fun']],
    [['Folder 1', 'Folder 2', 'Folder 12', 'Folk'], ['F1', 'F2', 'F12', 'Fol']],
    [['Jazz', 'Jazz CDs', 'Jazz LPs'], ['Jaz', 'JCD', 'JLP']],
    [['Shelf 530', 'Shelf 531', 'Shelf 541'], ['S30', 'S31', 'S41']],
    [['Rock', 'Rockabilly'], ['Roc', 'Rab']],
    [['1920s', '1970s', '2020s'], ['20s', '70s', '20s']]
  ]) {
    assert.deepEqual(abbreviateLabels(labels), expectedTexts)
  }
})

test('abbreviateLabels gives any folder names distinct texts of one to three characters', () => {
  const name = fc.string({ unit: fc.constantFrom(...'Fol 12-', '💿'), minLength: 1, maxLength: 8 })
  const isFolderName = text => text.trim() !== '' && !/^\d{4}$/.test(text)
  fc.assert(fc.property(fc.array(name.filter(isFolderName), { maxLength: 40, size: 'max' }), labels => {
    const texts = abbreviateLabels(labels)
    assert.equal(new Set(texts).size, labels.length)
    for (const text of texts) assert.match(text, /^.{1,3}$/u)
  }), { seed: 1 })
})
