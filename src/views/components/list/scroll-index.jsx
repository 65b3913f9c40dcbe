// The fast-scroll index, which lies over a list's right edge while the list scrolls. Screen readers always have it.

import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { createIndexSlots, findEntryIndex } from '#core/lists/index-slots.js'
import { FADE_DURATION_MS, MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const TRACK_WIDTH = 28
const HIDE_DELAY_MS = 1500
// A tap that moves less than this stays on its label.
const MIN_DRAG_DISTANCE = 8
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const FIXED_LINE_PROPS = { allowFontScaling: false, numberOfLines: 1 }

function CurrentLabel ({ label, centerY }) {
  const style = [styles.currentLabel, { top: centerY - MIN_TOUCH_SIZE / 2, backgroundColor: useTheme().selection }]
  return (
    <View testID='scroll-index-label' style={style}>
      <Text variant={label.length === 1 ? 'title' : 'bodyBold'} color='surface' {...FIXED_LINE_PROPS}>{label}</Text>
    </View>
  )
}

function Track ({ slots }) {
  const theme = useTheme()
  return (
    <View testID='scroll-index' style={[styles.track, { backgroundColor: theme.surface, borderColor: theme.border }]}>
      {slots.map(({ text, firstIndex }) => (
        <Text key={firstIndex} variant='caption' color='textSecondary' {...FIXED_LINE_PROPS}>{text}</Text>
      ))}
    </View>
  )
}

/** `ref` receives `setTopRow(rowIndex)` and `showTemporarily()`, so that a scroll event does not render the list. */
export function ScrollIndex ({ ref, entries, topInset, onSelect }) {
  const [availableHeight, setAvailableHeight] = useState(0)
  const [storedIndex, setStoredIndex] = useState(0)
  const [isScrolling, setIsScrolling] = useState(false)
  const [isDragging, setIsDragging] = useState(false)
  const hideTimerRef = useRef(null)
  const maxSlotCount = Math.floor(availableHeight / typography.caption.lineHeight)
  const slots = useMemo(() => createIndexSlots({ entries, maxSlotCount }), [entries, maxSlotCount])
  const slotHeight = Math.min(availableHeight / slots.length, MIN_TOUCH_SIZE)
  const currentIndex = Math.min(storedIndex, entries.length - 1)
  const currentSlotIndex = slots.findLastIndex(slot => slot.firstIndex <= currentIndex)
  const isVisible = isScrolling || isDragging
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }) }))

  function showTemporarily () {
    setIsScrolling(true)
    clearTimeout(hideTimerRef.current)
    hideTimerRef.current = setTimeout(() => setIsScrolling(false), HIDE_DELAY_MS)
  }
  useEffect(() => () => clearTimeout(hideTimerRef.current), [])

  useImperativeHandle(ref, () => ({
    setTopRow: rowIndex => setStoredIndex(entries.findLastIndex(entry => entry.rowIndex <= rowIndex)),
    showTemporarily
  }))

  const selectEntry = index => onSelect(entries[index].rowIndex)
  const drag = Gesture.Pan().withTestId('scroll-index-drag').runOnJS(true).minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ y }) => {
      setIsDragging(true)
      selectEntry(findEntryIndex({ slots, position: Math.floor(y / slotHeight) }))
    })
    .onUpdate(({ y }) => {
      const index = findEntryIndex({ slots, position: y / slotHeight })
      if (index !== currentIndex) selectEntry(index)
    })
    .onFinalize(() => {
      setIsDragging(false)
      showTemporarily()
    })

  function selectAdjacentEntry ({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1
    selectEntry(clamp(currentIndex + step, 0, entries.length - 1))
  }

  return (
    <View
      testID='scroll-index-area'
      style={[styles.area, { top: topInset + spacing.md }]}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.frame, { height: slotHeight * slots.length }]}>
        <Animated.View aria-hidden style={[styles.labels, fadeStyle]}>
          <CurrentLabel label={entries[currentIndex].label} centerY={(currentSlotIndex + 0.5) * slotHeight} />
          <Track slots={slots} />
        </Animated.View>
        <GestureDetector gesture={drag}>
          <View
            accessible
            accessibilityRole='adjustable'
            aria-label='Scroll index'
            aria-valuemin={0}
            aria-valuemax={entries.length - 1}
            aria-valuenow={currentIndex}
            aria-valuetext={entries[currentIndex].label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            style={[styles.target, !isVisible && styles.untouchable]}
            onAccessibilityAction={selectAdjacentEntry}
          />
        </GestureDetector>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none'
  },
  frame: { pointerEvents: 'box-none' },
  labels: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'none' },
  currentLabel: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '50%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.smd
  },
  track: {
    width: TRACK_WIDTH,
    alignItems: 'center',
    justifyContent: 'space-around',
    borderWidth: 1,
    borderRightWidth: 0
  },
  target: { position: 'absolute', top: 0, bottom: 0, right: 0, width: TRACK_WIDTH },
  untouchable: { pointerEvents: 'none' }
})
