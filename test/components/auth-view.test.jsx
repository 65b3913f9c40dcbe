import { render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { AuthView } from '#platform/auth-view.jsx'
import { turboModules } from './native-modules/turbo-modules.js'
import { emitWebViewEvent, getWebViewProps, requestNavigation } from './support/web-view.js'

const START_URL = 'https://backend.example/auth/start?state=abc'
const CALLBACK_URL = 'https://backend.example/auth/callback'
const APPROVAL_URL = `${CALLBACK_URL}?oauth_token=T&oauth_verifier=V`
const onCallback = jest.fn()
const onError = jest.fn()

beforeEach(() => {
  render(<AuthView startUrl={START_URL} callbackUrl={CALLBACK_URL} onCallback={onCallback} onError={onError} />)
})

test('AuthView reports the callback once and does not load it', async () => {
  expect(await requestNavigation(APPROVAL_URL)).toBe(false)
  await emitWebViewEvent('onLoadingFinish', { url: APPROVAL_URL })
  await emitWebViewEvent('onLoadingError', { url: APPROVAL_URL, code: -1 })
  expect(onCallback.mock.calls).toEqual([[APPROVAL_URL]])
  expect(onError).not.toHaveBeenCalled()
})

test('AuthView reports a callback that loads without a navigation request', async () => {
  await emitWebViewEvent('onLoadingStart', { url: `${CALLBACK_URL}?denied=T` })
  expect(onCallback.mock.calls).toEqual([[`${CALLBACK_URL}?denied=T`]])
})

test.each([
  'https://backend.example.other.example/auth/callback?oauth_verifier=V',
  'https://backend.example@other.example/auth/callback?oauth_verifier=V',
  'https://backend.example:8443/auth/callback?oauth_verifier=V',
  'http://backend.example/auth/callback?oauth_verifier=V',
  `${CALLBACK_URL}-other?oauth_verifier=V`,
  `https://www.discogs.com/login?return_to=${APPROVAL_URL}`
])('AuthView does not take %s for the callback', async url => {
  await requestNavigation(url)
  await emitWebViewEvent('onLoadingStart', { url })
  expect(onCallback).not.toHaveBeenCalled()
})

test('AuthView ignores the callback URL in a subframe', async () => {
  expect(await requestNavigation(APPROVAL_URL, { isTopFrame: false })).toBe(false)
  expect(onCallback).not.toHaveBeenCalled()
})

test('AuthView lets a Cloudflare challenge load', async () => {
  const pageUrl = 'https://www.discogs.com/oauth/authorize?oauth_token=T'
  const frameUrls = [
    'https://challenges.cloudflare.com/turnstile',
    'about:srcdoc',
    'about:blank',
    'blob:https://www.discogs.com/1'
  ]
  for (const statusCode of [403, 503]) await emitWebViewEvent('onHttpError', { url: pageUrl, statusCode })
  for (const url of frameUrls) {
    expect(await requestNavigation(url, { isTopFrame: false })).toBe(true)
  }
  expect(onError).not.toHaveBeenCalled()
})

test('AuthView blocks cleartext, local files and links into other apps', async () => {
  const blockedUrls = [
    'http://www.discogs.com/login',
    'file:///app/Documents/SQLite/sleevecase.db',
    'intent://open#Intent;end'
  ]
  for (const url of blockedUrls) {
    expect(await requestNavigation(url)).toBe(false)
  }
  expect(Linking.canOpenURL).not.toHaveBeenCalled()
})

test.each([
  ['onHttpError', { url: START_URL, statusCode: 502 }],
  ['onHttpError', { url: 'https://www.discogs.com/oauth/authorize?oauth_token=T', statusCode: 500 }],
  ['onLoadingError', { url: START_URL, code: -2 }],
  [process.env.EXPO_OS === 'ios' ? 'onContentProcessDidTerminate' : 'onRenderProcessGone', {}]
])('AuthView reports %s as an error', async (handlerName, nativeEvent) => {
  await emitWebViewEvent(handlerName, nativeEvent)
  expect(onError).toHaveBeenCalledTimes(1)
})

test.each([
  ['onHttpError', { url: 'https://accounts.google.com/o/oauth2/auth', statusCode: 403 }],
  ['onLoadingFinish', { url: 'https://accounts.google.com/signin/oauth/error/v2?authError=ChRk' }],
  ['onLoadingStart', { url: 'https://accounts.google.com/o/oauth2/auth?error=disallowed_useragent' }]
])('AuthView reports Google’s refusal at %s, and not its other pages', async (handlerName, nativeEvent) => {
  await emitWebViewEvent('onLoadingFinish', { url: 'https://accounts.google.com/v3/signin/identifier' })
  expect(onError).not.toHaveBeenCalled()
  await emitWebViewEvent(handlerName, nativeEvent)
  expect(onError.mock.calls).toEqual([[{ isRefused: true }]])
})

test('AuthView is incognito and, when it unmounts, clears cookies and on Android the web view storage', () => {
  expect(getWebViewProps().incognito).toBe(true)
  expect(turboModules.Networking.clearCookies).not.toHaveBeenCalled()
  screen.unmount()
  expect(turboModules.Networking.clearCookies).toHaveBeenCalledTimes(1)
  const expectedClearCount = process.env.EXPO_OS === 'android' ? 1 : 0
  expect(globalThis.expo.modules.WebViewStorage.clearStorage).toHaveBeenCalledTimes(expectedClearCount)
})
