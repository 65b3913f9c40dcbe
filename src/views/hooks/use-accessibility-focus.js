// Moves the screen reader's focus into a sheet or a stacked screen,
// because the control that opened it is hidden by then.

import { useEffect, useRef } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

import { MOVE_DURATION_MS } from '#styles/metrics.js'

function focusElement (element) {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus')
}

/** Returns a ref whose element receives the focus when the opening transition ends. */
export function useAccessibilityFocus () {
  const elementRef = useRef(null)
  useEffect(() => {
    if (Platform.OS === 'web') return
    const timer = setTimeout(() => focusElement(elementRef.current), MOVE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [])
  return elementRef
}
