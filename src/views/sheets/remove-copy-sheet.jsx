// Removes one copy from the collection. With several copies, none is preselected.

import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { writeActions } from '#core/writes/actions.js'
import { OptionList } from '#views/components/option-list.jsx'
import { useCopyDetails } from '#views/hooks/use-copy-details.js'
import { formatDate } from '#views/text/dates.js'
import { joinParts } from '#views/text/labels.js'

import { ConfirmSheet } from './confirm-sheet.jsx'

function createCopyOption ({ instanceId, folderName, dateAdded, mediaCondition, sleeveCondition, notes }) {
  const lines = [
    `Added ${formatDate(dateAdded)}`,
    mediaCondition && `Media: ${mediaCondition}`,
    sleeveCondition && `Sleeve: ${sleeveCondition}`,
    notes
  ]
  return { value: instanceId, label: folderName, description: joinParts(lines, '\n') }
}

export function RemoveCopySheet ({ release, copies }) {
  const dispatch = useDispatch()
  const hasOneCopy = copies.length === 1
  const [instanceId, setInstanceId] = useState(hasOneCopy ? copies[0].instanceId : null)
  const options = useCopyDetails(copies).map(createCopyOption)
  return (
    <ConfirmSheet
      title={hasOneCopy ? 'Remove this copy?' : 'Remove which copy?'}
      message={`The copy of “${release.title}” is removed on Discogs too, with its condition and notes.`}
      confirmLabel='Remove'
      isDisabled={instanceId === null}
      onConfirm={() => dispatch(writeActions.removeCopy({ instanceId }))}
    >
      <OptionList label='Copy' options={options} value={instanceId} onChange={setInstanceId} />
    </ConfirmSheet>
  )
}
