// A drawn record, used for missing covers and empty states.

import { memo } from 'react'
import Svg, { Circle } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const GROOVE_RADII = [42, 35, 28]

export const Disc = memo(function Disc ({ size }) {
  const theme = useTheme()
  return (
    <Svg width={size} height={size} viewBox='0 0 100 100' aria-hidden>
      <Circle cx={50} cy={50} r={49} fill={theme.border} />
      {GROOVE_RADII.map(radius => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill='none' stroke={theme.surfaceSecondary} strokeWidth={0.8} />
      ))}
      <Circle cx={50} cy={50} r={10} fill={theme.surfaceSecondary} stroke={theme.accent} strokeWidth={15} />
    </Svg>
  )
})
