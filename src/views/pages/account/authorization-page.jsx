// Frames the catalogue's authorization page, and waits for the token exchange that follows it.

import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectSignIn } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Divider } from '#views/components/section.jsx'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { useServices } from '#views/hooks/use-services.js'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen } from '#views/layouts/screen.jsx'

const WAITING_TEXTS = {
  exchanging: { title: 'Signing in', message: 'Confirming your approval with Discogs.' },
  diagnosing: { title: 'The page didn’t load', message: 'Checking the connection.' }
}

export function AuthorizationPage () {
  const dispatch = useDispatch()
  const { AuthView } = useServices()
  const { status, startUrl, callbackUrl } = useSelector(selectSignIn)
  const paddingBottom = useSafeAreaInsets().bottom
  const completeSignIn = url => dispatch(accountActions.completeSignIn({ url }))
  const cancelSignIn = () => dispatch(accountActions.cancelSignIn())
  const reportPageFailure = () => dispatch(accountActions.reportPageFailure())
  useHardwareBack(cancelSignIn)

  return (
    <Screen avoidsKeyboard>
      <ScreenHeader title='Connect' leadingButton={{ icon: 'close', label: 'Cancel sign-in', onPress: cancelSignIn }} />
      <Divider />
      <View style={[styles.content, { paddingBottom }]}>
        {status === 'authorizing'
          ? (
            <AuthView
              startUrl={startUrl}
              callbackUrl={callbackUrl}
              onCallback={completeSignIn}
              onError={reportPageFailure}
            />
            )
          : <EmptyState {...WAITING_TEXTS[status]} />}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
