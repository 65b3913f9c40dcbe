// Identifies the release that a form is about: cover, title and artist.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useSmallCoverUrl } from '#views/hooks/use-small-cover-url.js'

import { Cover } from './cover.jsx'
import { Text } from './text.jsx'

const COVER_SIZE = 64

export function FormHeading ({ release }) {
  const coverUrl = useSmallCoverUrl(release)
  return (
    <View testID='form-heading' style={styles.heading}>
      <Cover url={coverUrl} size={COVER_SIZE} />
      <View style={styles.lines}>
        <Text variant='bodyBold' numberOfLines={2}>{release.title}</Text>
        <Text variant='secondary' color='textSecondary' numberOfLines={2}>{release.artistCredit}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.smd },
  lines: { flex: 1, gap: spacing.xxs }
})
