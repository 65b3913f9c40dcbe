// Insights: value, rarity, the most valuable releases, decades and genres.
// A chart segment opens the collection filtered to it.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { UNKNOWN_VALUE } from '#core/entities/facet-keys.js'
import { selectInsights } from '#core/insights/selectors.js'
import { selectCacheProgress } from '#core/prefetch/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { spacing } from '#styles/metrics.js'
import { ColumnChart, HorizontalBarChart } from '#views/components/charts/bar-chart.jsx'
import { DonutChart } from '#views/components/charts/donut-chart.jsx'
import { DataCredit } from '#views/components/data-credit.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { Note, Section } from '#views/components/section.jsx'
import { TabHeader } from '#views/layouts/screen-header.jsx'
import { ScrollContent } from '#views/layouts/screen.jsx'
import { useAppNavigation, useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { getFilterValueLabel } from '#views/text/list-labels.js'

import { TopReleasesSection } from './top-releases-section.jsx'
import { ValueHistorySection } from './value-history-section.jsx'
import { ValuePanel } from './value-panel.jsx'

const SEGMENT_COLORS = { rare: 'accent', [UNKNOWN_VALUE]: 'chartRemainder' }

const hasSegment = ({ value, count }) => value !== UNKNOWN_VALUE || count > 0

function selectAreCountsMissing (state) {
  const { communityCount, releaseCount } = selectCacheProgress(state)
  return communityCount < releaseCount
}

function InsightSections ({ insights }) {
  const { openFilteredCollection } = useAppNavigation()
  const hasUnknownRarity = insights.rarity.some(({ value, count }) => value === UNKNOWN_VALUE && count > 0)
  const areCountsMissing = useSelector(selectAreCountsMissing) && hasUnknownRarity
  const createSegments = (filterName, entries) => entries.filter(hasSegment).map(({ value, count }) => ({
    key: value,
    label: getFilterValueLabel({ filterName, value }),
    shortLabel: filterName === 'decade' && value !== UNKNOWN_VALUE && `${value.slice(2)}s`,
    count,
    color: SEGMENT_COLORS[value],
    onPress: () => openFilteredCollection({ [filterName]: value })
  }))

  return (
    <>
      <ValuePanel pricedCount={insights.pricedCount} itemCount={insights.itemCount} />
      <Section title='Rarity' gap={0}>
        <HorizontalBarChart segments={createSegments('rarity', insights.rarity)} />
        <Note>By how many people on Discogs own it: Common from 1,000, Uncommon from 200, Scarce from 50.</Note>
        {areCountsMissing && <Note>A record counts as Unknown until its have count is loaded.</Note>}
      </Section>
      <TopReleasesSection entries={insights.topReleases} isProvisional={insights.isProvisional} />
      <Section title='By decade'><ColumnChart segments={createSegments('decade', insights.decades)} /></Section>
      <Section title='By genre' gap={spacing.xs}>
        <DonutChart segments={createSegments('genre', insights.genres)} />
        <Note>A record with several genres counts once in each.</Note>
      </Section>
      <ValueHistorySection />
      <DataCredit pageType='collection' />
    </>
  )
}

// The tab stays mounted behind other screens.
// It keeps its last figures there, so writes and arriving prices do not recompute them.
function useInsights () {
  const isFocused = useIsScreenFocused()
  const [lastInsights, setLastInsights] = useState(null)
  const insights = useSelector(state => isFocused || lastInsights === null ? selectInsights(state) : lastInsights)
  if (insights !== lastInsights) setLastInsights(insights)
  return insights
}

function EmptyInsights () {
  const dispatch = useDispatch()
  const syncButton = { label: 'Sync now', variant: 'primary', onPress: () => dispatch(syncActions.requestSync()) }
  return (
    <EmptyState
      title='Sync a collection to see insights'
      message='Its value, rarity, decades and genres show here.'
      buttons={[syncButton]}
    />
  )
}

export function InsightsPage () {
  const insights = useInsights()
  return (
    <View testID='insights-screen' style={styles.screen}>
      <TabHeader title='Insights' />
      <ScrollContent>
        {insights.itemCount > 0 ? <InsightSections insights={insights} /> : <EmptyInsights />}
      </ScrollContent>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
})
