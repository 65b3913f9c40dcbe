// The values that a copy's form edits, their limits, and the changes that saving them sends.

import { MAX_NOTES_LENGTH } from '@sleevecase/common/limits.js'

import { areTextsEqual, omitEmptyChanges } from './assignments.js'
import { getFieldValue, mergeFieldValues } from './fields.js'

/** @typedef {{ folderId: number, rating: number, fieldValues: FieldValue[] }} CopyValues */

export const isTextTooLong = text => text.length > MAX_NOTES_LENGTH

export const hasFieldErrors = ({ fieldValues = [] }) => fieldValues.some(({ value }) => isTextTooLong(value))

/** Returns the CopyValues of `values`, which may be a CollectionItem, with the CopyChanges `changes` applied. */
export function applyCopyChanges ({ values, changes }) {
  return {
    folderId: changes.folderId ?? values.folderId,
    rating: changes.rating ?? values.rating,
    fieldValues: mergeFieldValues({ fieldValues: values.fieldValues, changedValues: changes.fieldValues ?? [] })
  }
}

/** Returns those of `values` that differ from any of `baselines`. Each field costs one catalogue request. */
export function findCopyChanges ({ fields, values, baselines }) {
  const findChangedValue = property =>
    baselines.some(baseline => baseline[property] !== values[property]) ? values[property] : undefined
  const isFieldChanged = field =>
    baselines.some(baseline => !areTextsEqual(getFieldValue(baseline, field), getFieldValue(values, field)))
  const createFieldValue = field => ({ fieldId: field.id, value: getFieldValue(values, field).trim() })
  return omitEmptyChanges({
    folderId: findChangedValue('folderId'),
    rating: findChangedValue('rating'),
    fieldValues: fields.filter(isFieldChanged).map(createFieldValue)
  })
}
