// Deletes what the sign-in pages stored. Even when incognito, Android's web view persists its DOM storage and HTTP
// cache, and shares one cookie jar with React Native's networking. On iOS the incognito store is in memory.

import { requireNativeModule } from 'expo'
import { Networking, Platform } from 'react-native'

/**
 * Awaits neither call: while Android's system WebView is missing or being updated,
 * the first never completes and the second rejects.
 */
export async function clearAuthStorage () {
  Networking.clearCookies(() => {})
  if (Platform.OS === 'android') requireNativeModule('WebViewStorage').clearStorage().catch(() => {})
}
