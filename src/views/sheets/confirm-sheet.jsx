// Asks for confirmation before an action that is costly to undo.

import { Text } from '#views/components/text.jsx'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

export function ConfirmSheet ({
  title, message, confirmLabel, cancelLabel = 'Cancel', variant = 'destructive', isDisabled, onConfirm, children
}) {
  const { closeSheet } = useSheet()
  function handleConfirm () {
    closeSheet()
    onConfirm()
  }
  const cancelButton = { label: cancelLabel, onPress: closeSheet }
  const confirmButton = { label: confirmLabel, variant, isDisabled, onPress: handleConfirm }
  return (
    <Sheet title={title} buttons={[cancelButton, confirmButton]}>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
      {children}
    </Sheet>
  )
}
