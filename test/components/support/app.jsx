// Mounts the component that the real index.js registers, and sends it the events of the operating system.

import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native'
import { AppRegistry, AppState, DeviceEventEmitter } from 'react-native'
import { device } from '../native-modules/device.js'
import { BACKEND_URL } from './backend.js'
import { requestNavigation } from './web-view.js'

const IDLE_TIMEOUT_MS = 1500
const TIMER_STEP_MS = 100

// The preset's AppState mock emits no events.
AppState.addEventListener.mockImplementation((eventName, listener) => {
  return DeviceEventEmitter.addListener(`appState:${eventName}`, listener)
})
process.env.EXPO_PUBLIC_BACKEND_URL = BACKEND_URL
process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.example/1'

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
jest.requireActual('../../../index.js')
const App = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main')[1]()

/** Runs `emitEvent`, then advances the fake timers until its requests and transitions have ended. */
export async function runUntilIdle (emitEvent = () => {}) {
  await act(async () => emitEvent())
  // React renders only when an act scope ends.
  for (let elapsedMs = 0; elapsedMs < IDLE_TIMEOUT_MS; elapsedMs += TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS))
  }
}

export async function launchApp () {
  // NetInfo caches the last state for the life of the module.
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', device.networkState)
  await renderAsync(<App />)
  await runUntilIdle()
}

export const getControl = name => screen.getByRole(/^(button|link|tab)$/, { name })

/** Presses with an event that has no position, as TalkBack does. */
export async function pressControl (name) {
  await fireEventAsync.press(getControl(name), { nativeEvent: {} })
  await runUntilIdle()
}

export async function signIn () {
  await pressControl('Connect account')
  await requestNavigation(`${BACKEND_URL}/auth/callback?oauth_token=T&oauth_verifier=V`)
  await runUntilIdle()
  await pressControl('Browse collection')
}

export const changeAppState = state => runUntilIdle(() => DeviceEventEmitter.emit('appState:change', state))

export const pressHardwareBack = () => runUntilIdle(() => DeviceEventEmitter.emit('hardwareBackPress'))
