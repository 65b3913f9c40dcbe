// Opens a web page in the phone's browser.

import { Alert, Linking } from 'react-native'

/** A phone may have no browser, or a restricted one. An alert says so, because Welcome has no toasts. */
export function openUrl (url) {
  Linking.openURL(url).catch(() => Alert.alert('This link couldn’t be opened', url))
}
