// Removes one copy from the collection. With several copies, none is preselected.

import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { writeActions } from '#core/writes/actions.js'
import { OptionList } from '#views/components/option-list.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { quoteText } from '#views/text/labels.js'
import { createCopyOption } from '#views/text/pressings.js'

import { ConfirmWriteSheet } from './confirm-sheet.jsx'

export function RemoveCopySheet ({ release, copies }) {
  const dispatch = useDispatch()
  const hasOneCopy = copies.length === 1
  const [instanceId, setInstanceId] = useState(hasOneCopy ? copies[0].instanceId : null)
  const options = useCopyDetails(copies).map(createCopyOption)
  return (
    <ConfirmWriteSheet
      title={hasOneCopy ? 'Remove this copy?' : 'Remove which copy?'}
      message={`The copy of ${quoteText(release.title)} is removed on Discogs too, with its condition and notes.`}
      confirmLabel='Remove'
      isDisabled={instanceId === null}
      onConfirm={() => dispatch(writeActions.removeCopy({ instanceId }))}
    >
      <OptionList label='Copy' options={options} value={instanceId} onChange={setInstanceId} />
    </ConfirmWriteSheet>
  )
}
