// The input for one of the account's collection fields, or for a want's notes.

import { useState } from 'react'

import { MAX_NOTES_LENGTH } from '@sleevecase/common/limits.js'

import { isTextTooLong } from '#core/entities/copy-values.js'
import { fitsOneLine } from '#core/entities/fields.js'
import { describeExcessLength, EMPTY_VALUE_LABEL } from '#views/text/forms.js'

import { SelectField } from './select-field.jsx'
import { TextField } from './text-field.jsx'

/** A text of several lines, with an error when it exceeds the limit. */
export function NotesField ({ value, onChange, ...fieldProps }) {
  const lengths = { length: value.length, maxLength: MAX_NOTES_LENGTH }
  const errorMessage = isTextTooLong(value) ? describeExcessLength(lengths) : null
  return <TextField multiline value={value} errorMessage={errorMessage} onChangeText={onChange} {...fieldProps} />
}

function TextareaField ({ field, value, ...fieldProps }) {
  // The kind of input is fixed, because iOS replaces the native view when it changes.
  const [isOneLine] = useState(() => fitsOneLine({ field, value }))
  const lineProps = isOneLine && { multiline: false, enterKeyHint: 'done' }
  return <NotesField label={field.name} value={value} {...lineProps} {...fieldProps} />
}

/** `value` is null, and `placeholder` is shown, while the field has no single value. */
export function CollectionField ({ field, value, ...fieldProps }) {
  if (field.type !== 'dropdown') return <TextareaField field={field} value={value ?? ''} {...fieldProps} />
  const options = ['', ...field.options].map(option => ({ value: option, label: option || EMPTY_VALUE_LABEL }))
  return <SelectField label={field.name} options={options} value={value} {...fieldProps} />
}
