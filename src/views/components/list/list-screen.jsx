// The screen that Collection and Wantlist share: header, search field, controls and the list itself.

import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectHasSynced } from '#core/entities/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { SearchField } from '#views/components/text-field.jsx'
import { ScreenHeader, TabHeader } from '#views/layouts/screen-header.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount, formatProgress } from '#views/text/counts.js'

import { FindMoreButton, MoreMatchesButton, NoMatchState, SearchFailureNotice } from './further-matches.jsx'
import { ReleaseList } from './release-list.jsx'
import { useFurtherMatches } from './use-further-matches.js'
import { useListView } from './use-list-view.js'

const NO_ROWS = []

/**
 * `renderControls` receives `{ view, rows, updateView }`.
 * `renderEntry` is passed to ReleaseList and must be stable.
 */
export function ListScreen ({
  listType, title, totalCount, defaultOptions, isStacked = false, emptyState, renderControls, renderEntry
}) {
  const { goBack, openSearch } = useAppNavigation()
  const { view, layout, setQuery, updateView } = useListView({ listType, defaultOptions, isStacked })
  const [selectList] = useState(createListSelector)
  const list = useSelector(state => selectList(state, view))
  const search = useFurtherMatches(useMemo(() => [view], [view]))
  const [expandedQuery, setExpandedQuery] = useState(null)
  const showsFurtherMatches = list.entryCount === 0 || expandedQuery === view.query
  const count = list.entryCount + (showsFurtherMatches ? search.result?.matchCount ?? 0 : 0)
  const otherLayout = layout === 'grid' ? 'list' : 'grid'
  const Header = isStacked ? ScreenHeader : TabHeader
  const isUnanswered = count === 0 && (search.status === 'loading' || search.status === 'failed')
  const isFiltered = count !== totalCount && !isUnanswered
  const isCountKnown = useSelector(selectHasSynced) || totalCount > 0
  const countText = isFiltered ? formatProgress({ count, totalCount }) : formatCount(totalCount)

  function showAllEntries () {
    setQuery('')
    updateView({ folderId: ALL_FOLDER_ID, filters: {} })
  }
  const toggleLayout = () => updateView({ layout: otherLayout })
  const searchAllLists = () => openSearch({ scope: 'local', query: view.query })
  const noMatchButtons = [
    { label: 'Show all', onPress: showAllEntries },
    view.query.trim() !== '' && { label: 'Search everywhere', onPress: searchAllLists }
  ]
  const noMatchState = (
    <NoMatchState
      search={search}
      title='No records match'
      message='Nothing here fits the current search, folder or filters.'
      buttons={noMatchButtons}
    />
  )
  const searchFooter = search.result && (
    <>
      {showsFurtherMatches
        ? <FindMoreButton search={search} />
        : <MoreMatchesButton search={search} onPress={() => setExpandedQuery(view.query)} />}
      <SearchFailureNotice search={search} />
    </>
  )

  return (
    <View testID={`${listType}-screen`} style={styles.screen}>
      <Header
        title={title}
        subtitle={isCountKnown ? countText : undefined}
        leadingButton={isStacked && { onPress: goBack }}
      >
        {totalCount > 0 && <IconButton icon={otherLayout} label={`Show as ${otherLayout}`} onPress={toggleLayout} />}
      </Header>
      {totalCount > 0 && (
        <View>
          <View style={styles.searchField}>
            <SearchField
              label={`Search ${listType}`}
              placeholder='Artist, title, label…'
              value={view.query}
              onChangeText={setQuery}
            />
          </View>
          {renderControls({ view, rows: list.rows, updateView })}
        </View>
      )}
      <ReleaseList
        list={list}
        furtherRows={showsFurtherMatches ? search.rows : NO_ROWS}
        view={view}
        layout={layout}
        renderEntry={renderEntry}
        emptyContent={list.entryCount > 0 ? null : totalCount === 0 ? emptyState : noMatchState}
        footer={searchFooter}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  searchField: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs }
})
