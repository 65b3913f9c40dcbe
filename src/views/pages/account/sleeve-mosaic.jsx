// A grid of abstract record sleeves that fills the space it is given.

import { memo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { ARTWORK_COLORS } from '#styles/artwork-colors.js'

const TARGET_TILE_SIZE = 170
const MIN_COLUMN_COUNT = 3

function mapRange (count, createElement) {
  return Array.from({ length: count }, (_, index) => createElement(index))
}

function drawStripedDisc ({ primary, background }) {
  const stripes = mapRange(5, index => (
    <Rect key={index} y={56 + index * 7} width={100} height={1.2 + index * 0.8} fill={background} />
  ))
  return [<Circle key='disc' cx={54} cy={54} r={33} fill={primary} />, ...stripes]
}

function drawWaves ({ primary }) {
  return mapRange(9, index => (
    <Path key={index} d={`M-5 ${32 + index * 9}q25 -22 55 -2t55 -10`} stroke={primary} strokeWidth={2} fill='none' />
  ))
}

function drawArcs ({ primary }) {
  return mapRange(4, index => (
    <Circle key={index} cx={50} cy={100} r={12 + index * 20} stroke={primary} strokeWidth={10} fill='none' />
  ))
}

function drawTriangles ({ primary, secondary }) {
  return mapRange(12, index => {
    const x = index % 4 * 25
    const y = 25 + Math.floor(index / 4) * 25
    const outline = index % 3 ? 'h25l-25 25z' : 'l25 25h-25z'
    return <Path key={index} d={`M${x} ${y}${outline}`} fill={index % 5 ? primary : secondary} />
  })
}

function drawWaveform ({ primary, secondary }) {
  return mapRange(21, index => {
    const height = 8 + 46 * Math.abs(Math.sin(index * 1.9) * Math.sin(index * 0.157))
    const fill = index === 14 ? secondary : primary
    return <Rect key={index} x={9 + index * 4} y={54 - height / 2} width={2} height={height} fill={fill} />
  })
}

function drawRotatedSquares ({ primary }) {
  return mapRange(8, index => {
    const inset = index * 3.6
    const size = 60 - 2 * inset
    const bounds = { x: 20 + inset, y: 24 + inset, width: size, height: size }
    return <Rect key={index} {...bounds} transform={`rotate(${index * 8} 50 54)`} stroke={primary} fill='none' />
  })
}

function drawDotGrid ({ primary, secondary }) {
  return mapRange(30, index => {
    const columnIndex = index % 6
    const rowIndex = Math.floor(index / 6)
    const radius = 1 + (columnIndex + rowIndex) * 0.65
    const fill = index === 15 ? secondary : primary
    return <Circle key={index} cx={13 + columnIndex * 15} cy={29 + rowIndex * 15} r={radius} fill={fill} />
  })
}

function drawBars ({ primary, secondary }) {
  return mapRange(7, index => {
    const fill = index % 3 ? primary : secondary
    return <Rect key={index} x={9 + index * 12} y={26 + index * 29 % 44} width={9} height={80} fill={fill} />
  })
}

function drawGroovedDisc ({ primary, secondary }) {
  const grooves = mapRange(8, index => (
    <Circle key={index} cx={62} cy={64} r={19 + index * 4} stroke={secondary} strokeWidth={0.5} fill='none' />
  ))
  return [...grooves, <Circle key='label' cx={62} cy={64} r={8} stroke={primary} strokeWidth={12} fill='none' />]
}

// Each design draws on a 100 × 100 view box.
const DESIGNS = [
  drawStripedDisc, drawWaves, drawArcs, drawTriangles, drawWaveform,
  drawRotatedSquares, drawDotGrid, drawBars, drawGroovedDisc
]

const Sleeve = memo(function Sleeve ({ index, size }) {
  const colors = ARTWORK_COLORS[index % ARTWORK_COLORS.length]
  const style = [styles.sleeve, { backgroundColor: colors.background }]
  return (
    <Svg width={size} height={size} viewBox='0 0 100 100' style={style}>
      {DESIGNS[index % DESIGNS.length](colors)}
      <Rect x={9} y={9} width={26 + index * 13 % 22} height={3} fill={colors.secondary} />
      <Rect x={9} y={15} width={14 + index * 7 % 12} height={1.5} fill={colors.secondary} />
    </Svg>
  )
})

export function SleeveMosaic () {
  const { width } = useWindowDimensions()
  const [height, setHeight] = useState(0)
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(width / TARGET_TILE_SIZE))
  const size = Math.ceil(width / columnCount)
  return (
    <View aria-hidden style={styles.mosaic} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {mapRange(Math.ceil(height / size), rowIndex => (
        <View key={rowIndex} style={[styles.row, { bottom: rowIndex * size }]}>
          {mapRange(columnCount, columnIndex => (
            <Sleeve key={columnIndex} index={rowIndex * columnCount + columnIndex} size={size} />
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  mosaic: { flexGrow: 1, minHeight: 104, overflow: 'hidden' },
  row: { position: 'absolute', flexDirection: 'row' },
  sleeve: { flexShrink: 0 }
})
