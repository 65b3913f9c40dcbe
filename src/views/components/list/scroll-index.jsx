// The fast-scroll index at a list's right edge. A drag reaches every entry, even when only some labels fit.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

import { spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'

export const SCROLL_INDEX_WIDTH = 30
const MAX_LABEL_HEIGHT = 44
const MAX_LABEL_LENGTH = 3
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Returns "70s" for "1970s", "19" for "2019" and "Jaz" for "Jazz". */
function abbreviateLabel (label) {
  return /^\d{4}s?$/.test(label) ? label.slice(2) : Array.from(label).slice(0, MAX_LABEL_LENGTH).join('')
}

function sampleEntries ({ entries, maxCount }) {
  if (entries.length <= maxCount) return entries
  return Array.from({ length: maxCount }, (_, index) => entries[Math.floor((index + 0.5) * entries.length / maxCount)])
}

export function ScrollIndex ({ entries, onSelect }) {
  const [availableHeight, setAvailableHeight] = useState(0)
  const [storedIndex, setStoredIndex] = useState(0)
  const [isDragging, setIsDragging] = useState(false)
  const height = Math.min(availableHeight, entries.length * MAX_LABEL_HEIGHT)
  const clampIndex = index => Math.max(0, Math.min(entries.length - 1, index))
  const getIndexAt = y => clampIndex(Math.floor(y / height * entries.length))
  const selectedIndex = clampIndex(storedIndex)

  function selectEntry (index) {
    setStoredIndex(index)
    onSelect(entries[index].rowIndex)
  }
  const drag = Gesture.Pan().runOnJS(true).minDistance(0)
    .onBegin(({ y }) => {
      setIsDragging(true)
      selectEntry(getIndexAt(y))
    })
    .onUpdate(({ y }) => getIndexAt(y) !== selectedIndex && selectEntry(getIndexAt(y)))
    .onFinalize(() => setIsDragging(false))

  function selectAdjacentEntry ({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1
    selectEntry(clampIndex(selectedIndex + step))
  }

  return (
    <View style={styles.container} onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}>
      {isDragging && (
        <StatusPanel style={styles.selectedLabel}>
          <Text variant='title'>{entries[selectedIndex].label}</Text>
        </StatusPanel>
      )}
      <GestureDetector gesture={drag}>
        <View
          accessible
          accessibilityRole='adjustable'
          aria-label='Scroll index'
          aria-valuemin={0}
          aria-valuemax={entries.length - 1}
          aria-valuenow={selectedIndex}
          aria-valuetext={entries[selectedIndex].label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={[styles.labels, { height }]}
          onAccessibilityAction={selectAdjacentEntry}
        >
          {sampleEntries({ entries, maxCount: Math.floor(height / typography.caption.lineHeight) }).map(entry => (
            <Text
              key={entry.rowIndex}
              variant='caption'
              color='textTertiary'
              allowFontScaling={false}
              numberOfLines={1}
            >
              {abbreviateLabel(entry.label)}
            </Text>
          ))}
        </View>
      </GestureDetector>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: spacing.md,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none'
  },
  selectedLabel: { flexShrink: 1, marginRight: spacing.xl },
  labels: { width: SCROLL_INDEX_WIDTH, alignItems: 'center', justifyContent: 'space-around' }
})
