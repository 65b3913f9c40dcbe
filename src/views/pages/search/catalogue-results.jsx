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
import { RowSkeleton } from '#views/components/skeleton.jsx'
import { Text } from '#views/components/text.jsx'
import { getErrorMessage } from '#views/text/error-messages.js'

import { ResultList } from './result-list.jsx'

const SKELETON_ROW_COUNT = 5
const FAILURE_TITLE = 'Search didn’t finish'

function renderRow ({ item: row }) {
  return <ResultRow hasQuickAdd release={row.release} />
}

function NoResults ({ search: { query, status, errorCode }, onRetry, onSearchLocally }) {
  const isConnected = useSelector(selectIsConnected)
  if (!isConnected) {
    const button = { label: 'Search my collection', onPress: onSearchLocally }
    const message = 'Your own records can be searched with no signal.'
    return <EmptyState title='Catalogue search needs a connection' message={message} buttons={[button]} />
  }
  if (status === 'idle') {
    const message = 'Find any release, see whether you own it, and add it to your collection or wantlist.'
    return <EmptyState title='Search all of Discogs' message={message} />
  }
  if (status === 'ready') {
    const message = `Discogs has nothing for “${query}”. Try fewer words or the catalogue number.`
    return <EmptyState title='No releases found' message={message} />
  }
  if (status === 'failed') {
    const button = { label: 'Retry', variant: 'primary', onPress: onRetry }
    return <EmptyState title={FAILURE_TITLE} message={getErrorMessage(errorCode)} buttons={[button]} />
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
  return (
    <>
      {status === 'failed' && (
        <View style={styles.notice}>
          <Notice title={FAILURE_TITLE} message={getErrorMessage(errorCode)} onRetry={onRetry} />
        </View>
      )}
      {status !== 'failed' && hasNextPage && <RowSkeleton label='Loading more results' rowCount={1} />}
      <DataCredit pageType='search' query={query} />
    </>
  )
}

export function CatalogueResults ({ query, onSearchLocally }) {
  const dispatch = useDispatch()
  const search = useSelector(selectCatalogueSearch)
  const rows = useMemo(() => search.releases.map(release => ({ key: String(release.id), release })), [search.releases])
  const hasRows = rows.length > 0
  const retrySearch = () => dispatch(catalogueActions.retrySearch())

  useEffect(() => {
    dispatch(catalogueActions.searchCatalogue({ query }))
  }, [dispatch, query])

  return (
    <ResultList
      query={search.query}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={hasRows ? <ListHeading title='On Discogs' count={search.itemCount} /> : null}
      ListEmptyComponent={<NoResults search={search} onRetry={retrySearch} onSearchLocally={onSearchLocally} />}
      ListFooterComponent={hasRows ? <ResultFooter search={search} onRetry={retrySearch} /> : null}
      onEndReached={() => dispatch(catalogueActions.loadNextPage())}
    />
  )
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md },
  progressHeading: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm }
})
