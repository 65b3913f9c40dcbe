// A screen in the stack of sheets. Text is typed here, so that the keyboard covers no bottom sheet and the sheets
// underneath keep their state.

import { useContext, useEffect } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { FADE_DURATION_MS } from '#styles/metrics.js'
import { Screen } from '#views/layouts/screen.jsx'
import { ScreenFocusContext } from '#views/navigation/use-app-navigation.js'

import { SheetStateContext } from './use-sheet.js'

export function FullScreenSheet ({ label, children }) {
  const { isClosing, onClosed } = useContext(SheetStateContext)
  const opacity = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: FADE_DURATION_MS }))
    if (!isClosing) return
    Keyboard.dismiss()
    const timer = setTimeout(onClosed, FADE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isClosing, onClosed, opacity])

  return (
    <Animated.View role='dialog' aria-modal aria-label={label} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <ScreenFocusContext value={!isClosing}>
        <Screen avoidsKeyboard>{children}</Screen>
      </ScreenFocusContext>
    </Animated.View>
  )
}
