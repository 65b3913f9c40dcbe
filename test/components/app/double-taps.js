// Double taps through React Native's own Pressable, with the touch events of a phone.

import { act, screen } from '@testing-library/react-native'
import { getControl, launchApp, pressControl, runUntilIdle, signIn } from '../support/app.jsx'

const PRESS_DURATION_MS = 80
const CONFIRM_LABEL = /^Remove( copy)?$/

const queryHeading = name => screen.queryByRole('heading', { name })
const getRadio = name => screen.getByRole('radio', { name })
let eventTimeMs = 0

function createTouchEvent ({ delayMs, pageX }) {
  eventTimeMs += delayMs
  const nativeEvent = { pageX, pageY: 700, timeStamp: eventTimeMs }
  return { nativeEvent, currentTarget: { measure () {} }, persist () {} }
}

// The timers advance by more than any `gapMs` of a double tap, like a long render between two queued touches.
async function tapElement (element, { gapMs = 1000, pageX = 200 } = {}) {
  await act(async () => element.props.onResponderGrant(createTouchEvent({ delayMs: gapMs, pageX })))
  await runUntilIdle(() => element.props.onResponderRelease(createTouchEvent({ delayMs: PRESS_DURATION_MS, pageX })))
}

beforeEach(async () => {
  await launchApp()
  await signIn()
})

describe('after a tap on "Remove from collection", the sheet\'s Remove', () => {
  beforeEach(async () => {
    await pressControl(/Blue Meridian/)
    await tapElement(getControl('Remove from collection'))
  })

  test.each([
    { gapMs: 130, pageX: 200 },
    { gapMs: 350, pageX: 225 }
  ])('ignores a tap with gapMs=$gapMs at pageX=$pageX', async tapOptions => {
    await tapElement(getControl(CONFIRM_LABEL), tapOptions)
    expect(queryHeading('Remove this copy?')).toBeOnTheScreen()
  })

  test.each([
    { gapMs: 420, pageX: 200 },
    { gapMs: 130, pageX: 244 }
  ])('accepts a tap with gapMs=$gapMs at pageX=$pageX', async tapOptions => {
    await tapElement(getControl(CONFIRM_LABEL), tapOptions)
    expect(screen.getByText('Removed from your collection')).toBeOnTheScreen()
  })

  test('accepts a third tap, because an ignored one does not restart the interval', async () => {
    await tapElement(getControl(CONFIRM_LABEL), { gapMs: 350 })
    await tapElement(getControl(CONFIRM_LABEL), { gapMs: 350 })
    expect(screen.getByText('Removed from your collection')).toBeOnTheScreen()
  })

  test('accepts a click from TalkBack at once', async () => {
    await runUntilIdle(() => getControl(CONFIRM_LABEL).props.onClick({ nativeEvent: { timeStamp: eventTimeMs } }))
    expect(screen.getByText('Removed from your collection')).toBeOnTheScreen()
  })
})

test('a filter chip accepts each of two quick taps', async () => {
  const getChip = () => screen.getByRole('checkbox', { name: /Jazz/ })
  // With one record, the sheet offers only a facet that already has a filter.
  await pressControl(/Blue Meridian/)
  await pressControl('Jazz')
  await pressControl(/^Filter/)
  await tapElement(getChip())
  expect(getChip()).not.toBeChecked()
  await tapElement(getChip(), { gapMs: 130 })
  expect(getChip()).toBeChecked()
})

test('a star accepts a quick tap after another star, but not after the option that uncovered it', async () => {
  await pressControl(/Blue Meridian/)
  await pressControl('Edit copy')
  await tapElement(getRadio('1 star'))
  await tapElement(getRadio('2 stars'), { gapMs: 130, pageX: 220 })
  await pressControl(/^Folder:/)
  await tapElement(getRadio(/^Uncategorized/))
  await tapElement(getRadio('3 stars'), { gapMs: 130 })
  expect(getRadio('2 stars')).toBeChecked()
})
