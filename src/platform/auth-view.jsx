// The catalogue's authorization pages in an incognito web view. Reports one result: the callback URL or an error.

import { useEffect, useRef } from 'react'
import { WebView } from 'react-native-webview'
import { clearAuthStorage } from './auth-storage.js'

// The library hands a URL outside originWhitelist to another app, so every URL goes to shouldStartLoad instead.
const ALL_ORIGINS = ['*']
// Cloudflare's challenge loads about:srcdoc and blob: frames.
const ALLOWED_SCHEMES = ['https', 'about', 'blob']
// Google refuses an embedded web view with status 403, or with a redirect to its error page.
const GOOGLE_URL_PREFIX = 'https://accounts.google.com/'
const GOOGLE_ERROR_URL_PATTERN = /\/signin\/oauth\/error|disallowed_useragent/

const getScheme = url => url.split(':')[0]
const removeQuery = url => url.split(/[?#]/)[0]
// The catalogue answers 4xx or 503 with pages that the user can complete: a challenge, or a rejected password.
const canUserContinue = statusCode => statusCode < 500 || statusCode === 503

function isRefusal ({ url, statusCode }) {
  return url.startsWith(GOOGLE_URL_PREFIX) && (statusCode === 403 || GOOGLE_ERROR_URL_PATTERN.test(url))
}

export function AuthView ({ startUrl, callbackUrl, onCallback, onError }) {
  const isSettledRef = useRef(false)

  useEffect(() => () => { clearAuthStorage() }, [])

  function settleOnce (reportResult) {
    if (isSettledRef.current) return
    isSettledRef.current = true
    reportResult()
  }

  function reportError () {
    settleOnce(onError)
  }

  function reportCallback ({ url }) {
    if (removeQuery(url) === callbackUrl) settleOnce(() => onCallback(url))
  }

  function reportRefusal (page) {
    if (isRefusal(page)) settleOnce(() => onError({ isRefused: true }))
  }

  function handleNavigation (page) {
    reportCallback(page)
    reportRefusal(page)
  }

  // Only iOS sets isTopFrame.
  function shouldStartLoad ({ url, isTopFrame = true }) {
    if (isTopFrame) reportCallback({ url })
    return removeQuery(url) !== callbackUrl && [...ALLOWED_SCHEMES, getScheme(startUrl)].includes(getScheme(url))
  }

  function handleHttpError ({ nativeEvent: { url, statusCode } }) {
    reportRefusal({ url, statusCode })
    const isBackendPage = removeQuery(url) === removeQuery(startUrl)
    if (isBackendPage || !canUserContinue(statusCode)) reportError()
  }

  return (
    <WebView
      source={{ uri: startUrl }}
      incognito
      startInLoadingState
      allowsBackForwardNavigationGestures
      allowsLinkPreview={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // Android does not consult onShouldStartLoadWithRequest for a navigation that starts with a POST.
      onNavigationStateChange={handleNavigation}
      onHttpError={handleHttpError}
      onError={reportError}
      onContentProcessDidTerminate={reportError}
      onRenderProcessGone={reportError}
    />
  )
}
