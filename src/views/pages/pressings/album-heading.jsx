// The album that all rows of the Pressings screen share.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { ROW_COVER_SIZE } from '#views/components/release-row.jsx'
import { Note } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

/** Until the master is loaded, the first of `knownReleases` names the album. */
export function AlbumHeading ({ openMaster: { record, knownReleases } }) {
  const borderColor = useTheme().divider
  const album = record?.master ?? knownReleases[0]
  if (!album) return null
  const coverUrl = knownReleases.map(release => release.thumbnailUrl || release.coverUrl).find(Boolean) ?? ''
  return (
    <View accessible style={[styles.heading, { borderColor }]}>
      <Cover url={coverUrl} size={ROW_COVER_SIZE} />
      <View style={styles.lines}>
        <Text variant='bodyBold' numberOfLines={2}>{album.title}</Text>
        <Text variant='secondary' color='textSecondary' numberOfLines={2}>{album.artistCredit}</Text>
        {Boolean(album.originalYear) && <Note>{`First released ${album.originalYear}`}</Note>}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    marginBottom: spacing.smd,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.smd,
    borderBottomWidth: 1
  },
  lines: { flex: 1, gap: spacing.xxs }
})
