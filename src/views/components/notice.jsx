// A framed message about a failure or a wait, announced to screen readers when it appears.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Button } from './button.jsx'
import { Text } from './text.jsx'

export function Notice ({ title, message, color = 'error', onRetry }) {
  const theme = useTheme()
  useAnnouncement(`${title}. ${message}`)
  return (
    <View role='alert' style={[styles.notice, { borderColor: theme[color] }]}>
      <Text variant='secondaryBold' color={color}>{title}</Text>
      <Text variant='secondary' color='textSecondary'>{message}</Text>
      {onRetry && <Button label='Retry' style={styles.button} onPress={onRetry} />}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, padding: spacing.smd, borderWidth: 1 },
  button: { marginTop: spacing.sm }
})
