// The parts of a screen that keep its content clear of the status bar, the home bar and the keyboard.

import { useRef } from 'react'
import { KeyboardAvoidingView, Platform, StyleSheet, TextInput, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { contentColumn, spacing } from '#styles/metrics.js'
import { ScreenScrollView } from '#views/components/screen-scroll-view.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

/** A full-bleed screen draws under the status bar and applies the top inset itself. */
export function Screen ({ isFullBleed = false, avoidsKeyboard = false, testID, children }) {
  const backgroundColor = useTheme().surface
  const insets = useSafeAreaInsets()
  const padding = { paddingTop: isFullBleed ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right }
  const style = [styles.fill, { backgroundColor, ...padding }]
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding.
  return avoidsKeyboard
    ? <KeyboardAvoidingView behavior='padding' testID={testID} style={style}>{children}</KeyboardAvoidingView>
    : <View testID={testID} style={style}>{children}</View>
}

/** `reachesBottomEdge` is true when no tab bar or BottomBar lies below the content. */
export function ScrollContent ({ reachesBottomEdge = false, style, children }) {
  const insets = useSafeAreaInsets()
  const paddingBottom = spacing.md + (reachesBottomEdge ? insets.bottom : 0)
  const scrollRef = useRef(null)

  // The keyboard shrinks the scroll view. Android then scrolls to the focused input by itself; iOS does not.
  function revealFocusedInput ({ nativeEvent: { layout } }) {
    const focusedInput = TextInput.State.currentlyFocusedInput()
    focusedInput?.measureLayout(scrollRef.current.getInnerViewRef(), (left, top, width, height) => {
      scrollRef.current.scrollTo({ y: Math.max(0, top + height + spacing.md - layout.height) })
    })
  }
  return (
    <ScreenScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps='handled'
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, style]}
      onLayout={Platform.OS === 'ios' ? revealFocusedInput : undefined}
    >
      {children}
    </ScreenScrollView>
  )
}

export function BottomBar ({ children }) {
  const theme = useTheme()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.smd)
  return (
    <View style={[styles.bottomBar, { backgroundColor: theme.surface, borderColor: theme.border, paddingBottom }]}>
      <View style={styles.bottomBarContent}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs
  },
  bottomBar: { paddingTop: spacing.smd, borderTopWidth: 1 },
  bottomBarContent: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.md }
})
