// An empty or failed state: a headline, one explanation and the actions that resolve it.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'

import { ButtonRow } from './button.jsx'
import { Disc } from './disc.jsx'
import { Text } from './text.jsx'

export function EmptyState ({ title, message, buttons }) {
  return (
    <View style={styles.container}>
      <Disc size={72} />
      <Text role='heading' aria-level={2} variant='bodyBold' style={styles.centered}>{title}</Text>
      <Text variant='secondary' color='textSecondary' style={styles.centered}>{message}</Text>
      {buttons && <View style={styles.buttons}><ButtonRow buttons={buttons} /></View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.smd,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl
  },
  centered: { textAlign: 'center', maxWidth: '100%' },
  buttons: { alignSelf: 'stretch', marginTop: spacing.sm }
})
