// A row of chips that scrolls sideways.

import { ScrollView, StyleSheet } from 'react-native'

import { spacing } from '#styles/metrics.js'

export function ChipBar ({ children }) {
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.bar}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.md }
})
