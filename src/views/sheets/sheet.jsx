// The frame of every bottom sheet: a title, content that scrolls, and buttons that stay in view.

import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet'
import { useContext, useEffect, useRef } from 'react'
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { contentColumn, MOVE_DURATION_MS, OVERLAY_SHADOW, spacing } from '#styles/metrics.js'
import { ButtonRow, IconButton } from '#views/components/button.jsx'
import { guardPress } from '#views/components/double-tap-guard.js'
import { Text } from '#views/components/text.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { useHardwareBack } from '#views/hooks/use-hardware-back.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { SheetStateContext, useSheet } from './use-sheet.js'

const ANIMATION_CONFIG = { duration: MOVE_DURATION_MS }
const MIN_TOP_GAP = 64

function Backdrop ({ animatedIndex, style }) {
  const theme = useTheme()
  const { closeSheet } = useSheet()
  const handlePress = guardPress({ onPress: closeSheet })
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.55], 'clamp')
  }))
  return (
    <Animated.View style={[style, { backgroundColor: theme.scrim }, animatedStyle]}>
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={handlePress} />
    </Animated.View>
  )
}

function Background ({ style }) {
  const theme = useTheme()
  return <View style={[style, styles.background, { backgroundColor: theme.surface, borderColor: theme.border }]} />
}

function Handle () {
  return <View style={styles.handle}><View style={[styles.handleBar, { backgroundColor: useTheme().border }]} /></View>
}

/** `footer` stays in view above the buttons. */
export function Sheet ({ title, buttons, footer, children }) {
  const sheetRef = useRef(null)
  const titleRef = useAccessibilityFocus()
  const insets = useSafeAreaInsets()
  const maxHeight = useWindowDimensions().height - insets.top - MIN_TOP_GAP
  const { closeSheet } = useSheet()
  const theme = useTheme()
  const { isClosing, onClosed } = useContext(SheetStateContext)
  useHardwareBack(() => !isClosing && closeSheet())

  // BottomSheet ignores close() before its first layout, so a timer unmounts the sheet instead of its onClose event.
  useEffect(() => {
    if (!isClosing) return
    sheetRef.current.close()
    const timer = setTimeout(onClosed, MOVE_DURATION_MS)
    return () => clearTimeout(timer)
  }, [isClosing, onClosed])

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableContentPanningGesture={false}
      enablePanDownToClose
      onClose={onClosed}
    >
      <BottomSheetView>
        <View
          role='dialog'
          aria-modal
          aria-label={title}
          style={[styles.dialog, { maxHeight, paddingBottom: insets.bottom + spacing.md }]}
          onAccessibilityEscape={closeSheet}
        >
          <View style={styles.header}>
            <Text ref={titleRef} role='heading' aria-level={2} variant='bodyBold' style={styles.title}>{title}</Text>
            <IconButton icon='close' label='Close' color='textSecondary' onPress={closeSheet} />
          </View>
          <ScrollView
            tabIndex={0}
            scrollsToTop={false}
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={[styles.content, buttons && styles.contentAboveButtons]}
          >
            {children}
          </ScrollView>
          {footer}
          {buttons && (
            <View style={[styles.buttons, { borderColor: theme.border }]}><ButtonRow buttons={buttons} /></View>
          )}
        </View>
      </BottomSheetView>
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  background: { borderTopWidth: 1, boxShadow: OVERLAY_SHADOW, pointerEvents: 'none' },
  handle: { height: spacing.lg, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 3 },
  dialog: contentColumn,
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  contentAboveButtons: { paddingBottom: spacing.md },
  buttons: { paddingHorizontal: spacing.md, paddingTop: spacing.smd, borderTopWidth: 1 }
})
