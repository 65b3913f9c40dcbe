// Sends native events to the mounted web view.

import { act, screen } from '@testing-library/react-native'
import { turboModules } from '../native-modules/turbo-modules.js'

export const getWebViewProps = () => screen.UNSAFE_root.findByType('RNCWebView').props

export async function emitWebViewEvent (handlerName, nativeEvent) {
  await act(async () => getWebViewProps()[handlerName]({ nativeEvent, persist () {}, isDefaultPrevented: () => false }))
}

/** Returns whether the app lets the web view load `url`. */
export async function requestNavigation (url, eventProperties) {
  await emitWebViewEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1, ...eventProperties })
  return turboModules.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall[0]
}
