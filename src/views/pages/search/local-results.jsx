// Matches among the saved releases: the exact ones that are owned, those that are wanted, then the further matches.

import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { selectIsConnected, selectIsReachable } from '#core/api/selectors.js'
import { createSearchViews, selectLocalMatches } from '#core/lists/search-results.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import {
  ExpandSectionRow, FindMoreButton, MatchRow, NoMatchState, SearchFailureNotice
} from '#views/components/list/further-matches.jsx'
import { useFurtherMatches } from '#views/components/list/use-further-matches.js'
import { ResultRow } from '#views/components/result-row.jsx'
import { quoteText } from '#views/text/labels.js'

import { ResultList } from './result-list.jsx'

const INTRODUCTION = 'Search by artist, title, label, catalogue number, barcode, track, credit, runout or your ' +
  'notes. Add a year, format or style to narrow it. It works with no signal.'

function renderMatch ({ entry, matchingLine }) {
  return <ResultRow release={entry.release} matchingLine={matchingLine} />
}

function renderRow ({ item: row }) {
  if (row.isHeader) return <ListHeading title={row.title} count={row.count} isPartial={row.isPartial} />
  if (row.rowType === 'button') return <ExpandSectionRow row={row} />
  if (row.rowType === 'match') return <MatchRow row={row} renderMatch={renderMatch} />
  return <ResultRow release={row.release} />
}

function createExactRows (title, summaries) {
  if (summaries.length === 0) return []
  const heading = { key: title, isHeader: true, title, count: summaries.length }
  return [heading].concat(summaries.map(release => ({ key: `${title}:${release.id}`, release })))
}

function NoMatches ({ query, search, keepButton, onSearchCatalogue }) {
  const isOnline = useSelector(state => selectIsConnected(state) && selectIsReachable(state))
  if (query === '') return <EmptyState title='Do I own this?' message={INTRODUCTION} />
  return (
    <NoMatchState
      search={search}
      title='No saved record matches'
      message={`Nothing saved on this phone fits ${quoteText(query)}.`}
      buttons={[isOnline && { label: 'Search the catalogue', onPress: onSearchCatalogue }, keepButton]}
    />
  )
}

export function LocalResults ({ query, ...noMatchProps }) {
  const { owned, wanted } = useSelector(state => selectLocalMatches(state, query))
  const search = useFurtherMatches(useMemo(() => createSearchViews(query), [query]))
  const exactRows = useMemo(
    () => createExactRows('In your collection', owned).concat(createExactRows('On your wantlist', wanted)),
    [owned, wanted]
  )
  const rows = useMemo(() => exactRows.concat(search.rows), [exactRows, search.rows])
  const footer = (
    <>
      <SearchFailureNotice search={search} />
      <FindMoreButton search={search} />
      {rows.length > 0 && <DataCredit pageType='collection' />}
    </>
  )

  return (
    <ResultList
      query={query}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={<NoMatches query={query.trim()} search={search} {...noMatchProps} />}
      ListFooterComponent={footer}
    />
  )
}
