// The inputs for a copy: folder, grades, rating and every other collection field of the account.

import { useSelector } from 'react-redux'

import { applyCopyChanges } from '#core/entities/copy-values.js'
import { getFieldValue, partitionFields } from '#core/entities/fields.js'
import { selectFields } from '#core/entities/list-selectors.js'
import { SHARED_RATING_NOTE } from '#views/text/forms.js'

import { CollectionField } from './collection-field.jsx'
import { GradeFields } from './grade-fields.jsx'
import { RatingField } from './rating-field.jsx'
import { FolderField } from './select-field.jsx'

/** `values` are CopyValues. The parent sets the gap between the inputs, as ScrollContent and Sheet do. */
export function CopyForm ({ values, onChange }) {
  const { otherFields } = partitionFields(useSelector(selectFields))
  const applyChanges = changes => onChange(applyCopyChanges({ values, changes }))
  return (
    <>
      <FolderField value={values.folderId} onChange={folderId => applyChanges({ folderId })} />
      <GradeFields fieldValues={values.fieldValues} onChange={fieldValues => onChange({ ...values, fieldValues })} />
      <RatingField value={values.rating} note={SHARED_RATING_NOTE} onChange={rating => applyChanges({ rating })} />
      {otherFields.map(field => (
        <CollectionField
          key={field.id}
          field={field}
          value={getFieldValue(values, field)}
          onChange={value => applyChanges({ fieldValues: [{ fieldId: field.id, value }] })}
        />
      ))}
    </>
  )
}
