// A panel that lies over the top of a list and slides out of it. The list keeps its size, so its rows never shift.

import { StyleSheet } from 'react-native'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { MOVE_DURATION_MS } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'

const TIMING_CONFIG = { duration: MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) }

/** The parent must hide its overflow. `height` is the last value passed to `onHeightChange`. */
export function CollapsiblePanel ({ height, isCollapsed, onHeightChange, children }) {
  const backgroundColor = useTheme().surface
  const offsetY = isCollapsed ? -height : 0
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offsetY, TIMING_CONFIG) }] }))

  return (
    <Animated.View
      testID='list-controls'
      aria-hidden={isCollapsed}
      inert={isCollapsed}
      style={[styles.panel, { backgroundColor }, slideStyle]}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 }
})
