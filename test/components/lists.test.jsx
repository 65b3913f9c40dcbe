// Collection with the scroll events, touches, gestures and screen reader actions of a phone.

import { configureStore } from '@reduxjs/toolkit'
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Dimensions, Platform, ScrollView } from 'react-native'
import { GestureHandlerRootView, State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'
import { isWorkletFunction } from 'react-native-worklets'
import { Provider } from 'react-redux'
import { NativeRouter } from 'react-router-native'
import { rootReducer } from '#core/reducers.js'
import { lightTheme } from '#styles/themes.js'
import { createState } from '#test/support/store-state.js'
import { ServicesContext } from '#views/hooks/use-services.js'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { NavigationContext } from '#views/navigation/use-app-navigation.js'
import { CollectionPage } from '#views/pages/collection-page.jsx'
import { SheetHost } from '#views/sheets/sheet-host.jsx'

const CONTROLS_HEIGHT = 94
// Longer than a transition and than Pressability's delay of a long press.
const SETTLE_DURATION_MS = 600
const IMAGE_STATE = { status: 'unavailable' }
const SERVICES = { imageCache: { subscribe: () => () => {}, getImageState: () => IMAGE_STATE } }
const ARTIST_NAMES = ['A', 'B', 'C'].flatMap(name => Array(40).fill(name))
const RELEASES = ARTIST_NAMES.map((name, index) => ({ id: index + 1, artists: [name] }))
const navigation = { openRelease: jest.fn() }

const getColumnCount = () => screen.getByTestId('release-list').props.numColumns
const getTile = title => screen.getByRole(/^(button|checkbox)$/, { name: title })
const getControls = () => screen.getByTestId('list-controls', { includeHiddenElements: true })
const getIndexLabel = () => screen.getByLabelText('Scroll index').props['aria-valuetext']
const queryHeading = name => screen.queryByRole('heading', { name })

async function runAndSettle (emitEvent) {
  await act(async () => emitEvent())
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS))
}

function scrollTo (y) {
  const sizes = { contentSize: { height: 4200, width: 390 }, layoutMeasurement: { height: 700, width: 390 } }
  const nativeEvent = { contentOffset: { x: 0, y }, ...sizes }
  return runAndSettle(() => fireEvent.scroll(screen.getByTestId('release-list'), { nativeEvent }))
}

function layOutIndex () {
  const layoutEvent = { nativeEvent: { layout: { height: 500 } } }
  return runAndSettle(() => fireEvent(screen.getByTestId('scroll-index-area'), 'layout', layoutEvent))
}

function pinchList ({ scale, endState = State.END }) {
  const events = [{ state: State.BEGAN }, { state: State.ACTIVE, scale: 1 }, { scale }, { state: endState, scale }]
  return runAndSettle(() => fireGestureHandler(getByGestureTestId('cover-pinch'), events))
}

jest.useFakeTimers()
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } })

beforeEach(async () => {
  const store = configureStore({ reducer: rootReducer, preloadedState: createState(RELEASES), middleware: () => [] })
  await renderAsync(
    <GestureHandlerRootView>
      <Provider store={store}>
        <ThemeContext value={lightTheme}>
          <ServicesContext value={SERVICES}>
            <NativeRouter future={{ v7_startTransition: false, v7_relativeSplatPath: true }}>
              <NavigationContext value={navigation}><SheetHost><CollectionPage /></SheetHost></NavigationContext>
            </NativeRouter>
          </ServicesContext>
        </ThemeContext>
      </Provider>
    </GestureHandlerRootView>
  )
  await runAndSettle(() => {})
})

test('the controls slide out on a scroll down, stay out during the bounce, and return on a scroll up', async () => {
  for (const y of [300, 3600, 3500]) await scrollTo(y)
  expect(getAnimatedStyle(getControls()).transform).toEqual([{ translateY: -CONTROLS_HEIGHT }])
  expect(screen.queryByLabelText('Search collection')).toBeNull()
  await scrollTo(3400)
  expect(getAnimatedStyle(getControls()).transform).toEqual([{ translateY: 0 }])
  expect(screen.getByTestId('release-list').props.refreshControl.props.progressViewOffset).toBe(CONTROLS_HEIGHT)
})

