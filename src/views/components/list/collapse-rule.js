// Decides from a list's scroll events whether its controls are collapsed.

// More than the jitter of a stationary touch.
const MIN_EXPAND_DISTANCE = 24
// More than the list's own correction of the offset, when it measures a row above the visible ones.
const MIN_COLLAPSE_DISTANCE = 80
// Offsets are rounded to device pixels.
const OFFSET_TOLERANCE = 1

/** `distance` is the signed travel since the last change of direction. */
export const INITIAL_TRAVEL = { offset: 0, distance: 0 }

/** Overscroll is left out, so the bounce at either end is no change of direction. */
export function updateTravel (travel, { contentOffset, contentSize, layoutMeasurement }) {
  const maxOffset = contentSize.height - layoutMeasurement.height
  const offset = Math.max(0, Math.min(contentOffset.y, maxOffset))
  const step = offset - travel.offset
  const hasReversed = step * travel.distance < 0
  return { offset, distance: hasReversed ? step : travel.distance + step }
}

/** The list starts with an empty space of `controlsHeight`, which the controls must cover while it is in view. */
export function shouldCollapse ({ travel: { offset, distance }, controlsHeight, isCollapsed }) {
  if (offset < controlsHeight - OFFSET_TOLERANCE) return false
  return isCollapsed ? distance > -MIN_EXPAND_DISTANCE : distance >= MIN_COLLAPSE_DISTANCE
}
