// Release Detail's share sheet and image viewer, with the native side of each.

import { fireEventAsync, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Platform, Share } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'
import { launchApp, pressControl, pressHardwareBack, runUntilIdle, signIn } from '../support/app.jsx'

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } }

async function openViewer () {
  await pressControl('Enlarge image 1 of 1')
  await fireEventAsync(screen.getByRole('img', { name: 'Image 1 of 1' }), 'layout', LAYOUT_EVENT)
  await fireEventAsync(screen.getByTestId('root'), 'layout', LAYOUT_EVENT)
  await runUntilIdle()
}

function getImageScale () {
  const [zoomedView] = screen.getByTestId('child-0').findAll(({ type, props }) => type === 'View' && props.onLayout)
  return getAnimatedStyle(zoomedView).transform.at(-1).scale
}

const fireGesture = (testId, events) => runUntilIdle(() => fireGestureHandler(getByGestureTestId(testId), events))

function swipeDown () {
  const createEvent = distance => ({ absoluteY: 200 + distance, translationY: distance, velocityY: 900 })
  return fireGesture('pan', [0, 0, 80, 160].map(createEvent))
}

beforeEach(async () => {
  await launchApp()
  await signIn()
  await pressControl(/Blue Meridian/)
})

test('Share passes the title and the link to the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await pressControl('More')
  await pressControl('Share')
  const message = 'Ada Okonkwo Quartet – Blue Meridian\nhttps://www.discogs.com/release/7'
  expect(share.mock.calls).toEqual([[{ message }]])
})

test('a double tap zooms the image, and a swipe down closes the viewer only when it is not zoomed', async () => {
  await openViewer()
  await fireGesture('doubleTap', [{ x: 195, y: 300 }])
  expect(getImageScale()).toBe(4)
  await swipeDown()
  await fireGesture('doubleTap', [{ x: 195, y: 300 }])
  expect(getImageScale()).toBe(1)
  await swipeDown()
  expect(screen.queryByTestId('image-viewer')).toBeNull()
})

test('the viewer announces its image, and the system\'s back gesture returns to the release', async () => {
  await openViewer()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Image 1 of 1')
  if (Platform.OS === 'android') await pressHardwareBack()
  else await fireEventAsync(screen.getByRole('img', { name: 'Image 1 of 1' }), 'accessibilityEscape')
  await runUntilIdle()
  expect(screen.queryByTestId('image-viewer')).toBeNull()
  expect(screen.getByText('You own this')).toBeOnTheScreen()
})
