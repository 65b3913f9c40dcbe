import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MAX_NOTES_LENGTH } from '@sleevecase/common/limits.js'

import { applyCopyChanges, findCopyChanges, hasFieldErrors } from '#core/entities/copy-values.js'

const fields = [{ id: 1 }, { id: 3 }]
const item = { instanceId: 70, folderId: 10, rating: 4, fieldValues: [{ fieldId: 3, value: 'Gift\r\nSigned' }] }

function findChanges ({ changes, baselines = [item] }) {
  return findCopyChanges({ fields, values: applyCopyChanges({ values: item, changes }), baselines })
}

test('findCopyChanges returns only the changed values, and an empty string for a cleared field', () => {
  const changes = { rating: 0, fieldValues: [{ fieldId: 1, value: 'Mint (M)' }, { fieldId: 3, value: '' }] }
  assert.deepEqual(findChanges({ changes: { ...changes, folderId: 10 } }), changes)
})

test('findCopyChanges trims a text, and ignores outer spaces and the kind of line break', () => {
  const findTextChange = value => findChanges({ changes: { fieldValues: [{ fieldId: 3, value }] } })
  assert.deepEqual(findTextChange('Gift\nSigned '), {})
  assert.deepEqual(findTextChange(' 12.50 '), { fieldValues: [{ fieldId: 3, value: '12.50' }] })
  assert.deepEqual(findTextChange('  '), { fieldValues: [{ fieldId: 3, value: '' }] })
})

test('findCopyChanges sends a value that differs from only one baseline', () => {
  assert.deepEqual(findChanges({ changes: {}, baselines: [item, { ...item, rating: 2 }] }), { rating: 4 })
})

test('findCopyChanges omits a field that has been deleted', () => {
  assert.deepEqual(findChanges({ changes: { fieldValues: [{ fieldId: 9, value: 'A2' }] } }), {})
})

test('hasFieldErrors accepts MAX_NOTES_LENGTH characters and no more', () => {
  const createValues = length => ({ fieldValues: [{ fieldId: 3, value: 'x'.repeat(length) }] })
  assert.equal(hasFieldErrors(createValues(MAX_NOTES_LENGTH)), false)
  assert.equal(hasFieldErrors(createValues(MAX_NOTES_LENGTH + 1)), true)
})
