// Hairline icons on a 20 px grid. They are decorative: the enclosing control carries the accessible name.

import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const OUTLINE_PATHS = {
  arrowDown: 'M10 4v12M5.5 11.5 10 16l4.5-4.5',
  arrowUp: 'M10 16V4M5.5 8.5 10 4l4.5 4.5',
  back: 'M17 10H3.5M9 4.5 3.5 10 9 15.5',
  bookmark: 'M5 2.5h10v15l-5-4-5 4z',
  chart: 'M4 17.5v-7M10 17.5v-15M16 17.5v-10',
  check: 'm3.5 10.5 4.5 4.5 8.5-10',
  chevronDown: 'm5 7.5 5 5 5-5',
  chevronRight: 'm7.5 5 5 5-5 5',
  chevronUp: 'm5 12.5 5-5 5 5',
  close: 'm4 4 12 12M16 4 4 16',
  edit: 'M3 17v-3.5L13.5 3 17 6.5 6.5 17zM11.5 5 15 8.5',
  external: 'M5 15 15 5M7.5 5H15v7.5',
  folder: 'M2 4h6l2 2.5h8V16H2z',
  grid: 'M2.5 2.5h6v6h-6zM11.5 2.5h6v6h-6zM2.5 11.5h6v6h-6zM11.5 11.5h6v6h-6z',
  gridDense: 'M2 2h16v16H2zM6 2v16M10 2v16M14 2v16M2 6h16M2 10h16M2 14h16',
  gridMedium: 'M2.5 2.5h15v15h-15zM7.5 2.5v15M12.5 2.5v15M2.5 7.5h15M2.5 12.5h15',
  list: 'M2.5 4.5h15M2.5 10h15M2.5 15.5h15',
  minus: 'M3.5 10h13',
  more: 'M3.3 9.3h1.4v1.4H3.3zM9.3 9.3h1.4v1.4H9.3zM15.3 9.3h1.4v1.4h-1.4z',
  plus: 'M10 3.5v13M3.5 10h13',
  scan: 'M1.5 6V3h3.5M15 3h3.5v3M18.5 14v3H15M5 17H1.5v-3M5.5 6.5v7M8.5 6.5v7M11.5 6.5v7M14.5 6.5v7',
  search: 'M8.5 2.5a6 6 0 1 0 0 12 6 6 0 0 0 0-12zM13 13l5 5',
  settings: 'M8.5 3.9 8.7 1.5 11.3 1.5 11.5 3.9 13.2 4.6 15.1 3 17 4.9 15.4 6.8 16.1 8.5 18.5 8.7 18.5 11.3 ' +
    '16.1 11.5 15.4 13.2 17 15.1 15.1 17 13.2 15.4 11.5 16.1 11.3 18.5 8.7 18.5 8.5 16.1 6.8 15.4 4.9 17 ' +
    '3 15.1 4.6 13.2 3.9 11.5 1.5 11.3 1.5 8.7 3.9 8.5 4.6 6.8 3 4.9 4.9 3 6.8 4.6z' +
    'M10 7.4a2.6 2.6 0 1 0 0 5.2 2.6 2.6 0 0 0 0-5.2z',
  share: 'M10 12.5v-10M6.5 6 10 2.5 13.5 6M6.5 8.5h-3v9h13v-9h-3',
  shuffle: 'M2 5.5h3.5l7 9H17M2 14.5h3.5l7-9H17M15 3l2.5 2.5L15 8M15 12l2.5 2.5L15 17',
  star: 'm10 2 2.4 5.3 5.6.6-4.2 3.9L15 17.5l-5-2.9-5 2.9 1.2-5.7L2 7.9l5.6-.6z',
  torch: 'M11.5 2 4.5 11.5h5l-1 6.5 7-9.5h-5z'
}

const FILLED_PATHS = {
  bookmarkFilled: OUTLINE_PATHS.bookmark,
  starFilled: OUTLINE_PATHS.star,
  torchFilled: OUTLINE_PATHS.torch
}

export const Icon = memo(function Icon ({ name, color = 'text', size = 20 }) {
  const strokeColor = useTheme()[color]
  const fillColor = name in FILLED_PATHS ? strokeColor : 'none'
  return (
    <Svg width={size} height={size} viewBox='0 0 20 20' aria-hidden style={{ flexShrink: 0 }}>
      <Path d={OUTLINE_PATHS[name] ?? FILLED_PATHS[name]} stroke={strokeColor} strokeWidth={1.4} fill={fillColor} />
    </Svg>
  )
})
