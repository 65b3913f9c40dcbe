// The frame of a form that edits copies or wants. Leaving with unsaved changes asks first.

import { useSelector } from 'react-redux'

import { selectCanWrite } from '#core/account/selectors.js'
import { Button } from '#views/components/button.jsx'
import { FormHeading } from '#views/components/form-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { Text } from '#views/components/text.jsx'
import { useDiscardGuard } from '#views/hooks/use-discard-guard.jsx'
import { useFailureToastDismissal } from '#views/hooks/use-failure-toast-dismissal.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

import { ConnectivityNotice } from './connectivity-notice.jsx'
import { ScreenHeader } from './screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from './screen.jsx'

const DEFAULT_OFFLINE_EFFECT = 'changes can’t be saved now'
const RESTORED_MESSAGE = 'Discogs hasn’t confirmed it, so it is filled in again here.'

/** `isRestored` is true when the form opened with the values of a failed edit. */
export function EditScreen ({
  title, release, offlineEffect, isEdited, isRestored, saveLabel = 'Save', saveWarning, canSave, onSave, children
}) {
  const { goBack } = useAppNavigation()
  const canWrite = useSelector(selectCanWrite)
  const requestClose = useDiscardGuard({ hasChanges: isEdited })
  useFailureToastDismissal()

  function saveAndClose () {
    onSave()
    goBack()
  }
  return (
    <Screen avoidsKeyboard>
      <ConnectivityNotice effect={canWrite ? undefined : offlineEffect ?? DEFAULT_OFFLINE_EFFECT} />
      <ScreenHeader title={title} leadingButton={{ icon: 'close', label: 'Cancel editing', onPress: requestClose }} />
      <ScrollContent>
        {release && <FormHeading release={release} />}
        {isRestored && <Notice color='warning' title='Your last edit' message={RESTORED_MESSAGE} />}
        {children}
      </ScrollContent>
      <BottomBar>
        {Boolean(saveWarning) && <Text role='status' variant='caption' color='warning'>{saveWarning}</Text>}
        <Button variant='primary' label={saveLabel} isDisabled={!canSave} onPress={saveAndClose} />
      </BottomBar>
    </Screen>
  )
}
