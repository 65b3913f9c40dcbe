// Chooses the media and sleeve grades of several drafts.

import { useState } from 'react'

import { GradeFields } from '#views/components/grade-fields.jsx'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'

export function GradesSheet ({ message, initialFieldValues = [], onConfirm }) {
  const [fieldValues, setFieldValues] = useState(initialFieldValues)
  return (
    <ConfirmSheet
      title='Grades'
      message={message}
      confirmLabel='Set grades'
      variant='primary'
      onConfirm={() => onConfirm(fieldValues)}
    >
      <GradeFields fieldValues={fieldValues} onChange={setFieldValues} />
    </ConfirmSheet>
  )
}
