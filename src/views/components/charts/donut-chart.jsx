// A donut chart with its legend. Segments beyond the theme's series colours share one arc, which unfolds in the legend.

import { arc, pie } from 'd3-shape'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Path } from 'react-native-svg'

import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { formatCount } from '#views/text/counts.js'

import { SegmentButton } from './segment-button.jsx'

const RADIUS = 84
const INNER_RADIUS = 48
const computeSlices = pie().value(segment => segment.count).sort(null)
const createArcPath = arc().innerRadius(INNER_RADIUS).outerRadius(RADIUS).padAngle(0.02)

function findSliceAt ({ slices, x, y }) {
  const distance = Math.hypot(x - RADIUS, y - RADIUS)
  const angle = Math.PI - Math.atan2(x - RADIUS, y - RADIUS)
  return distance >= INNER_RADIUS && distance <= RADIUS ? slices.find(slice => angle <= slice.endAngle) : undefined
}

function LegendRow ({ segment, isExpanded }) {
  const disclosureIcon = isExpanded ? 'chevronUp' : 'chevronDown'
  return (
    <SegmentButton segment={segment} aria-expanded={isExpanded} style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: segment.fill }]} />
      <Text variant='secondary' style={styles.legendLabel}>{segment.label}</Text>
      {isExpanded !== undefined && <Icon name={disclosureIcon} color='textSecondary' size={14} />}
      <Text variant='secondary' style={styles.legendCount}>{formatCount(segment.count)}</Text>
    </SegmentButton>
  )
}

/** `segments` are `{ key, label, count, onPress }`, largest first. */
export function DonutChart ({ segments }) {
  const { chartSeries, chartRemainder } = useTheme()
  const [isExpanded, setIsExpanded] = useState(false)
  const fills = [...chartSeries, chartRemainder]
  const mainCount = segments.length <= fills.length ? segments.length : chartSeries.length
  const mainSegments = segments.slice(0, mainCount).map((segment, index) => ({ ...segment, fill: fills[index] }))
  const otherSegments = segments.slice(mainCount)
  const remainder = otherSegments.length > 0 && {
    key: 'remainder',
    label: `${otherSegments.length} others`,
    count: otherSegments.reduce((sum, segment) => sum + segment.count, 0),
    fill: chartRemainder,
    onPress: () => setIsExpanded(!isExpanded)
  }
  const slices = computeSlices(remainder ? [...mainSegments, remainder] : mainSegments)
  const pressSliceAt = ({ x, y }) => findSliceAt({ slices, x, y })?.data.onPress()
  const tap = Gesture.Tap().runOnJS(true).maxDistance(10).onStart(pressSliceAt)

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={tap} touchAction='pan-y'>
        <View aria-hidden testID='donut' style={styles.donut}>
          <Svg width={2 * RADIUS} height={2 * RADIUS} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
            {slices.map(slice => <Path key={slice.data.key} d={createArcPath(slice)} fill={slice.data.fill} />)}
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.legend}>
        {mainSegments.map(segment => <LegendRow key={segment.key} segment={segment} />)}
        {remainder && <LegendRow segment={remainder} isExpanded={isExpanded} />}
        {isExpanded && otherSegments.map(segment => <LegendRow key={segment.key} segment={segment} />)}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    columnGap: spacing.xl
  },
  donut: { marginVertical: spacing.sm },
  legend: { flexGrow: 1, flexBasis: 220 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10 },
  legendLabel: { flexShrink: 1 },
  legendCount: { marginLeft: 'auto' }
})
