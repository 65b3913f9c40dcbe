// A bounded panel in the status scope, for progress and the value headline.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { statusTheme } from '#styles/themes.js'
import { ThemeContext } from '#views/hooks/use-theme.js'

export function StatusPanel ({ style, children }) {
  return (
    <ThemeContext value={statusTheme}>
      <View style={[styles.panel, style]}>{children}</View>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.smd,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: statusTheme.border,
    backgroundColor: statusTheme.surface
  }
})
