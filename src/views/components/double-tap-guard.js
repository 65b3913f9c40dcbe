// Drops the second tap of a double tap, which would press whatever the first one has moved under the finger.
// It compares the events' own timestamps, so a long render between the two taps does not separate them.

// Measured from release to release.
const DOUBLE_TAP_INTERVAL_MS = 500
// Less than MIN_TOUCH_SIZE, the distance between the centres of two adjacent controls.
const DOUBLE_TAP_RADIUS = 32

// Shared by all controls, because the two taps usually press different ones.
let lastAcceptedTap = null

function isDoubleTap (firstTap, secondTap) {
  if (firstTap.isRepeatable && secondTap.isRepeatable) return false
  const distance = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY)
  return distance < DOUBLE_TAP_RADIUS && secondTap.timeStamp - firstTap.timeStamp < DOUBLE_TAP_INTERVAL_MS
}

/** Returns a Pressable's `onPress` handler. Consecutive taps on controls with `isRepeatable` are all accepted. */
export function guardPress ({ onPress, isRepeatable = false }) {
  return event => {
    const { pageX, pageY, timeStamp } = event.nativeEvent
    // A press by keyboard or TalkBack has no position.
    if (pageX || pageY) {
      const tap = { pageX, pageY, timeStamp, isRepeatable }
      if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return
      lastAcceptedTap = tap
    }
    onPress(event)
  }
}
