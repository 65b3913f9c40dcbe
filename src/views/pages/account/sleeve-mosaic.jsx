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

// Each design draws on a 100 × 100 view box.
const DESIGNS = [
  ({ primary, background }) => [
    <Circle key='disc' cx={54} cy={54} r={33} fill={primary} />,
    ...mapRange(5, index => <Rect key={index} y={56 + index * 7} width={100} height={1.2 + index * 0.8} fill={background} />)
  ],
  ({ primary }) => mapRange(9, index => <Path key={index} d={`M-5 ${32 + index * 9}q25 -22 55 -2t55 -10`} stroke={primary} strokeWidth={2} fill='none' />),
  ({ primary }) => mapRange(4, index => <Circle key={index} cx={50} cy={100} r={12 + index * 20} stroke={primary} strokeWidth={10} fill='none' />),
  ({ primary, secondary }) => mapRange(12, index => (
    <Path key={index} d={`M${index % 4 * 25} ${25 + Math.floor(index / 4) * 25}${index % 3 ? 'h25l-25 25z' : 'l25 25h-25z'}`} fill={index % 5 ? primary : secondary} />
  )),
  ({ primary, secondary }) => mapRange(21, index => {
    const height = 8 + 46 * Math.abs(Math.sin(index * 1.9) * Math.sin(index * 0.157))
    return <Rect key={index} x={9 + index * 4} y={54 - height / 2} width={2} height={height} fill={index === 14 ? secondary : primary} />
  }),
  ({ primary }) => mapRange(8, index => (
    <Rect key={index} x={20 + index * 3.6} y={24 + index * 3.6} width={60 - index * 7.2} height={60 - index * 7.2} transform={`rotate(${index * 8} 50 54)`} stroke={primary} fill='none' />
  )),
  ({ primary, secondary }) => mapRange(30, index => (
    <Circle key={index} cx={13 + index % 6 * 15} cy={29 + Math.floor(index / 6) * 15} r={1 + (index % 6 + Math.floor(index / 6)) * 0.65} fill={index === 15 ? secondary : primary} />
  )),
  ({ primary, secondary }) => mapRange(7, index => <Rect key={index} x={9 + index * 12} y={26 + index * 29 % 44} width={9} height={80} fill={index % 3 ? primary : secondary} />),
  ({ primary, secondary }) => [
    ...mapRange(8, index => <Circle key={index} cx={62} cy={64} r={19 + index * 4} stroke={secondary} strokeWidth={0.5} fill='none' />),
    <Circle key='label' cx={62} cy={64} r={8} stroke={primary} strokeWidth={12} fill='none' />
  ]
]

const Sleeve = memo(function Sleeve ({ index, size }) {
  const colors = ARTWORK_COLORS[index % ARTWORK_COLORS.length]
  return (
    <Svg width={size} height={size} viewBox='0 0 100 100' style={[styles.sleeve, { backgroundColor: colors.background }]}>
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
          {mapRange(columnCount, columnIndex => <Sleeve key={columnIndex} index={rowIndex * columnCount + columnIndex} size={size} />)}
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