test('a completed pinch changes the cover size by one step, and a small or cancelled one does not', async () => {
  for (const [pinch, expectedColumnCount] of [
    [{ scale: 1.05 }, 3],
    [{ scale: 2, endState: State.CANCELLED }, 3],
    [{ scale: 0.6 }, 4],
    [{ scale: 0.6 }, 4],
    [{ scale: 3 }, 3],
    [{ scale: 1.3 }, 2]
  ]) {
    await pinchList(pinch)
    expect(getColumnCount()).toBe(expectedColumnCount)
  }
})

test('the pinch runs in worklets, and on Android activates with the second finger', () => {
  const { onTouchesDown, onUpdate, onEnd } = getByGestureTestId('cover-pinch').handlers
  const stateManager = { activate: jest.fn() }
  for (const callback of [onTouchesDown, onUpdate, onEnd]) expect(isWorkletFunction(callback)).toBe(true)
  for (const numberOfTouches of [1, 2]) onTouchesDown({ numberOfTouches }, stateManager)
  expect(stateManager.activate).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }))
})

test('the scroll index follows the list, a drag and a screen reader', async () => {
  await layOutIndex()
  await scrollTo(2000)
  expect(getIndexLabel()).toBe('B')
  const dragEvents = [{ state: State.BEGAN, y: 120 }, { state: State.ACTIVE, y: 100 }, { y: 10 }]
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('scroll-index-drag'), dragEvents))
  expect(getIndexLabel()).toBe('A')
  const actionEvent = { nativeEvent: { actionName: 'increment' } }
  await runAndSettle(() => screen.getByLabelText('Scroll index').props.onAccessibilityAction(actionEvent))
  expect(getTile('Title 41')).toBeOnTheScreen()
})

test('a fast drag along the index scrolls to its first and its last entry only', async () => {
  await layOutIndex()
  ScrollView.prototype.scrollTo.mockClear()
  const dragEvents = [{ state: State.BEGAN, y: 120 }, { state: State.ACTIVE, y: 120 }, { y: 60 }, { y: 100 }, { y: 60 }]
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('scroll-index-drag'), dragEvents))
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(2)
  expect(getTile('Title 41')).toBeOnTheScreen()
})

test('the record of a long press is still selected after the finger lifts, and does not open', async () => {
  const touchEvent = { nativeEvent: { pageX: 50, pageY: 200 }, currentTarget: { measure () {} }, persist () {} }
  await runAndSettle(() => getTile('Title 2').props.onResponderGrant(touchEvent))
  await runAndSettle(() => getTile('Title 2').props.onResponderRelease(touchEvent))
  expect(getTile('Title 2')).toBeChecked()
  expect(navigation.openRelease).not.toHaveBeenCalled()
})

describe('after a screen reader\'s Select action', () => {
  const actionEvent = { nativeEvent: { actionName: 'longpress' } }
  beforeEach(() => runAndSettle(() => fireEvent(getTile('Title 2'), 'accessibilityAction', actionEvent)))

  test('a tap renders its own cell, and neither another nor the list', async () => {
    const readProps = () => screen.getAllByTestId(/^release(-list)?$/).map(element => element.props)
    const initialProps = readProps()
    await runAndSettle(() => fireEvent.press(getTile('Title 5'), { nativeEvent: {} }))
    expect(queryHeading('2 selected')).toBeOnTheScreen()
    expect(readProps().filter(props => !initialProps.includes(props))).toHaveLength(1)
  })

  test('Android\'s Back and VoiceOver\'s escape end the selection', async () => {
    await runAndSettle(Platform.select({
      android: () => DeviceEventEmitter.emit('hardwareBackPress'),
      ios: () => fireEvent(getTile('Title 2'), 'accessibilityEscape')
    }))
    expect(queryHeading('Collection')).toBeOnTheScreen()
    expect(screen.getByTestId('collection-screen').props.collapsable).toBe(false)
  })
})
