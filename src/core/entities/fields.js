// Reads and writes the custom field values of a copy. Field ids differ between accounts.

import { DEFAULT_CONDITION } from '@sleevecase/common/collection.js'

const SLEEVE_ONLY_OPTION = 'No Cover'
const LINE_BREAK_PATTERN = /[\r\n]/

export function getFieldValue ({ fieldValues }, field) {
  for (let index = 0; index < fieldValues.length; index++) {
    if (fieldValues[index].fieldId === field?.id) return fieldValues[index].value
  }
  return ''
}

/** Returns `fieldValues` with `changedValues` applied. Like the catalogue, it omits empty values. */
export function mergeFieldValues ({ fieldValues, changedValues }) {
  const entriesById = new Map([...fieldValues, ...changedValues].map(entry => [entry.fieldId, entry]))
  const filledValues = [...entriesById.values()].filter(({ value }) => value !== '')
  return filledValues.sort((first, second) => first.fieldId - second.fieldId)
}

/** The condition fields are recognized by their options too, because users can rename them. */
export function findCopyFields (fields) {
  const findByName = (candidates, name) => candidates.find(field => field.name.trim().toLowerCase() === name)
  const gradeFields = fields.filter(field => field.type === 'dropdown' && field.options.includes(DEFAULT_CONDITION))
  const fieldWithSleeveOption = gradeFields.find(field => field.options.includes(SLEEVE_ONLY_OPTION))
  const sleeveCondition = findByName(gradeFields, 'sleeve condition') ?? fieldWithSleeveOption ?? null
  const otherGradeField = gradeFields.find(field => field !== sleeveCondition)
  return {
    mediaCondition: findByName(gradeFields, 'media condition') ?? otherGradeField ?? null,
    sleeveCondition,
    notes: findByName(fields.filter(field => field.type === 'textarea'), 'notes') ?? null
  }
}

/** Splits `fields` into the media and sleeve conditions, in that order, and the rest. */
export function partitionFields (fields) {
  const { mediaCondition, sleeveCondition } = findCopyFields(fields)
  const gradeFields = [mediaCondition, sleeveCondition].filter(Boolean)
  return { gradeFields, otherFields: fields.filter(field => !gradeFields.includes(field)) }
}

/** A one-line input would drop the line breaks of `value`. A field that an older version stored has no `lineCount`. */
export function fitsOneLine ({ field, value }) {
  return field.lineCount === 1 && !LINE_BREAK_PATTERN.test(value)
}
