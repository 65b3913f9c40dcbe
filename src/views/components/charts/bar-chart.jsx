// Bar charts of `{ key, label, count, onPress }` segments. Each bar is a button whose name is its text alternative.

import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { NO_BREAK_SPACE } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount, formatQuantity } from '#views/text/counts.js'

import { SegmentButton } from './segment-button.jsx'

const BAR_THICKNESS = 12
const COLUMN_HEIGHT = 96
const MIN_COLUMN_WIDTH = 36
// A longer number is wider than its column.
const MAX_COLUMN_VALUE = 999

function getMaxCount (segments) {
  return Math.max(1, ...segments.map(segment => segment.count))
}

// A non-zero count always has a visible bar.
function getBarRatio ({ count, maxCount }) {
  return count === 0 ? 0 : Math.max(0.02, count / maxCount)
}

/** A segment's optional `color` is a theme role. Padding aligns the monospaced columns at every font scale. */
export function HorizontalBarChart ({ segments, maxCount = getMaxCount(segments) }) {
  const theme = useTheme()
  const labelLength = Math.max(...segments.map(segment => segment.label.length))
  const countLength = formatCount(maxCount).length
  const getBarWidth = ({ count }) => `${100 * getBarRatio({ count, maxCount })}%`
  return segments.map(segment => (
    <SegmentButton key={segment.key} segment={segment} style={styles.row}>
      <Text variant='secondary'>{segment.label.padEnd(labelLength, NO_BREAK_SPACE)}</Text>
      <View style={styles.track}>
        <Svg width='100%' height={BAR_THICKNESS} aria-hidden>
          <Rect width={getBarWidth(segment)} height={BAR_THICKNESS} fill={theme[segment.color ?? 'selection']} />
        </Svg>
      </View>
      <Text variant='secondary'>{formatCount(segment.count).padStart(countLength, NO_BREAK_SPACE)}</Text>
    </SegmentButton>
  ))
}

function ChartColumn ({ segment, maxCount }) {
  const theme = useTheme()
  const height = Math.max(1, COLUMN_HEIGHT * getBarRatio({ count: segment.count, maxCount }))
  const label = formatQuantity(segment.count, `${segment.shortLabel} record`)
  return (
    <SegmentButton segment={segment} aria-label={label} style={styles.column}>
      <Text variant='caption' color='textSecondary'>{formatCount(segment.count)}</Text>
      <Svg width='84%' height={height} aria-hidden>
        <Rect width='100%' height={height} fill={theme.selection} />
      </Svg>
      <Text variant='caption' color='textSecondary'>{segment.shortLabel}</Text>
    </SegmentButton>
  )
}

/**
 * Draws segments that have a `shortLabel` as columns and the rest as rows.
 * All become rows when the columns would be too narrow.
 */
export function ColumnChart ({ segments }) {
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(windowWidth)
  const maxCount = getMaxCount(segments)
  const candidates = segments.filter(segment => segment.shortLabel)
  const requiredWidth = candidates.length * MIN_COLUMN_WIDTH * fontScale
  const columns = requiredWidth <= width && maxCount <= MAX_COLUMN_VALUE ? candidates : []

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.columns}>
        {columns.map(segment => <ChartColumn key={segment.key} segment={segment} maxCount={maxCount} />)}
      </View>
      <HorizontalBarChart segments={segments.filter(segment => !columns.includes(segment))} maxCount={maxCount} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  columns: { flexDirection: 'row', justifyContent: 'center' },
  column: {
    flex: 1,
    minWidth: 0,
    maxWidth: 80,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs
  }
})
