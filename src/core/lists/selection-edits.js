// Compares the values of selected copies or wants, and measures what an edit of all of them would change.

import { countBy } from '@sleevecase/common/counts.js'
import { omitEmptyChanges } from '#core/entities/assignments.js'
import { getFieldValue, partitionFields } from '#core/entities/fields.js'
import { selectCollectionItems, selectWantItems } from '#core/entities/list-selectors.js'

/**
 * @typedef {object} Column One editable property of the selected items.
 * @property {string} key
 * @property {Field} [field] Absent for the folder, the rating and a want's notes, which share one request.
 * @property {boolean} [isGrade]
 * @property {string | number} [emptyValue] The value that clears the property. The folder has none.
 * @property {Array<string | number>} values The value of each item.
 * @property {Map<string | number, number>} countsByValue
 *
 * @typedef {{ column: Column, value: string | number }} Edit
 */

/** Skips the ids of items that have left the list. */
export function selectItemsByIds (state, { listType, itemIds }) {
  const itemsById = listType === 'wantlist' ? selectWantItems(state) : selectCollectionItems(state)
  return itemIds.map(itemId => itemsById.get(itemId)).filter(Boolean)
}

function createColumn ({ items, getValue, ...properties }) {
  const values = items.map(getValue)
  return { ...properties, values, countsByValue: countBy(values) }
}

/** @returns {Column[]} */
export function createColumns ({ listType, items, fields }) {
  const ratingColumn = createColumn({ items, key: 'rating', emptyValue: 0, getValue: item => item.rating ?? 0 })
  if (listType === 'wantlist') {
    return [ratingColumn, createColumn({ items, key: 'notes', emptyValue: '', getValue: item => item.notes ?? '' })]
  }
  const folderColumn = createColumn({ items, key: 'folderId', getValue: item => item.folderId })
  const { gradeFields, otherFields } = partitionFields(fields)
  function createFieldColumn (field) {
    const getValue = item => getFieldValue(item, field)
    const isGrade = gradeFields.includes(field)
    return createColumn({ items, key: `field ${field.id}`, field, isGrade, emptyValue: '', getValue })
  }
  return [folderColumn, ...gradeFields.map(createFieldColumn), ratingColumn, ...otherFields.map(createFieldColumn)]
}

export const isMixed = column => column.countsByValue.size > 1

/**
 * Returns the input to store when a control reports `value`, or undefined to leave the items unchanged. Deleting a
 * typed text or deselecting a grade must not clear differing values, which the control has never shown.
 */
export function resolveInput ({ column, value }) {
  const hasEmptyOption = column.field?.type === 'dropdown' && !column.isGrade
  const isBlank = typeof value === 'string' && value.trim() === ''
  return isBlank && isMixed(column) && !hasEmptyOption ? undefined : value
}

/** Returns at most `limit` entries `{ value, count }`, the most frequent first. */
export function listFrequentValues ({ column, limit }) {
  const entries = Array.from(column.countsByValue, ([value, count]) => ({ value, count }))
  return entries.sort((first, second) => second.count - first.count).slice(0, limit)
}

const countItemsWithValue = (column, value) => column.countsByValue.get(value) ?? 0

/** `replacedCount` counts the changed items that lose another value. */
export function measureEdit ({ column, value }) {
  const changedCount = column.values.length - countItemsWithValue(column, value)
  const filledCount = value === column.emptyValue ? 0 : countItemsWithValue(column, column.emptyValue)
  return { changedCount, replacedCount: changedCount - filledCount }
}

/** `inputsByKey` has what the user has entered, by column key. Returns the Edits that change at least one item. */
export function listEdits ({ columns, inputsByKey }) {
  return columns.flatMap(column => {
    const input = inputsByKey[column.key]
    const edit = { column, value: typeof input === 'string' ? input.trim() : input }
    return input !== undefined && measureEdit(edit).changedCount > 0 ? edit : []
  })
}

/** Returns the number of items that `edits` change, and the catalogue requests that this costs. */
export function measureEdits (edits) {
  const itemCount = edits[0]?.column.values.length ?? 0
  const changedFlags = new Uint8Array(itemCount)
  const sharedRequestFlags = new Uint8Array(itemCount)
  let changedCount = 0
  let requestCount = 0
  for (const { column: { field, values }, value } of edits) {
    for (let index = 0; index < itemCount; index++) {
      if (values[index] === value) continue
      if (!changedFlags[index]) changedCount++
      if (field || !sharedRequestFlags[index]) requestCount++
      changedFlags[index] = 1
      if (!field) sharedRequestFlags[index] = 1
    }
  }
  return { changedCount, requestCount }
}

/** Returns the `changes` of a bulk edit. */
export function createChanges (edits) {
  const propertyEntries = edits.filter(({ column }) => !column.field).map(({ column, value }) => [column.key, value])
  const fieldEdits = edits.filter(({ column }) => column.field)
  const fieldValues = fieldEdits.map(({ column, value }) => ({ fieldId: column.field.id, value }))
  return { ...Object.fromEntries(propertyEntries), ...omitEmptyChanges({ fieldValues }) }
}
