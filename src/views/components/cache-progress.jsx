// How much of the collection and wantlist is saved for offline use, and what the rest is waiting for.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAreCoversComplete } from '#core/images/selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { spacing } from '#styles/metrics.js'
import { formatRemainingTime } from '#views/text/counts.js'

import { CoverProgress } from './cover-progress.jsx'
import { ProgressRow } from './progress-bar.jsx'
import { FieldRow, Note } from './section.jsx'
import { StatusPanel } from './status-panel.jsx'
import { Text } from './text.jsx'

export const BACKGROUND_SAVING_NOTE =
  'Details and prices keep being fetched while the app is closed. Covers download only while it is open.'

export function RemainingTimeRow () {
  const { pendingCount, estimatedRemainingSeconds } = useSelector(selectCacheProgress)
  const hasEstimate = pendingCount > 0 && estimatedRemainingSeconds !== null
  return <FieldRow label='Time left' value={hasEstimate && formatRemainingTime(estimatedRemainingSeconds)} />
}

export function CacheProgress () {
  const { releaseCount, detailCount, priceCount } = useSelector(selectCacheProgress)
  const hasAllCovers = useSelector(selectAreCoversComplete)
  const isComplete = detailCount >= releaseCount && priceCount >= releaseCount && hasAllCovers
  const title = isComplete ? 'Ready for offline use' : 'Saved for offline use'

  return (
    <View style={styles.container}>
      <StatusPanel>
        <Text role='heading' aria-level={2} variant='label'>{title}</Text>
        <ProgressRow label='Details' count={detailCount} totalCount={releaseCount} />
        <ProgressRow label='Prices' count={priceCount} totalCount={releaseCount} />
        <CoverProgress />
        <RemainingTimeRow />
      </StatusPanel>
      {!isComplete && <Note>{BACKGROUND_SAVING_NOTE}</Note>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm }
})
