// Community have and want counts, with the rarity band and score.

import { StyleSheet, View } from 'react-native'

import { getRarityBand, getRarityScore } from '#core/entities/rarity.js'
import { spacing } from '#styles/metrics.js'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { formatCount } from '#views/text/counts.js'
import { getFilterValueLabel } from '#views/text/list-labels.js'

function Statistic ({ label, value }) {
  return (
    <View accessible style={styles.statistic}>
      <Text variant='secondary' color='textSecondary'>{label}</Text>
      <Text variant='bodyBold'>{value}</Text>
    </View>
  )
}

export function CommunitySection ({ have, want, isFromMirror }) {
  if (isFromMirror) {
    return <Section title='Community'><Note>Have and want counts, and more images, aren’t loaded yet.</Note></Section>
  }
  if (have == null || want == null) return null
  const score = getRarityScore({ have, want })
  return (
    <Section title='Community'>
      <View style={styles.statistics}>
        <Statistic label='Have' value={formatCount(have)} />
        <Statistic label='Want' value={formatCount(want)} />
        <Statistic label='Rarity' value={getFilterValueLabel({ filterName: 'rarity', value: getRarityBand(have) })} />
        {score !== null && <Statistic label='Score' value={score.toFixed(2)} />}
      </View>
      {score !== null && (
        <Note>The score is have ÷ (have + want). The lower it is, the more sought after the record.</Note>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  statistic: { flexGrow: 1 }
})
