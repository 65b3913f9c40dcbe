// Shows a randomly picked record of the current view.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatFormats, formatVariant } from '#core/text/release-text.js'
import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { joinParts } from '#views/text/labels.js'

import { Sheet } from './sheet.jsx'
import { useSheet } from './use-sheet.js'

const COVER_SIZE = 220

export function RandomPickSheet ({ initialRelease, pickRelease, onOpen }) {
  const { closeSheet } = useSheet()
  const [release, setRelease] = useState(initialRelease)
  useAnnouncement(`${release.title}, ${release.artistCredit}`)

  function openRelease () {
    closeSheet()
    onOpen(release.id)
  }
  const buttons = [
    { label: 'Pick another', isRepeatable: true, onPress: () => setRelease(pickRelease()) },
    { label: 'Open', variant: 'primary', onPress: openRelease }
  ]
  return (
    <Sheet title='Pick a record' buttons={buttons}>
      <View testID='picked-release' style={styles.release}>
        <Cover url={release.coverUrl} size={COVER_SIZE} />
        <Text variant='bodyBold' style={[styles.line, styles.title]}>{release.title}</Text>
        <Text variant='secondary' color='textSecondary' style={styles.line}>{release.artistCredit}</Text>
        <Text variant='caption' color='textTertiary' style={styles.line}>
          {joinParts([release.year, formatFormats(release.formats), formatVariant(release.formats)])}
        </Text>
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  release: { alignItems: 'center', gap: spacing.xxs },
  line: { textAlign: 'center' },
  title: { marginTop: spacing.sm }
})
