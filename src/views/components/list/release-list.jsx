// A virtualized grid or list of entries, with sticky folder headers, pull-to-refresh and the scroll index.

import { FlashList } from '@shopify/flash-list'
import { memo, useCallback, useMemo } from 'react'
import { RefreshControl, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectMasters } from '#core/entities/selectors.js'
import { createScrollIndex } from '#core/lists/scroll-index.js'
import { selectSync } from '#core/sync/selectors.js'
import { syncActions } from '#core/sync/slice.js'
import { spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { ListHeading } from '#views/components/list-heading.jsx'
import { TILE_PADDING } from '#views/components/release-tile.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { UNKNOWN_FOLDER_NAME } from '#views/text/labels.js'

import { COMMON_LIST_PROPS } from './common-list-props.js'
import { ExpandSectionRow, MatchRow } from './further-matches.jsx'
import { ScrollIndex } from './scroll-index.jsx'
import { useListScroll } from './use-list-scroll.js'

const MIN_INDEXED_ENTRY_COUNT = 60
const HEADING_HEIGHT = typography.label.lineHeight + 2 * spacing.sm
const GRID_MARGIN = spacing.md - TILE_PADDING
const SIDE_MARGINS = { row: 0, wall: 0, medium: GRID_MARGIN, large: GRID_MARGIN }

function setRowSpan (cellLayout, row, index, columnCount) {
  cellLayout.span = row.isHeader || row.rowType ? columnCount : 1
}

function selectIsRefreshing (state) {
  const { syncState, isUserRequested } = selectSync(state)
  return syncState === 'syncing' && isUserRequested
}

function useIndexEntries ({ rows, entryCount }, sortField) {
  const masters = useSelector(state => sortField === 'originalYear' ? selectMasters(state) : null)
  return useMemo(
    () => entryCount < MIN_INDEXED_ENTRY_COUNT ? [] : createScrollIndex({ rows, sortField, masters }),
    [entryCount, masters, rows, sortField]
  )
}

/**
 * `renderEntry` receives `{ entry, cellType, sortField, matchingLine? }`. `cellType` and `columnCount` must not change.
 * `furtherRows` follow those of `list`. They are rows in a grid too, because each shows the line that matched.
 * useListScroll describes `positionRef` and `controls`.
 */
export const ReleaseList = memo(function ReleaseList ({
  list, furtherRows, view, cellType, columnCount, positionRef, controls, renderEntry, emptyContent, footer
}) {
  const { sortField } = view
  const theme = useTheme()
  const dispatch = useDispatch()
  const isRefreshing = useSelector(selectIsRefreshing)
  const rows = useMemo(() => furtherRows.length > 0 ? list.rows.concat(furtherRows) : list.rows, [list, furtherRows])
  const indexEntries = useIndexEntries(list, sortField)
  const hasIndex = indexEntries.length > 1
  const stickyHeaderHeight = list.headerIndexes.length > 0 ? HEADING_HEIGHT : 0
  const { listKey, scrollProps, scrollIndexRef, controlsInset, jumpToRow } =
    useListScroll({ view, rows, positionRef, controls, stickyHeaderHeight })
  const sideMargin = SIDE_MARGINS[cellType]
  const fullWidthStyle = useMemo(() => ({ marginHorizontal: -sideMargin }), [sideMargin])

  const renderItem = useCallback(({ item: row, target }) => {
    const style = target !== 'StickyHeader' && fullWidthStyle
    const renderMatch = matchProps => renderEntry({ ...matchProps, cellType: 'row', sortField })
    if (row.rowType === 'match') return <View style={style}><MatchRow row={row} renderMatch={renderMatch} /></View>
    if (row.rowType === 'button') return <View style={style}><ExpandSectionRow row={row} /></View>
    if (!row.isHeader) return renderEntry({ entry: row, cellType, sortField })
    const { title, count, isPartial } = row
    return <ListHeading title={title ?? UNKNOWN_FOLDER_NAME} count={count} isPartial={isPartial} style={style} />
  }, [cellType, fullWidthStyle, renderEntry, sortField])

  const listFooter = (
    <>
      <View style={fullWidthStyle}>{footer}</View>
      {rows.length > 0 && <DataCredit pageType={view.listType} />}
    </>
  )
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={theme.accent}
      colors={[theme.accent]}
      progressBackgroundColor={theme.surfaceSecondary}
      progressViewOffset={controls.height}
      onRefresh={() => dispatch(syncActions.requestSync())}
    />
  )
  // FlashList adds the sticky headers' offset above the first row, so the padding leaves the sum constant.
  const paddingTop = controls.height - controlsInset

  return (
    <>
      <FlashList
        key={listKey}
        {...COMMON_LIST_PROPS}
        {...scrollProps}
        testID='release-list'
        data={rows}
        numColumns={columnCount}
        renderItem={renderItem}
        overrideItemLayout={setRowSpan}
        stickyHeaderIndices={list.headerIndexes}
        stickyHeaderConfig={{ offset: controlsInset }}
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={{ paddingTop, paddingHorizontal: sideMargin }}
        refreshControl={refreshControl}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={listFooter}
      />
      {hasIndex && (
        <ScrollIndex ref={scrollIndexRef} entries={indexEntries} topInset={controls.height} onSelect={jumpToRow} />
      )}
    </>
  )
})
