// Android's web view shares one persistent cookie jar with React Native's networking, even when incognito.
// On iOS the incognito store is in memory, and this clears only the cookies of the app's own requests.

import { Networking } from 'react-native'

export async function clearAuthCookies () {
  // The callback is not awaited: Android never calls it while the system WebView is missing or being updated.
  Networking.clearCookies(() => {})
}
