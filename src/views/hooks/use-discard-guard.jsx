// Asks before a form closes with unsaved changes, also on Android's Back.

import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { ConfirmSheet } from '#views/sheets/confirm-sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'

import { useHardwareBack } from './use-hardware-back.js'

/** Returns `requestClose`. `onClose` defaults to leaving the screen; a form in a sheet must pass it. */
export function useDiscardGuard ({ hasChanges, onClose }) {
  const navigation = useAppNavigation()
  const { pushSheet } = useSheet()
  const isFocused = useIsScreenFocused()
  const closeForm = onClose ?? navigation.goBack

  function requestClose () {
    if (!hasChanges) return closeForm()
    pushSheet(
      <ConfirmSheet
        title='Discard your changes?'
        message='They haven’t been saved.'
        cancelLabel='Keep editing'
        confirmLabel='Discard'
        onConfirm={closeForm}
      />
    )
  }
  useHardwareBack(() => isFocused && requestClose())
  return requestClose
}
