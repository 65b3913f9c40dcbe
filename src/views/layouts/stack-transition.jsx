// Slides a stacked screen in and out, and closes it on a swipe from the left edge.
// Reanimated skips the motion under reduced motion.

import { useEffect, useMemo } from 'react'
import { Platform, StyleSheet, useWindowDimensions } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { MOVE_DURATION_MS } from '#styles/metrics.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

const TIMING_CONFIG = { duration: MOVE_DURATION_MS, easing: Easing.out(Easing.cubic) }
const EDGE_WIDTH = 24
const VELOCITY_PROJECTION_SECONDS = 0.2

/** A modal screen slides up and has no swipe, so it can ask before it discards input. */
export function StackTransition ({ entry: { id, isClosing }, isModal = false, onClosed, children }) {
  const theme = useTheme()
  const { width, height } = useWindowDimensions()
  const { goBack } = useAppNavigation()
  // 0 is fully open and 1 is off screen.
  const offsetRatio = useSharedValue(1)

  useEffect(() => {
    offsetRatio.set(withTiming(isClosing ? 1 : 0, TIMING_CONFIG))
    if (!isClosing) return
    const timer = setTimeout(() => onClosed(id), MOVE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [id, isClosing, offsetRatio, onClosed])

  // Android's own back gesture uses the same edge and arrives through BackHandler.
  const edgeSwipe = useMemo(() => Gesture.Pan()
    .enabled(!isModal && Platform.OS !== 'android')
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(8)
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offsetRatio.set(Math.max(0, translationX / width)))
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      if (isSuccess && translationX + velocityX * VELOCITY_PROJECTION_SECONDS > width / 2) scheduleOnRN(goBack)
      else offsetRatio.set(withTiming(0, TIMING_CONFIG))
    }), [goBack, isModal, offsetRatio, width])

  const screenStyle = useAnimatedStyle(() => ({
    transform: [isModal ? { translateY: offsetRatio.get() * height } : { translateX: offsetRatio.get() * width }]
  }))
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 0.3 * (1 - offsetRatio.get()) }))

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, scrimStyle]} />
      <GestureDetector gesture={edgeSwipe} touchAction='pan-y'>
        <Animated.View
          style={[StyleSheet.absoluteFill, screenStyle]}
          onAccessibilityEscape={isModal ? undefined : goBack}
        >
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  )
}
