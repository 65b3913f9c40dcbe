// How much of the collection and wantlist is saved for offline use, and what the rest is waiting for.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { selectAreCoversComplete } from '#core/images/selectors.js'
import {
  selectAwaitedData, selectCacheProgress, selectCanAnswerOffline, selectNotFoundCount, selectPressingsDate,
  selectUnloadableCount
} from '#core/prefetch/selectors.js'
import { spacing } from '#styles/metrics.js'
import { formatQuantity, formatRemainingTime } from '#views/text/counts.js'
import { formatDate } from '#views/text/dates.js'

import { CoverProgress } from './cover-progress.jsx'
import { ProgressRow } from './progress-bar.jsx'
import { FieldRow, Note } from './section.jsx'
import { StatusPanel } from './status-panel.jsx'
import { Text } from './text.jsx'

const READY_TITLE = 'Ready for offline use'
export const SHOP_READY_TITLE = 'Ready for the shop'
const SHOP_READY_NOTE = 'Scans and searches find your records with no signal. The rest isn’t all saved yet.'
export const BACKGROUND_SAVING_NOTE =
  'Details and prices keep being fetched while the app is closed. Covers download only while it is open.'

function RemainingTimeRow () {
  const { estimatedRemainingSeconds: seconds } = useSelector(selectCacheProgress)
  return <FieldRow label='Time left' value={seconds !== null && formatRemainingTime(seconds)} />
}

function selectPressingsText (state) {
  const pressingsDate = selectPressingsDate(state)
  if (pressingsDate) return `as of ${formatDate(pressingsDate)}`
  return ['details', 'pressings'].includes(selectAwaitedData(state)) ? 'not saved yet' : 'need a signal'
}

/** The saved details, pressings, prices and counts. */
export function ReleaseProgress () {
  const { releaseCount, detailCount, priceCount, communityCount } = useSelector(selectCacheProgress)
  const totalCount = useSelector(selectHasSynced) ? releaseCount : null
  const notFoundCount = useSelector(selectNotFoundCount)
  const pressingsText = useSelector(selectPressingsText)
  return (
    <>
      <ProgressRow label='Release details' count={detailCount - notFoundCount} totalCount={totalCount} />
      <FieldRow label='Other pressings' value={pressingsText} />
      <ProgressRow label='Prices' count={Math.min(priceCount, releaseCount - notFoundCount)} totalCount={totalCount} />
      {communityCount < detailCount && (
        <ProgressRow label='Have/want counts' count={communityCount - notFoundCount} totalCount={totalCount} />
      )}
      <RemainingTimeRow />
    </>
  )
}

const selectIsFinished = state => selectAwaitedData(state) === null && selectAreCoversComplete(state)

function selectTitle (state) {
  if (!selectIsFinished(state)) return selectCanAnswerOffline(state) ? SHOP_READY_TITLE : 'Not fully saved yet'
  const unloadableCount = selectUnloadableCount(state)
  return unloadableCount === 0 ? READY_TITLE : `Saved, except ${formatQuantity(unloadableCount, 'record')}`
}

function selectNextStepNote (state) {
  if (selectAwaitedData(state) === null) return null
  const isQueued = selectCacheProgress(state).missingCount > 0
  return isQueued ? BACKGROUND_SAVING_NOTE : 'Missing details and prices are requested after each sync.'
}

export function CacheProgress () {
  const unloadableCount = useSelector(selectUnloadableCount)
  const isFinished = useSelector(selectIsFinished)
  const title = useSelector(selectTitle)
  const nextStepNote = useSelector(selectNextStepNote)
  const titleColor = title === READY_TITLE ? 'success' : 'warning'
  const unloadableNote = `${formatQuantity(unloadableCount, 'record')} could not be loaded from Discogs. ` +
    'Later syncs ask again.'

  return (
    <View style={styles.container}>
      <StatusPanel isFinished={isFinished}>
        <Text role='heading' aria-level={2} variant='label' color={titleColor}>{title}</Text>
        {title === SHOP_READY_TITLE && <Note>{SHOP_READY_NOTE}</Note>}
        <ReleaseProgress />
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
