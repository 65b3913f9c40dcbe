// Text in one of the typography variants and one of the theme's colour roles.

import { Text as NativeText, StyleSheet } from 'react-native'

import { typography } from '#styles/typography.js'
import { useTheme } from '#views/hooks/use-theme.js'

// Large variants scale less than body text, as the platforms' own title styles do.
const MAX_FONT_SCALES = { display: 1.2, title: 1.5 }

export function Text ({ variant = 'body', color = 'text', style, ...textProps }) {
  const theme = useTheme()
  const textStyle = [styles[variant], { color: theme[color] }, style]
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALES[variant]} style={textStyle} {...textProps} />
}

const styles = StyleSheet.create(typography)
