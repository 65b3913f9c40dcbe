// Confirms a sign-out, after saying what it would lose.

import { useDispatch } from 'react-redux'

import { accountActions } from '#core/account/slice.js'
import { LocalDataWarning } from '#views/components/local-data-warning.jsx'

import { ConfirmSheet } from './confirm-sheet.jsx'

const MESSAGE = 'This removes your sign-in, records and covers from this phone. ' +
  'Your collection on Discogs is not changed.'

export function SignOutSheet () {
  const dispatch = useDispatch()
  const signOut = () => dispatch(accountActions.signOut())
  return (
    <ConfirmSheet title='Sign out?' message={MESSAGE} confirmLabel='Sign out' onConfirm={signOut}>
      <LocalDataWarning backupButtonVariant='primary' />
    </ConfirmSheet>
  )
}
