// Scales its children with a pinch, whose release chooses the next smaller or larger cover size.

import { Platform, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { FADE_DURATION_MS } from '#styles/metrics.js'

import { getAdjacentCoverSizes } from './cell-types.js'

const MIN_STEP_SCALE = 1.15
const MAX_SCALE = 1.33
// Outside iOS, a scroll or a swipe that reaches its threshold first cancels a pinch that is not active yet.
const ACTIVATES_ON_SECOND_TOUCH = Platform.OS !== 'ios'

/** The scale remains after `onCoverSizeChange`, so the parent must give each `cellType` its own key. */
export function PinchArea ({ cellType, onCoverSizeChange, children }) {
  const { smallerSize, largerSize } = getAdjacentCoverSizes(cellType)
  const contentScale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: contentScale.get() }] }))

  const pinch = Gesture.Pinch()
    .withTestId('cover-pinch')
    .enabled(cellType !== 'row')
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (ACTIVATES_ON_SECOND_TOUCH && numberOfTouches === 2) stateManager.activate()
    })
    .onUpdate(({ scale }) => {
      contentScale.set(clamp(scale, smallerSize ? 1 / MAX_SCALE : 1, largerSize ? MAX_SCALE : 1))
    })
    .onEnd(({ scale }, isSuccess) => {
      const nextSize = scale > 1 ? largerSize : smallerSize
      const isFullStep = Math.max(scale, 1 / scale) >= MIN_STEP_SCALE
      if (isSuccess && isFullStep && nextSize) scheduleOnRN(onCoverSizeChange, nextSize)
      else contentScale.set(withTiming(1, { duration: FADE_DURATION_MS }))
    })

  return (
    <GestureDetector gesture={pinch} touchAction='pan-y'>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.content, scaleStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flex: 1, transformOrigin: 'top' }
})
