// The strip above the tab bar that reports running or failed background work. Refreshes are not reported.

import { StyleSheet } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectCoverProgress } from '#core/images/selectors.js'
import {
  selectAwaitedData, selectCacheProgress, selectCanAnswerOffline, selectIsFetchingMissingData
} from '#core/prefetch/selectors.js'
import { selectSync, selectSyncProgress } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { spacing } from '#styles/metrics.js'
import { CacheProgress, SHOP_READY_TITLE } from '#views/components/cache-progress.jsx'
import { StatusPanel } from '#views/components/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { Sheet } from '#views/sheets/sheet.jsx'
import { useSheet } from '#views/sheets/use-sheet.js'
import { formatCount, formatRemainingTime } from '#views/text/counts.js'

import { selectConnectionProblem } from './connectivity-notice.jsx'

function formatRatio (count, totalCount) {
  return `${formatCount(count)}/${formatCount(totalCount)}`
}

function describePrefetch (state) {
  const { releaseCount, detailCount, priceCount, communityCount, estimatedRemainingSeconds } =
    selectCacheProgress(state)
  const titles = {
    details: `Saving details ${formatRatio(detailCount, releaseCount)}`,
    pressings: 'Saving other pressings',
    prices: `Saving prices ${formatRatio(priceCount, releaseCount)}`,
    community: `Saving have/want ${formatRatio(communityCount, releaseCount)}`
  }
  const detail = estimatedRemainingSeconds === null ? '' : formatRemainingTime(estimatedRemainingSeconds)
  return { title: titles[selectAwaitedData(state)], detail }
}

function describeCovers (state) {
  const { isDownloading, savedCount, totalCount } = selectCoverProgress(state)
  return isDownloading && { title: `Saving covers ${formatRatio(savedCount, totalCount)}`, detail: 'keep app open' }
}

function selectActivity (state) {
  const { syncState, pausedUntilMs } = selectSync(state)
  if (syncState === 'syncing') {
    const { loadedCount, totalCount } = selectSyncProgress(state).collection
    return pausedUntilMs
      ? { title: 'Sync paused', detail: 'resumes by itself' }
      : { title: 'Syncing with Discogs', detail: totalCount ? formatRatio(loadedCount, totalCount) : '' }
  }
  if (selectConnectionProblem(state)) return null
  if (syncState === 'error') return { title: 'Sync didn’t finish', detail: 'Retry', isFailure: true }

  const description = selectIsFetchingMissingData(state) ? describePrefetch(state) : describeCovers(state)
  return description && { ...description, isShopReady: selectCanAnswerOffline(state) }
}

export function ProgressStrip () {
  const dispatch = useDispatch()
  const { openSheet } = useSheet()
  const activity = useSelector(selectActivity, shallowEqual)
  if (!activity) return null

  function handlePress () {
    if (activity.isFailure) dispatch(syncActions.requestSync())
    else openSheet(<Sheet title='Saving to this phone'><CacheProgress /></Sheet>)
  }
  return (
    <StatusPanel style={styles.strip}>
      <Touchable style={styles.target} onPress={handlePress}>
        {activity.isShopReady && <Text variant='captionBold' style={styles.heading}>{SHOP_READY_TITLE}</Text>}
        <Text variant='caption' style={styles.title}>{activity.title}</Text>
        <Text variant={activity.isFailure ? 'button' : 'caption'}>{activity.detail}</Text>
      </Touchable>
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  strip: { padding: 0, borderWidth: 0, borderTopWidth: 1 },
  target: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md
  },
  heading: { width: '100%' },
  title: { flexShrink: 1 }
})
