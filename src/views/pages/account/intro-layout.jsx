// The layout of Welcome and Unlock: artwork above, text and buttons within reach below.

import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { contentColumn, spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { Screen } from '#views/layouts/screen.jsx'

import { SleeveMosaic } from './sleeve-mosaic.jsx'

export function IntroLayout ({ title, message, children }) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <SleeveMosaic />
        <View style={[styles.content, { paddingBottom }]}>
          <Text role='heading' variant='display' style={styles.title}>{title}</Text>
          <Text style={styles.message}>{message}</Text>
          {children}
        </View>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: { ...contentColumn, gap: spacing.smd, padding: spacing.lg },
  title: { textTransform: 'uppercase' },
  message: { marginBottom: spacing.md }
})
