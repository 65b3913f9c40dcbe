// Pressings: every version of an album, narrowed by one typed code and by facets.

import { FlashList } from '@shopify/flash-list'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { getBaseList, isListComplete } from '#core/pressings/version-lists.js'
import { contentColumn, spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { COMMON_LIST_PROPS } from '#views/components/list/common-list-props.js'
import { SearchField } from '#views/components/text-field.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { ScreenHeader } from '#views/layouts/screen-header.jsx'
import { Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatMatchCount } from '#views/text/versions.js'

import { AlbumHeading } from './album-heading.jsx'
import { NoMatchingVersions, UnloadedVersions } from './no-versions.jsx'
import { useNarrowing, useOpenMaster } from './use-pressings.js'
import { VersionFilters } from './version-filters.jsx'
import { MatchNotes, PartialLoadNote, SourceNote, UndecidedNote } from './version-notes.jsx'
import { VersionRow } from './version-row.jsx'

// Below this window height, divided by the font scale, the album's heading and a keyboard leave no room for a match.
const MIN_TALL_WINDOW_HEIGHT = 700
const UNDECIDED_NOTE_ROW = { key: 'undecided', rowType: 'note' }
const NO_COMPARISON = { keys: [], sharedDescriptions: [], rareDescriptions: [] }

function ListHeader ({ openMaster, narrowing, hasQuery }) {
  const { height, fontScale } = useWindowDimensions()
  const { record } = openMaster
  const { query, result, setQuery } = narrowing
  return (
    <>
      {(!hasQuery || height / fontScale >= MIN_TALL_WINDOW_HEIGHT) && <AlbumHeading openMaster={openMaster} />}
      {record && (
        <>
          <View style={styles.field}>
            <SearchField
              label={record.lists.mirror ? 'Runout, catalogue number or barcode' : 'Catalogue number'}
              placeholder={record.lists.mirror ? 'Runout, cat. no., barcode' : 'Catalogue number'}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <VersionFilters narrowing={narrowing} />
          <PartialLoadNote openMaster={openMaster} />
          {!hasQuery && <SourceNote openMaster={openMaster} />}
          <MatchNotes result={result} />
          {result.matches.length === 0 && <NoMatchingVersions narrowing={narrowing} />}
        </>
      )}
    </>
  )
}

function ListFooter ({ openMaster, hasQuery }) {
  if (!openMaster.record) return <UnloadedVersions openMaster={openMaster} />
  return (
    <View style={styles.footer}>
      {hasQuery && <SourceNote openMaster={openMaster} />}
      <DataCredit pageType='master' masterId={openMaster.masterId} />
    </View>
  )
}

function createRows ({ result: { matches, undecidedEntries }, isExpanded }) {
  if (undecidedEntries.length === 0) return matches
  return matches.concat(UNDECIDED_NOTE_ROW, isExpanded ? undecidedEntries : [])
}

export function PressingsPage () {
  const { goBack } = useAppNavigation()
  const paddingBottom = useSafeAreaInsets().bottom
  const openMaster = useOpenMaster()
  const { record, entries, originId } = openMaster
  const narrowing = useNarrowing(entries)
  const { result } = narrowing
  const [isExpanded, setIsExpanded] = useState(false)
  const rows = useMemo(() => createRows({ result, isExpanded }), [result, isExpanded])

  const hasQuery = result.keys.length > 0
  const count = result.matches.length
  const isPartial = record && !isListComplete(getBaseList(record))
  const subtitle = record && formatMatchCount({ count, totalCount: entries.length, isPartial })
  useAnnouncement(count < entries.length && `${subtitle} pressings`)

  function renderRow ({ item: row, index }) {
    if (row.rowType === 'note') {
      return <UndecidedNote result={result} isExpanded={isExpanded} onChange={setIsExpanded} />
    }
    const comparison = index < count ? result : NO_COMPARISON
    return <VersionRow entry={row} master={record.master} comparison={comparison} isOrigin={row.key === originId} />
  }

  return (
    <Screen avoidsKeyboard testID='pressings-screen'>
      <ConnectivityNotice />
      <ScreenHeader title='Pressings' subtitle={subtitle} leadingButton={{ onPress: goBack }} />
      <View style={styles.list}>
        <FlashList
          {...COMMON_LIST_PROPS}
          testID='pressings-list'
          data={rows}
          renderItem={renderRow}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={<ListHeader openMaster={openMaster} narrowing={narrowing} hasQuery={hasQuery} />}
          ListFooterComponent={<ListFooter openMaster={openMaster} hasQuery={hasQuery} />}
        />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { ...contentColumn, flex: 1 },
  field: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  footer: { gap: spacing.md }
})
