// A virtualized grid or list of entries, with sticky folder headers, pull-to-refresh and the scroll index.

import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { createScrollIndex } from '#core/lists/scroll-index.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { MatchingLine } from '#views/components/matching-line.jsx'
import { ReleaseRow } from '#views/components/release-row.jsx'
import { ReleaseTile, TILE_PADDING } from '#views/components/release-tile.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { UNKNOWN_FOLDER_NAME } from '#views/text/labels.js'

import { COMMON_LIST_PROPS } from './common-list-props.js'
import { ExpandSectionRow, MatchRow } from './further-matches.jsx'
import { SCROLL_INDEX_WIDTH, ScrollIndex } from './scroll-index.jsx'

const MIN_TILE_WIDTH = 180
const MIN_COLUMN_COUNT = 2
const MIN_INDEXED_ENTRY_COUNT = 60
const GRID_PADDING = spacing.md - TILE_PADDING

function setRowSpan (cellLayout, row, index, columnCount) {
  cellLayout.span = row.isHeader || row.rowType ? columnCount : 1
}

function selectIsRefreshing (state) {
  const { syncState, isUserRequested } = selectSync(state)
  return syncState === 'syncing' && isUserRequested
}

/**
 * `renderEntry` receives `{ entry, Cell, sortField, children }`, where Cell is ReleaseTile or ReleaseRow.
 * `furtherRows` follow those of `list`. They are rows in a grid too, because each shows the line that matched.
 */
export const ReleaseList = memo(function ReleaseList ({
  list, furtherRows, view, layout, renderEntry, emptyContent, footer
}) {
  const { rows, entryCount, headerIndexes } = list
  const allRows = useMemo(() => furtherRows.length > 0 ? rows.concat(furtherRows) : rows, [rows, furtherRows])
  const theme = useTheme()
  const dispatch = useDispatch()
  const listRef = useRef(null)
  const isRefreshing = useSelector(selectIsRefreshing)
  const { width } = useWindowDimensions()
  const { sortField } = view
  const isGrid = layout === 'grid'
  const columnCount = isGrid ? Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_TILE_WIDTH)) : 1
  const indexEntries = useMemo(
    () => entryCount < MIN_INDEXED_ENTRY_COUNT ? [] : createScrollIndex({ rows, sortField }),
    [entryCount, rows, sortField]
  )
  const hasIndex = indexEntries.length > 1
  const hasEmptyMargin = isGrid && headerIndexes.length === 0
  const indexPadding = SCROLL_INDEX_WIDTH - (hasEmptyMargin ? spacing.md : 0)
  const scrollToRow = index => listRef.current.scrollToIndex({ index, animated: false })

  useLayoutEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [view])

  const renderMatch = useCallback(({ entry, matchingLine }) => {
    return renderEntry({ entry, Cell: ReleaseRow, sortField, children: <MatchingLine text={matchingLine} /> })
  }, [renderEntry, sortField])

  const renderItem = useCallback(({ item: row, target }) => {
    const style = isGrid && target !== 'StickyHeader' && styles.fullGridWidth
    if (row.rowType === 'match') return <View style={style}><MatchRow row={row} renderMatch={renderMatch} /></View>
    if (row.rowType === 'button') return <View style={style}><ExpandSectionRow row={row} /></View>
    if (!row.isHeader) return renderEntry({ entry: row, Cell: isGrid ? ReleaseTile : ReleaseRow, sortField })
    const { title, count, isPartial } = row
    return <ListHeading title={title ?? UNKNOWN_FOLDER_NAME} count={count} isPartial={isPartial} style={style} />
  }, [isGrid, renderEntry, renderMatch, sortField])

  const listFooter = (
    <>
      <View style={isGrid && styles.fullGridWidth}>{footer}</View>
      {allRows.length > 0 && <DataCredit pageType={view.listType} />}
    </>
  )
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={theme.accent}
      colors={[theme.accent]}
      progressBackgroundColor={theme.surfaceSecondary}
      onRefresh={() => dispatch(syncActions.requestSync())}
    />
  )

  return (
    <View style={[styles.container, hasIndex && { paddingRight: indexPadding }]}>
      <FlashList
        key={columnCount}
        {...COMMON_LIST_PROPS}
        ref={listRef}
        testID='release-list'
        data={allRows}
        numColumns={columnCount}
        renderItem={renderItem}
        overrideItemLayout={setRowSpan}
        stickyHeaderIndices={headerIndexes}
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={isGrid ? styles.gridContent : undefined}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={listFooter}
      />
      {hasIndex && <ScrollIndex entries={indexEntries} onSelect={scrollToRow} />}
    </View>
  )
})

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  gridContent: { paddingHorizontal: GRID_PADDING },
  fullGridWidth: { marginHorizontal: -GRID_PADDING }
})
