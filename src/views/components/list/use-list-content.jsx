// What a list shows for its view: the rows, the further matches, their count, and the content without any.

import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { ALL_FOLDER_ID } from '@sleevecase/common/collection.js'

import { selectHasSynced } from '#core/entities/selectors.js'
import { createListSelector } from '#core/lists/selectors.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { formatCount, formatProgress } from '#views/text/counts.js'

import { FindMoreButton, MoreMatchesButton, NoMatchState, SearchFailureNotice } from './further-matches.jsx'
import { useFurtherMatches } from './use-further-matches.js'

const NO_ROWS = []

function NoMatchContent ({ search, query, setQuery, updateView }) {
  const { openSearch } = useAppNavigation()
  function showAllEntries () {
    setQuery('')
    updateView({ folderId: ALL_FOLDER_ID, filters: {} })
  }
  const buttons = [
    { label: 'Show all', onPress: showAllEntries },
    query.trim() !== '' && { label: 'Search everywhere', onPress: () => openSearch({ scope: 'local', query }) }
  ]
  const message = 'Nothing here fits the current search, folder or filters.'
  return <NoMatchState search={search} title='No records match' message={message} buttons={buttons} />
}

/** Returns the header's `countText`, and ReleaseList's props `list`, `furtherRows`, `emptyContent` and `footer`. */
export function useListContent ({ view, totalCount, emptyState, setQuery, updateView }) {
  const [selectList] = useState(createListSelector)
  const list = useSelector(state => selectList(state, view))
  const search = useFurtherMatches(useMemo(() => [view], [view]))
  const [expandedQuery, setExpandedQuery] = useState(null)
  const showsFurtherMatches = list.entryCount === 0 || expandedQuery === view.query
  const count = list.entryCount + (showsFurtherMatches ? search.result?.matchCount ?? 0 : 0)
  const isUnanswered = count === 0 && (search.status === 'loading' || search.status === 'failed')
  const isFiltered = count !== totalCount && !isUnanswered
  const isCountKnown = useSelector(selectHasSynced) || totalCount > 0
  const countText = isFiltered ? formatProgress({ count, totalCount }) : formatCount(totalCount)

  const emptyContent = totalCount === 0
    ? emptyState
    : <NoMatchContent search={search} query={view.query} setQuery={setQuery} updateView={updateView} />
  const footer = search.result && (
    <>
      {showsFurtherMatches
        ? <FindMoreButton search={search} />
        : <MoreMatchesButton search={search} onPress={() => setExpandedQuery(view.query)} />}
      <SearchFailureNotice search={search} />
    </>
  )
  return {
    countText: isCountKnown ? countText : undefined,
    list,
    furtherRows: showsFurtherMatches ? search.rows : NO_ROWS,
    emptyContent: list.entryCount > 0 ? null : emptyContent,
    footer
  }
}
