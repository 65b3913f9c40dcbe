// Frames the catalogue's authorization page, and waits for the browser or for the token exchange.

import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { Button } from '#views/components/button.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Divider } from '#views/components/section.jsx'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { useServices } from '#views/hooks/use-services.js'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { BottomBar, Screen, ScrollContent } from '#views/layouts/screen.jsx'

const WAITING_TEXTS = {
  authorizingInBrowser: { title: 'Finish in your browser', message: 'Approve Sleevecase on Discogs to return here.' },
  exchanging: { title: 'Signing in', message: 'Confirming your approval with Discogs.' },
  diagnosing: { title: 'The page didn’t load', message: 'Checking the connection.' }
}
const BROWSER_BUTTON_LABELS = { authorizing: 'Sign in with your browser', authorizingInBrowser: 'Open browser again' }

export function AuthorizationPage () {
  const dispatch = useDispatch()
  const { AuthView } = useServices()
  const { status, startUrl, callbackUrl } = useSelector(selectSignIn)
  const completeSignIn = url => dispatch(accountActions.completeSignIn({ url }))
  const cancelSignIn = () => dispatch(accountActions.cancelSignIn())
  const reportPageFailure = failure => dispatch(accountActions.reportPageFailure(failure))
  const openBrowser = () => dispatch(accountActions.startBrowserSignIn())
  const browserButtonLabel = BROWSER_BUTTON_LABELS[status]
  useHardwareBack(cancelSignIn)

  return (
    <Screen>
      <ScreenHeader title='Connect' leadingButton={{ icon: 'close', label: 'Cancel sign-in', onPress: cancelSignIn }} />
      <Divider />
      {/* The keyboard covers the button below, which could otherwise be mistaken for the web form's submit button. */}
      <KeyboardAvoidingView behavior='padding' style={styles.content}>
        {status === 'authorizing'
          ? (
            <AuthView
              startUrl={startUrl}
              callbackUrl={callbackUrl}
              onCallback={completeSignIn}
              onError={reportPageFailure}
            />
            )
          : <ScrollContent><EmptyState {...WAITING_TEXTS[status]} /></ScrollContent>}
      </KeyboardAvoidingView>
      {browserButtonLabel && <BottomBar><Button label={browserButtonLabel} onPress={openBrowser} /></BottomBar>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
