// Artist: what the user owns, wants and has them credited on, and which of their own releases are missing.

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'
import { useParams, useSearchParams } from 'react-router-native'

import { selectUnindexedReleaseCount } from '#core/artists/selectors.js'
import { selectHasSynced } from '#core/entities/selectors.js'
import { MAX_CONTENT_WIDTH, contentColumn, spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { getColumnCount } from '#views/components/list/cell-types.js'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { ExpandSectionRow } from '#views/components/list/further-matches.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { Note } from '#views/components/section.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { describeUnindexedReleases } from '#views/text/artists.js'
import { UNSYNCED_LISTS_NOTE } from '#views/text/labels.js'

import { CreditRow, MissingRow, TileRow } from './album-rows.jsx'
import { DiscographyStatus } from './discography-status.jsx'
import { createSectionRows } from './section-rows.js'
import { useArtistSections, useDiscography } from './use-artist-sections.js'

function useColumnCount () {
  const { width, fontScale } = useWindowDimensions()
  return getColumnCount({ cellType: 'medium', width: Math.min(width, MAX_CONTENT_WIDTH), fontScale })
}

function CoverageNote () {
  const hasSynced = useSelector(selectHasSynced)
  const unindexedCount = useSelector(selectUnindexedReleaseCount)
  if (hasSynced && unindexedCount === 0) return null
  const note = hasSynced ? describeUnindexedReleases(unindexedCount) : UNSYNCED_LISTS_NOTE
  return <View style={styles.note}><Note>{note}</Note></View>
}

function CreditFailureNotice ({ creditQuery: { restartQuery } }) {
  const message = 'Records that only credit this name may not be listed.'
  return (
    <View style={styles.note}>
      <Notice title='Saved credits couldn’t be read' message={message} onRetry={restartQuery} />
    </View>
  )
}

function NoRecords ({ creditQuery, discography }) {
  if (creditQuery.hasFailed) return null
  const isLoading = creditQuery.result === null || discography.status === 'loading'
  if (isLoading) return <RowSkeleton label='Looking for their records' rowCount={3} />
  return <EmptyState title='No saved record has this name' message='Their records appear here once you add them.' />
}

export function ArtistPage () {
  const { goBack } = useAppNavigation()
  const paddingBottom = useSafeAreaInsets().bottom
  const id = Number(useParams().artistId)
  const name = useSearchParams()[0].get('name')
  const discography = useDiscography(id)
  const { sections, creditQuery } = useArtistSections({ id, name, albums: discography.albums })
  const columnCount = useColumnCount()
  const [expandedTypes, setExpandedTypes] = useState([])
  const rows = useMemo(() => {
    const expandSection = sectionType => setExpandedTypes([...expandedTypes, sectionType])
    return createSectionRows({ sections, columnCount, expandedTypes, expandSection })
  }, [sections, columnCount, expandedTypes])

  const isPartial = heading => heading.key === 'missing' && discography.hasMore
  function renderRow ({ item: row }) {
    if (row.isHeader) return <ListHeading title={row.title} count={row.count} isPartial={isPartial(row)} />
    if (row.rowType === 'button') return <ExpandSectionRow row={row} />
    if (row.rowType === 'tiles') return <TileRow summaries={row.summaries} columnCount={columnCount} />
    if (row.rowType === 'pressing') return <ReleaseRow release={row.summary} />
    if (row.rowType === 'album') return <MissingRow summary={row.summary} artistName={name} />
    return <CreditRow summary={row.summary} artistId={id} />
  }
  const header = (
    <View style={styles.header}>
      {sections.missing && <DiscographyStatus discography={discography} missingCount={sections.missing.length} />}
      {creditQuery.result && <CoverageNote />}
      {creditQuery.hasFailed && <CreditFailureNotice creditQuery={creditQuery} />}
    </View>
  )

  return (
    <Screen testID='artist-screen'>
      <ConnectivityNotice effect={discography.loadedPageCount === 0 ? 'missing releases aren’t checked' : undefined} />
      <ScreenHeader isNameTitle title={name} leadingButton={{ onPress: goBack }} />
      <View style={styles.list}>
        <FlashList
          {...COMMON_LIST_PROPS}
          testID='artist-list'
          data={rows}
          renderItem={renderRow}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={header}
          ListEmptyComponent={<NoRecords creditQuery={creditQuery} discography={discography} />}
          ListFooterComponent={<DataCredit pageType='artist' artistId={id} />}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  header: { paddingTop: spacing.xs },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.smd }
})
