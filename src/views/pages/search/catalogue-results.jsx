// Paged results of the online catalogue, with the offline, failed and no-result states.

import { useEffect, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsConnected } from '#core/api/selectors.js'
import { selectCatalogueSearch } from '#core/catalogue/selectors.js'
import { catalogueActions } from '#core/catalogue/slice.js'
import { spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { EmptyState } from '#views/components/empty-state.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { Notice } from '#views/components/notice.jsx'
import { ResultRow } from '#views/components/result-row.jsx'
import { Note } from '#views/components/section.jsx'
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { Text } from '#views/components/text.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'
import { getErrorMessage } from '#views/text/error-messages.js'
import { quoteText } from '#views/text/labels.js'

import { ResultList } from './result-list.jsx'

const SKELETON_ROW_COUNT = 5
const FAILURE_TITLE = 'Search didn’t finish'

function renderResultRow ({ item: row }) {
  return <ResultRow hasQuickAdd release={row.release} />
}

function NoResults ({ search: { query, status, errorCode }, emptyStates, onRetry }) {
  const isConnected = useSelector(selectIsConnected)
  if (!isConnected) return <EmptyState title='Catalogue search needs a connection' {...emptyStates.offline} />
  if (status === 'idle') return <EmptyState title='Search all of Discogs' {...emptyStates.idle} />
  if (status === 'ready') {
    const message = `Discogs has nothing for ${quoteText(query.trim())}. Try fewer words or the catalogue number.`
    return <EmptyState title='No releases found' message={message} {...emptyStates.noResults} />
  }
  if (status === 'failed') {
    const buttons = [...emptyStates.noResults?.buttons ?? [], { label: 'Retry', variant: 'primary', onPress: onRetry }]
    return <EmptyState title={FAILURE_TITLE} message={getErrorMessage(errorCode)} buttons={buttons} />
  }
  return (
    <>
      <Text role='heading' aria-level={2} variant='label' color='textSecondary' style={styles.progressHeading}>
        Searching Discogs…
      </Text>
      <RowSkeleton label='Searching' rowCount={SKELETON_ROW_COUNT} />
    </>
  )
}

function ResultFooter ({ search: { query, status, errorCode, hasNextPage }, onRetry }) {
  const isConnected = useSelector(selectIsConnected)
  return (
    <>
      {status === 'failed' && (
        <View style={styles.notice}>
          {isConnected
            ? <Notice title={FAILURE_TITLE} message={getErrorMessage(errorCode)} onRetry={onRetry} />
            : <Note>The remaining results are not loaded yet.</Note>}
        </View>
      )}
      {status !== 'failed' && hasNextPage && <RowSkeleton label='Loading more results' rowCount={1} />}
      <DataCredit pageType='search' query={query} />
    </>
  )
}

/** `emptyStates` has EmptyState props under `idle`, `offline` and optionally `noResults`. */
export function CatalogueResults ({ query, emptyStates, renderRow = renderResultRow }) {
  const dispatch = useDispatch()
  const isFocused = useIsScreenFocused()
  const search = useSelector(selectCatalogueSearch)
  const rows = useMemo(() => search.releases.map(release => ({ key: String(release.id), release })), [search.releases])
  const hasRows = rows.length > 0
  const retrySearch = () => dispatch(catalogueActions.retrySearch())

  // The store holds one search, which belongs to the screen in front.
  useEffect(() => {
    if (isFocused) dispatch(catalogueActions.searchCatalogue({ query }))
  }, [dispatch, isFocused, query])

  return (
    <ResultList
      query={search.query}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={hasRows ? <ListHeading title='On Discogs' count={search.itemCount} /> : null}
      ListEmptyComponent={<NoResults search={search} emptyStates={emptyStates} onRetry={retrySearch} />}
      ListFooterComponent={hasRows ? <ResultFooter search={search} onRetry={retrySearch} /> : null}
      onEndReached={() => isFocused && dispatch(catalogueActions.loadNextPage())}
    />
  )
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
  progressHeading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
