// The first covers of the account on First Sync. Placeholders keep their space until the lists are stored.

import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSummaries } from '#core/entities/list-selectors.js'
import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'

const COVER_COUNT = 6

function listFirstCoverUrls (summaries) {
  const coverUrls = Array.from(summaries.values(), summary => summary.coverUrl)
  return coverUrls.filter(Boolean).slice(0, COVER_COUNT)
}

export function CoverPreview ({ isLoading }) {
  const summaries = useSelector(selectSummaries)
  const coverUrls = useMemo(() => listFirstCoverUrls(summaries), [summaries])
  const cellUrls = isLoading ? Array(COVER_COUNT).fill('') : coverUrls
  return (
    <View style={styles.grid}>
      {cellUrls.map((url, index) => <View key={index} style={styles.cell}><Cover url={url} /></View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs }
})
