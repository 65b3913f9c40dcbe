// The main screens, with the behavior of a phone that a browser does not show.

import { fireEventAsync, screen } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler, Linking, NativeModules, Platform, Vibration } from 'react-native'
import { device } from '../native-modules/device.js'
import { expoModules } from '../native-modules/expo-modules.js'
import { changeAppState, launchApp, pressControl, pressHardwareBack, runUntilIdle, signIn } from '../support/app.jsx'
import { SESSION_TOKEN } from '../support/backend.js'

const OWNED_BARCODE = Platform.select({ ios: '0012345678905', android: '012345678905' })

const getHeading = name => screen.getByRole('heading', { name })
const getStatusBarStyle = () => NativeModules.StatusBarManager.setStyle.mock.lastCall[0]
const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message)

function scanBarcode (barcode) {
  return runUntilIdle(() => [barcode, barcode, barcode].forEach(text => device.camera.reportCodes([text])))
}

async function openScanner (permissionStatus = 'authorized') {
  device.camera.permissionStatus = permissionStatus
  await pressControl('Scan a barcode')
}

beforeEach(launchApp)

test('a new user goes from Welcome through sign-in to Collection, Release Detail and Scanner', async () => {
  expect(getHeading('Sleevecase')).toBeOnTheScreen()
  expect(expoModules.ExpoSplashScreen.hide).toHaveBeenCalled()

  await signIn()
  expect(getHeading('Collection')).toBeOnTheScreen()
  expect([...device.keychain.values()]).toMatchObject([{ password: SESSION_TOKEN }])

  await pressControl(/Blue Meridian/)
  expect(screen.getByText('Harbour Walk')).toBeOnTheScreen()
  expect(screen.getByText('Lowest listed')).toBeOnTheScreen()

  await pressControl('Back')
  await openScanner('not-determined')
  expect(device.camera.promptCount).toBe(1)
  await scanBarcode(OWNED_BARCODE)
  expect(screen.getByText('In collection')).toBeOnTheScreen()
})

