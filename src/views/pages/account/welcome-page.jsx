// Welcome and sign-in. After an expired sign-in it also leads to the saved records.

import { useDispatch, useSelector } from 'react-redux'

import { selectSignIn } from '#core/account/selectors.js'
import { SIGN_IN_ERROR_CODES, accountActions } from '#core/account/slice.js'
import { Button } from '#views/components/button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { PrivacyLink } from '#views/components/privacy-link.jsx'
import { Note } from '#views/components/section.jsx'
import { DISCLAIMER } from '#views/text/labels.js'
import { getSignInFailureMessage } from '#views/text/sign-in-messages.js'

import { IntroLayout } from './intro-layout.jsx'

const WEB_VIEW_ERROR_CODES = [SIGN_IN_ERROR_CODES.pageFailed, SIGN_IN_ERROR_CODES.pageRefused]

export function WelcomePage ({ isExpired = false, onBrowse }) {
  const dispatch = useDispatch()
  const { status, errorCode } = useSelector(selectSignIn)
  const hasFailed = status === 'failed'
  const expiryMessage = onBrowse
    ? 'Connect again to sync. Your records are still on this phone.'
    : 'Connect again to finish copying your records to this phone.'
  const signInButtons = [
    { label: hasFailed ? 'Try again' : 'Connect account', onPress: () => dispatch(accountActions.startSignIn()) },
    { label: 'Sign in with your browser', onPress: () => dispatch(accountActions.startBrowserSignIn()) }
  ]
  if (WEB_VIEW_ERROR_CODES.includes(errorCode)) signInButtons.reverse()

  return (
    <IntroLayout
      title='Sleevecase'
      message='Your Discogs collection, in your pocket. See what you own and what it is worth, even with no signal.'
    >
      {hasFailed && <Notice title='Sign-in not completed' message={getSignInFailureMessage(errorCode)} />}
      {isExpired && !hasFailed && <Notice color='warning' title='Your sign-in has expired' message={expiryMessage} />}
      <Button variant='primary' {...signInButtons[0]} />
      <Button {...signInButtons[1]} />
      {onBrowse && <Button label='Browse saved records' onPress={onBrowse} />}
      {!isExpired && <Note>Needs a free Discogs account.</Note>}
      <Note>{DISCLAIMER}</Note>
      <PrivacyLink />
    </IntroLayout>
  )
}
