// Confirms a sign-out, after saying what it would lose.

import { useDispatch, useSelector } from 'react-redux'

import { accountActions } from '#core/account/slice.js'
import { selectIsSavingBackup } from '#core/backup/selectors.js'
import { LocalDataWarning } from '#views/components/local-data-warning.jsx'

import { ConfirmSheet } from './confirm-sheet.jsx'

const MESSAGE = 'This removes your sign-in, records and covers from this phone. Nothing changes on Discogs.'

export function SignOutSheet () {
  const dispatch = useDispatch()
  const isSavingBackup = useSelector(selectIsSavingBackup)
  const signOut = () => dispatch(accountActions.signOut())
  return (
    <ConfirmSheet
      title='Sign out?'
      message={MESSAGE}
      confirmLabel='Sign out'
      isDisabled={isSavingBackup}
      onConfirm={signOut}
    >
      <LocalDataWarning backupButtonVariant='primary' />
    </ConfirmSheet>
  )
}
