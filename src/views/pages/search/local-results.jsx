// Matches among the saved releases: owned, wanted, then those found by a track title or a runout.

import { memo, useEffect, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectHasSynced } from '#core/entities/selectors.js'
import { selectLocalMatches, selectTextMatches } from '#core/lists/search-results.js'
import { searchActions } from '#core/search/slice.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { OwnershipBadges } from '#views/components/ownership-badges.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { Text } from '#views/components/text.jsx'
import { UNSYNCED_LISTS_NOTE, joinParts } from '#views/text/labels.js'

import { ResultList } from './result-list.jsx'

const LINE_TYPE_LABELS = { track: 'Track', runout: 'Runout' }

const MatchRow = memo(function MatchRow ({ release, line, lineType }) {
  return (
    <ReleaseRow release={release}>
      {line !== undefined && <Text variant='caption' color='accent'>{`${LINE_TYPE_LABELS[lineType]}: ${line}`}</Text>}
      <OwnershipBadges release={release} />
    </ReleaseRow>
  )
})

function renderRow ({ item: row }) {
  if (row.isHeader) return <ListHeading title={row.key} count={row.count} />
  return <MatchRow release={row.release} line={row.line} lineType={row.lineType} />
}

function prependHeading (title, rows) {
  return rows.length === 0 ? rows : [{ key: title, isHeader: true, count: rows.length }].concat(rows)
}

function NoMatches ({ query, onSearchCatalogue }) {
  const hasSynced = useSelector(selectHasSynced)
  if (query === '') {
    const message = 'Search by artist, title, label, catalogue number, barcode, track or runout. ' +
      'It works with no signal.'
    return <EmptyState title='Do I own this?' message={message} />
  }
  const message = joinParts([`Nothing saved on this phone fits “${query}”.`, !hasSynced && UNSYNCED_LISTS_NOTE], ' ')
  const button = { label: 'Search the catalogue', onPress: onSearchCatalogue }
  return <EmptyState title='No saved record matches' message={message} buttons={[button]} />
}

export function LocalResults ({ query, onSearchCatalogue }) {
  const dispatch = useDispatch()
  const { owned, wanted } = useSelector(state => selectLocalMatches(state, query))
  const textMatches = useSelector(state => selectTextMatches(state, query))
  const hasQuery = query.trim() !== ''

  useEffect(() => {
    if (hasQuery) dispatch(searchActions.loadTextIndex())
  }, [dispatch, hasQuery])

  const rows = useMemo(() => [].concat(
    prependHeading('In your collection', owned.map(release => ({ key: `owned:${release.id}`, release }))),
    prependHeading('On your wantlist', wanted.map(release => ({ key: `wanted:${release.id}`, release }))),
    prependHeading('Tracks and runouts', textMatches.map(match => ({ key: `text:${match.release.id}`, ...match })))
  ), [owned, wanted, textMatches])

  return (
    <ResultList
      query={query}
      data={rows}
      renderItem={renderRow}
      ListEmptyComponent={<NoMatches query={query.trim()} onSearchCatalogue={onSearchCatalogue} />}
      ListFooterComponent={rows.length > 0 ? <DataCredit pageType='collection' /> : null}
    />
  )
}