describe('when signed in', () => {
  beforeEach(signIn)

  test('an offline restart shows the stored collection and its details', async () => {
    await pressControl(/Blue Meridian/)
    await screen.unmountAsync()
    device.networkState = { type: 'none', isConnected: false, details: null }
    await launchApp()
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
    await pressControl(/Blue Meridian/)
    expect(screen.getByText('Harbour Walk')).toBeOnTheScreen()
  })

  test('sign-out leaves no keychain entry, preference or file', async () => {
    await pressControl('Settings')
    await pressControl('Export and share')
    await pressControl('Export collection as CSV')
    const expectedPaths = [/\.db$/, /\.csv$/, /\/images\//].map(expect.stringMatching)
    expect([...device.files.keys()]).toEqual(expect.arrayContaining(expectedPaths))
    await pressControl('Sign out')
    await pressControl('Sign out')
    expect(getHeading('Sleevecase')).toBeOnTheScreen()
    expect([...device.keychain.keys(), ...device.preferences.keys(), ...device.files.keys()]).toEqual([])
  })

  test('Search and Insights render with native components', async () => {
    await pressControl('Search')
    await fireEventAsync.changeText(screen.getByLabelText('Search my collection'), 'okonkwo')
    await runUntilIdle()
    expect(getHeading('In your collection')).toBeOnTheScreen()
    await pressControl('Insights')
    expect(screen.getByRole('button', { name: 'Jazz: 1 record' })).toBeOnTheScreen()
  })

  test('a toast is announced', async () => {
    await pressControl('Wantlist')
    await pressControl(/Blue Meridian/)
    await pressControl('More')
    await pressControl('Remove from wantlist')
    expect(getAnnouncements().at(-1)).toMatch(/^Removed from .*wantlist/)
  })

  test('a stacked screen and a sheet move the screen reader to their heading', async () => {
    const getFocusedText = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props.children
    await pressControl(/Blue Meridian/)
    expect(getFocusedText()).toBe('Blue Meridian')
    await pressControl('Remove from collection')
    expect(getFocusedText()).toBe('Remove this copy?')
  })

  test('only the scroll view in front accepts a tap on the status bar', async () => {
    await pressControl('Insights')
    await pressControl('Wantlist')
    await pressControl(/Blue Meridian/)
    const acceptsStatusBarTap = ({ type, props }) => type === 'RCTScrollView' && props.scrollsToTop !== false
    const scrollViews = screen.root.findAll(acceptsStatusBarTap)
    expect(scrollViews.map(scrollView => scrollView.props.testID)).toEqual(['release-scroll'])
  })

  test('Insights shows a removal that happened while another tab was in front', async () => {
    await pressControl('Insights')
    await pressControl('Collection')
    await pressControl(/Blue Meridian/)
    await pressControl('Remove from collection')
    await pressControl(/^Remove( copy)?$/)
    await pressControl('Back')
    await pressControl('Insights')
    expect(screen.getByText('Sync a collection to see insights')).toBeOnTheScreen()
  })

  test('the status bar is light over a dark cover and over the scanner', async () => {
    await pressControl(/Blue Meridian/)
    expect(getStatusBarStyle()).toBe('light-content')
    await pressControl('Back')
    expect(getStatusBarStyle()).toBe('dark-content')
    await openScanner()
    expect(getStatusBarStyle()).toBe('light-content')
  })

  test('a code that stays in view causes one vibration, one lookup and one announcement', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate')
    await openScanner()
    await scanBarcode('0012345678904')
    expect(vibrate).not.toHaveBeenCalled()
    await scanBarcode(OWNED_BARCODE)
    expect(vibrate).toHaveBeenCalledTimes(1)
    expect(device.requestedRoutes.filter(route => route.includes('/barcode/'))).toHaveLength(1)
    expect(getAnnouncements().filter(message => message.startsWith('You own this'))).toHaveLength(1)
  })

  test('the camera runs only while the scanner is in front and the app is in the foreground', async () => {
    await openScanner()
    expect(device.camera.isRunning).toBe(true)
    await changeAppState('background')
    expect(device.camera.isRunning).toBe(false)
    await changeAppState('active')
    expect(device.camera.isRunning).toBe(true)

    await scanBarcode(OWNED_BARCODE)
    await pressControl(/Blue Meridian/)
    expect(device.camera.isRunning).toBe(false)
    await pressControl('Back')
    await pressControl('Scan next')
    expect(device.camera.isRunning).toBe(true)
    await pressControl('Close scanner')
    expect(device.camera.isRunning).toBe(false)
  })

  test('a denied camera permission is read again on return from Settings', async () => {
    await openScanner('denied')
    await pressControl('Open Settings')
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
    await changeAppState('background')
    device.camera.permissionStatus = 'authorized'
    await changeAppState('active')
    expect(device.camera).toMatchObject({ isRunning: true, promptCount: 0 })
  })

  if (Platform.OS === 'android') {
    test('Back closes a sheet, then a screen, then returns to Collection, then leaves the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {})
      await pressControl('Wantlist')
      await pressControl(/Blue Meridian/)
      await pressControl('Remove from collection')
      expect(getHeading('Remove this copy?')).toBeOnTheScreen()
      for (const expectedHeading of ['Blue Meridian', 'Wantlist', 'Collection']) {
        await pressHardwareBack()
        expect(getHeading(expectedHeading)).toBeOnTheScreen()
      }
      expect(exitApp).not.toHaveBeenCalled()
      await pressHardwareBack()
      expect(exitApp).toHaveBeenCalledTimes(1)
    })

    test('Back asks before it discards typed notes', async () => {
      await pressControl(/Blue Meridian/)
      await pressControl('Edit copy')
      await fireEventAsync.changeText(screen.getByLabelText('Notes'), 'Signed')
      await pressHardwareBack()
      expect(getHeading('Discard your changes?')).toBeOnTheScreen()
      await pressHardwareBack()
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Signed')
    })
  }
})
