// Identifies the release that a form is about: cover, title and artist.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { spacing } from '#styles/metrics.js'

import { Cover } from './cover.jsx'
import { Text } from './text.jsx'

const COVER_SIZE = 64

export function FormHeading ({ release }) {
  // The cover of a listed release is already on disk, and so is the thumbnail of a search row.
  const savedCoverUrl = useSelector(state => selectSummaries(state).get(release.id)?.coverUrl)
  return (
    <View testID='form-heading' style={styles.heading}>
      <Cover url={savedCoverUrl || release.thumbnailUrl || release.coverUrl} size={COVER_SIZE} />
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
