// What the app opens in the phone's browser: the sign-in, and links.

import { APP_CALLBACK_URL } from '@sleevecase/common/sign-in.js'
import { screen, within } from '@testing-library/react-native'
import { Alert, DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform } from 'react-native'
import { device } from '../native-modules/device.js'
import { expoModules } from '../native-modules/expo-modules.js'
import { changeAppState, getControl, launchApp, pressControl, runUntilIdle, signIn } from '../support/app.jsx'
import { BACKEND_URL } from '../support/backend.js'
import { emitWebViewEvent } from '../support/web-view.js'

const APPROVAL_URL = `${APP_CALLBACK_URL}?oauth_token=T&oauth_verifier=V`

const { openAuthSessionAsync, openBrowserAsync } = expoModules.ExpoWebBrowser
const openNativeBrowser = Platform.select({ ios: openAuthSessionAsync, android: openBrowserAsync })
const sendCallback = Platform.select({
  ios: url => runUntilIdle(() => device.finishAuthSession?.({ type: 'success', url })),
  android: url => runUntilIdle(() => DeviceEventEmitter.emit('url', { url }))
})

Linking.openURL.mockResolvedValue(true)
Linking.addEventListener.mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener))

test('a page that Google refuses leads to the browser, whose callback counts after a visit to the app', async () => {
  await launchApp()
  await pressControl('Connect account')
  await emitWebViewEvent('onHttpError', { url: 'https://accounts.google.com/o/oauth2/auth', statusCode: 403 })
  expect(screen.getByText(/^Google refused/)).toBeOnTheScreen()
  await pressControl('Sign in with your browser')
  expect(openNativeBrowser.mock.lastCall[0]).toMatch(/\/auth\/start\?state=[\w-]+&via=browser$/)
  await changeAppState('background')
  await changeAppState('active')
  await sendCallback(APPROVAL_URL)
  expect(getControl('Browse collection')).toBeOnTheScreen()
})

test('the browser opens a second time, and a callback after a cancelled sign-in requests no session', async () => {
  await launchApp()
  await pressControl('Sign in with your browser')
  await pressControl('Open browser again')
  await pressControl('Cancel sign-in')
  await sendCallback(APPROVAL_URL)
  expect([device.requestedRoutes, DeviceEventEmitter.listenerCount('url')]).toEqual([[], 0])
})

test('the web view offers the browser below the keyboard, and a browser that cannot open is named', async () => {
  openNativeBrowser.mockRejectedValueOnce(new Error('No matching activity'))
  await launchApp()
  await pressControl('Connect account')
  expect(within(screen.UNSAFE_getByType(KeyboardAvoidingView)).queryByRole('button')).toBeNull()
  await pressControl('Sign in with your browser')
  expect(screen.getByText('Your browser couldn’t be opened.')).toBeOnTheScreen()
})

test('a callback that launches the app explains why it must be repeated, and requests no session', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(APPROVAL_URL)
  await launchApp()
  expect(screen.getByText(/^Sleevecase was closed/)).toBeOnTheScreen()
  expect(device.requestedRoutes).toEqual([])
})

test('the privacy policy and the marketplace open outside the app', async () => {
  await launchApp()
  await pressControl('Privacy policy')
  await signIn()
  await pressControl(/Blue Meridian/)
  await pressControl(/^Sales history/)
  const expectedUrls = [`${BACKEND_URL}/privacy`, 'https://www.discogs.com/sell/history/7']
  expect(Linking.openURL.mock.calls.flat()).toEqual(expectedUrls)
})

test('a link that the phone cannot open shows an alert with its address', async () => {
  const showAlert = jest.spyOn(Alert, 'alert')
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'))
  await launchApp()
  await pressControl('Privacy policy')
  expect(showAlert.mock.calls).toEqual([['This link couldn’t be opened', `${BACKEND_URL}/privacy`]])
})
