// Everything below the summary of Release Detail.

import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectHasReadStoredDetail } from '#core/releases/selectors.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { Chip, ChipGroup } from '#views/components/chip.jsx'
import { DataCredit } from '#views/components/data-credit.jsx'
import { PressingsLink } from '#views/components/pressings-link.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

import { CommunitySection } from './community-section.jsx'
import { CreditsSection } from './credits-section.jsx'
import { Deferred } from './deferred.jsx'
import { DetailPlaceholder } from './detail-placeholder.jsx'
import { OwnershipSections } from './ownership-sections.jsx'
import { PressingNotes } from './pressing-notes.jsx'
import { PriceSection } from './price-section.jsx'
import { TracklistSection } from './tracklist-section.jsx'
import { FILTER_HINT } from './use-name-links.jsx'

function TagChip ({ filterName, value }) {
  const { openFilteredCollection } = useAppNavigation()
  const filterByTag = () => openFilteredCollection({ [filterName]: value })
  return <Chip label={value} accessibilityHint={FILTER_HINT} onPress={filterByTag} />
}

export const ReleaseSections = memo(function ReleaseSections ({ release, detail }) {
  // The sections wait for the stored detail and palette, so they are rendered and positioned once.
  const hasReadStoredDetail = useSelector(state => selectHasReadStoredDetail(state, release.id))
  if (!hasReadStoredDetail) return null
  return (
    <View style={styles.sections}>
      <View>
        <PressingsLink release={release} />
        <ChipGroup>
          {release.genres.map(genre => <TagChip key={genre} filterName='genre' value={genre} />)}
          {release.styles.map(style => <TagChip key={style} filterName='style' value={style} />)}
        </ChipGroup>
      </View>
      {detail
        ? <TracklistSection tracklist={detail.tracklist} />
        : <DetailPlaceholder title='Tracklist' releaseId={release.id} />}
      <CommunitySection have={release.have} want={release.want} isFromMirror={release.isFromMirror} />
      <PriceSection release={release} />
      <Deferred>
        <OwnershipSections release={release} />
        {detail && <CreditsSection detail={detail} />}
      </Deferred>
      <PressingNotes release={detail ?? release} />
      <DataCredit pageType='release' releaseId={release.id} />
    </View>
  )
})

const styles = StyleSheet.create({
  sections: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md }
})
