// Opens the privacy policy that the backend serves.

import { StyleSheet } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useServices } from '#views/hooks/use-services.js'
import { openUrl } from '#views/navigation/open-url.js'

import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

export function PrivacyLink () {
  const { backendUrl } = useServices()
  return (
    <Touchable role='link' style={styles.link} onPress={() => openUrl(`${backendUrl}/privacy`)}>
      <Text variant='caption' color='textSecondary' style={styles.label}>Privacy policy</Text>
      <Icon name='external' color='textSecondary' size={12} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The touch target reaches into the space around the link.
  link: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  label: { flexShrink: 1, marginRight: spacing.xs, textDecorationLine: 'underline' }
})
