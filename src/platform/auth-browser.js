// Runs the sign-in in the phone's browser, which returns to the app through its URL scheme.

import { dismissAuthSession, openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser'
import { Linking, Platform } from 'react-native'

async function runAuthSession ({ startUrl, callbackUrl, signal }) {
  // iOS rejects a second session while one is open.
  signal.addEventListener('abort', () => dismissAuthSession())
  const { type, url } = await openAuthSessionAsync(startUrl, callbackUrl)
  return type === 'success' ? url : null
}

// On Android, openAuthSessionAsync resolves when the app returns to the foreground, although the user can still
// finish in the browser. This waits for the callback until `signal` is aborted.
function runCustomTab ({ startUrl, callbackUrl, signal }) {
  return new Promise((resolve, reject) => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith(`${callbackUrl}?`)) resolve(url)
    })
    signal.addEventListener('abort', () => subscription.remove())
    openBrowserAsync(startUrl).catch(reject)
  })
}

export const authBrowser = {
  /** Resolves to the callback's URL, or to null when the user is known to have closed the browser. */
  requestCallback: Platform.OS === 'android' ? runCustomTab : runAuthSession,
  getLaunchUrl: () => Linking.getInitialURL()
}
