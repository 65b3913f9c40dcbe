// A bounded panel for progress and the value headline. Vermilion on black means work in progress, so a finished
// panel keeps the screen's theme and draws its accents in `success`.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { statusTheme } from '#styles/themes.js'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'

export function StatusPanel ({ isFinished = false, style, children }) {
  const screenTheme = useTheme()
  const finishedTheme = useMemo(() => ({ ...screenTheme, accent: screenTheme.success }), [screenTheme])
  const theme = isFinished ? finishedTheme : statusTheme
  const colors = { borderColor: theme.border, backgroundColor: theme.surface }
  return (
    <ThemeContext value={theme}>
      <View style={[styles.panel, colors, style]}>{children}</View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.smd, padding: spacing.md, borderWidth: 1 }
})
