// Asks before a sign-in as another user replaces the data on this phone.

import { useDispatch, useSelector } from 'react-redux'

import { selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectIsSavingBackup } from '#core/backup/selectors.js'
import { selectProfile } from '#core/entities/selectors.js'
import { Button } from '#views/components/button.jsx'
import { LocalDataWarning } from '#views/components/local-data-warning.jsx'
import { FieldRow, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'

export function AccountSwitchPage () {
  const dispatch = useDispatch()
  const storedUsername = useSelector(state => selectProfile(state)?.username)
  const { username } = useSelector(selectSignIn)
  const isSavingBackup = useSelector(selectIsSavingBackup)
  const confirmSwitch = () => dispatch(accountActions.confirmAccountSwitch())
  const declineSwitch = () => dispatch(accountActions.declineAccountSwitch())
  useHardwareBack(declineSwitch)

  return (
    <Screen>
      <ScreenHeader title='Switch user?' leadingButton={{ icon: 'close', label: 'Cancel', onPress: declineSwitch }} />
      <ScrollContent>
        <Section title='Discogs user'>
          <FieldRow label='On this phone' value={storedUsername} />
          <FieldRow label='Signing in as' value={username} />
        </Section>
        <Text variant='secondary' color='textSecondary'>
          Switching removes the records that are on this phone. Nothing changes on Discogs.
        </Text>
        <LocalDataWarning />
        <Button variant='destructive' label='Remove and switch' isDisabled={isSavingBackup} onPress={confirmSwitch} />
      </ScrollContent>
      <BottomBar>
        <Button variant='primary' label='Keep these records' onPress={declineSwitch} />
      </BottomBar>
    </Screen>
  )
}
