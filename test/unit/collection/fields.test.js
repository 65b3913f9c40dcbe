import assert from 'node:assert/strict'
import { test } from 'node:test'

import { findCopyFields, fitsOneLine, getFieldValue } from '#core/entities/fields.js'

const GRADES = ['Mint (M)', 'Very Good Plus (VG+)']
const mediaCondition = { id: 4, name: 'Media Condition', type: 'dropdown', options: GRADES }
const SLEEVE_GRADES = ['Generic', 'No Cover', ...GRADES]
const sleeveCondition = { id: 5, name: 'Sleeve Condition', type: 'dropdown', options: SLEEVE_GRADES }
const notes = { id: 6, name: 'Notes', type: 'textarea', options: [] }
const customFields = [
  { id: 1, name: 'Price paid', type: 'textarea', options: [] },
  { id: 2, name: 'Cleaned', type: 'dropdown', options: ['Yes'] }
]

test('findCopyFields ignores custom fields at the usual ids', () => {
  const fields = [...customFields, notes, sleeveCondition, mediaCondition]
  assert.deepEqual(findCopyFields(fields), { mediaCondition, sleeveCondition, notes })
  assert.deepEqual(findCopyFields(customFields), { mediaCondition: null, sleeveCondition: null, notes: null })
})

test('findCopyFields recognizes renamed condition fields by their options', () => {
  const copyFields = findCopyFields([{ ...sleeveCondition, name: 'Hülle' }, { ...mediaCondition, name: 'Tonträger' }])
  assert.deepEqual([copyFields.mediaCondition.id, copyFields.sleeveCondition.id], [4, 5])
})

test('findCopyFields never uses the sleeve condition as the media condition', () => {
  assert.equal(findCopyFields([sleeveCondition]).mediaCondition, null)
})

test('getFieldValue returns an empty string for a missing value or field', () => {
  const item = { fieldValues: [{ fieldId: 6, value: 'Gift' }] }
  assert.deepEqual([notes, mediaCondition, null].map(field => getFieldValue(item, field)), ['Gift', '', ''])
})

test('fitsOneLine requires lineCount=1 and a value without line breaks', () => {
  assert.equal(fitsOneLine({ field: { lineCount: 1 }, value: '12.50' }), true)
  assert.equal(fitsOneLine({ field: { lineCount: 1 }, value: '12.50\nplus postage' }), false)
  assert.equal(fitsOneLine({ field: { lineCount: 3 }, value: '' }), false)
  assert.equal(fitsOneLine({ field: notes, value: '' }), false)
})
