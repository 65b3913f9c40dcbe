// How much of the collection and wantlist is saved for offline use, and what the rest is waiting for.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { selectAreCoversComplete } from '#core/images/selectors.js'
import {
  selectCacheProgress, selectIsAwaitingResults, selectNotFoundCount, selectUnloadableCount
} from '#core/prefetch/selectors.js'
import { spacing } from '#styles/metrics.js'
import { formatQuantity, formatRemainingTime } from '#views/text/counts.js'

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

function selectHasAllResults (state) {
  return selectHasSynced(state) && !['detail', 'price'].some(type => selectIsAwaitingResults(state, type))
}

function selectTitle (state) {
  if (!selectHasAllResults(state) || !selectAreCoversComplete(state)) return 'Not fully saved yet'
  const unloadableCount = selectUnloadableCount(state)
  return unloadableCount === 0 ? 'Ready for offline use' : `Saved, except ${formatQuantity(unloadableCount, 'record')}`
}

function selectNextStepNote (state) {
  if (selectCacheProgress(state).pendingCount > 0) return BACKGROUND_SAVING_NOTE
  return selectHasAllResults(state) ? null : 'Missing details and prices are requested after each sync.'
}

export function CacheProgress () {
  const { releaseCount, detailCount, priceCount } = useSelector(selectCacheProgress)
  const totalCount = useSelector(selectHasSynced) ? releaseCount : null
  const notFoundCount = useSelector(selectNotFoundCount)
  const foundPriceCount = Math.min(priceCount, releaseCount - notFoundCount)
  const unloadableCount = useSelector(selectUnloadableCount)
  const title = useSelector(selectTitle)
  const nextStepNote = useSelector(selectNextStepNote)
  const unloadableNote = `${formatQuantity(unloadableCount, 'record')} could not be loaded from Discogs. ` +
    'Later syncs ask again.'

  return (
    <View style={styles.container}>
      <StatusPanel>
        <Text role='heading' aria-level={2} variant='label'>{title}</Text>
        <ProgressRow label='Details' count={detailCount - notFoundCount} totalCount={totalCount} />
        <ProgressRow label='Prices' count={foundPriceCount} totalCount={totalCount} />
        <RemainingTimeRow />
        {unloadableCount > 0 && <Note>{unloadableNote}</Note>}
        <CoverProgress />
      </StatusPanel>
      {nextStepNote && <Note>{nextStepNote}</Note>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm }
})
