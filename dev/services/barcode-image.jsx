// Draws a 12- or 13-digit code as an EAN-13 symbol.

import Svg, { Path, Rect, Text } from 'react-native-svg'

// The seven modules of each digit in the right half. The left half inverts (odd parity) or reverses (even parity) them.
const RIGHT_PATTERNS = [
  '1110010', '1100110', '1101100', '1000010', '1011100', '1001110', '1010000', '1000100', '1001000', '1110100'
]
const PARITIES_BY_FIRST_DIGIT = [
  'OOOOOO', 'OOEOEE', 'OOEEOE', 'OOEEEO', 'OEOOEE', 'OEEOOE', 'OEEEOO', 'OEOEOE', 'OEOEEO', 'OEEOEO'
]
const QUIET_ZONE_WIDTH = 10
const DIGIT_FONT = { fontFamily: 'CommitMono-400Regular', fontSize: 8, letterSpacing: 2 }

function encodeModules (barcode) {
  const [firstDigit, ...digits] = barcode.padStart(13, '0')
  const patterns = digits.map(digit => [...RIGHT_PATTERNS[digit]].map(Number))
  const leftHalf = patterns.slice(0, 6).flatMap((pattern, index) => {
    return PARITIES_BY_FIRST_DIGIT[firstDigit][index] === 'O' ? pattern.map(bit => 1 - bit) : pattern.reverse()
  })
  return [1, 0, 1, ...leftHalf, 0, 1, 0, 1, 0, ...patterns.slice(6).flat(), 1, 0, 1]
}

export function BarcodeImage ({ barcode }) {
  const path = encodeModules(barcode).map((bit, index) => bit ? `M${QUIET_ZONE_WIDTH + index} 6h1v32h-1z` : '').join('')
  return (
    <Svg width={184} height={83} viewBox='0 0 115 52' aria-hidden>
      <Rect width={115} height={52} fill='#f3ede4' />
      <Path d={path} fill='#14100d' />
      <Text x={57.5} y={47} textAnchor='middle' fill='#14100d' {...DIGIT_FONT}>{barcode}</Text>
    </Svg>
  )
}
