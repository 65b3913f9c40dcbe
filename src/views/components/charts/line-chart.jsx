// A line through two or more `{ x, y }` points in ascending x, scaled to the available width.

import { line } from 'd3-shape'
import { useState } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Line, Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const HEIGHT = 96
const PADDING = 5

function createScale ({ values, start, end }) {
  const min = Math.min(...values)
  const extent = Math.max(...values) - min
  return value => start + (end - start) * (extent === 0 ? 0.5 : (value - min) / extent)
}

export function LineChart ({ label, points }) {
  const theme = useTheme()
  const [width, setWidth] = useState(0)
  const scaleX = createScale({ values: points.map(point => point.x), start: PADDING, end: width - PADDING })
  const scaleY = createScale({ values: points.map(point => point.y), start: HEIGHT - PADDING, end: PADDING })
  const positions = points.map(point => [scaleX(point.x), scaleY(point.y)])
  const [lastX, lastY] = positions.at(-1)

  return (
    <View accessible role='img' aria-label={label} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width='100%' height={HEIGHT}>
        {[PADDING, HEIGHT - PADDING].map(y => <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={theme.divider} />)}
        <Path d={line()(positions)} fill='none' stroke={theme.accent} strokeWidth={2} strokeLinejoin='round' />
        <Circle cx={lastX} cy={lastY} r={4} fill={theme.accent} />
      </Svg>
    </View>
  )
}
