// Asks for confirmation before an action that is costly to undo.

import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { Text } from '#views/components/text.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

export function ConfirmSheet ({
  message, confirmLabel, cancelLabel = 'Cancel', variant = 'destructive', isDisabled, onConfirm, children, ...sheetProps
}) {
  const { closeSheet } = useSheet()
  function handleConfirm () {
    closeSheet()
    onConfirm()
  }
  const cancelButton = { label: cancelLabel, onPress: closeSheet }
  const confirmButton = { label: confirmLabel, variant, isDisabled, onPress: handleConfirm }
  return (
    <Sheet buttons={[cancelButton, confirmButton]} {...sheetProps}>
      {Boolean(message) && <Text variant='secondary' color='textSecondary'>{message}</Text>}
      {children}
    </Sheet>
  )
}

/** Confirms a write to the catalogue, which is disabled if the connection ends while the sheet is open. */
export function ConfirmWriteSheet ({ isDisabled, ...sheetProps }) {
  const canWrite = useSelector(selectCanWrite)
  const footer = !canWrite && <ConnectivityNotice effect='nothing can be changed now' />
  return <ConfirmSheet isDisabled={isDisabled || !canWrite} footer={footer} {...sheetProps} />
}
