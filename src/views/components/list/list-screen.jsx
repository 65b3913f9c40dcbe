// The screen that Collection and Wantlist share: header, controls, the list itself and selection mode.

import { useMemo, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SelectionActions } from '#views/components/selection-actions.jsx'
import { useHiddenTabBar } from '#views/layouts/use-hidden-tab-bar.js'

import { getCellType, getColumnCount } from './cell-types.js'
import { CollapsiblePanel } from './collapsible-panel.jsx'
import { DEFAULT_CONTROLS_HEIGHT, ListControls } from './list-controls.jsx'
import { ListHeader, SelectionHeader } from './list-headers.jsx'
import { PinchArea } from './pinch-area.jsx'
import { ReleaseList } from './release-list.jsx'
import { useListContent } from './use-list-content.jsx'
import { useListView } from './use-list-view.js'
import { SelectionContext, useSelection } from './use-selection.js'

/**
 * `renderActions` receives `{ rows, onStartSelection }` and returns the children of ListControls.
 * `renderEntry` is passed to ReleaseList and must be stable.
 */
export function ListScreen ({
  listType, title, totalCount, defaultOptions, isStacked = false, emptyState, renderActions, renderEntry
}) {
  const { view, layout, coverSize, setQuery, updateView } = useListView({ listType, defaultOptions, isStacked })
  const { countText, ...content } = useListContent({ view, totalCount, emptyState, setQuery, updateView })
  const { rows } = content.list
  const selection = useSelection({ rows, furtherRows: content.furtherRows })
  const { isSelecting, selectedIds, store: { selectItems, endSelection } } = selection
  const { width, fontScale } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const searchFieldRef = useRef(null)
  const positionRef = useRef(null)
  const [panelHeight, setPanelHeight] = useState(DEFAULT_CONTROLS_HEIGHT)
  const [isCollapsed, setIsCollapsed] = useState(false)
  const hasItems = totalCount > 0
  const height = hasItems ? panelHeight : 0
  const controls = useMemo(() => ({ height, isCollapsed, setIsCollapsed }), [height, isCollapsed])
  const cellType = getCellType({ layout, coverSize })
  const columnCount = getColumnCount({ cellType, width, fontScale })
  useHiddenTabBar(isSelecting)

  function focusSearchField () {
    setIsCollapsed(false)
    // The field accepts the focus only after the render that expands the controls.
    requestAnimationFrame(() => searchFieldRef.current?.focus())
  }
  const listHeader = (
    <ListHeader
      title={title}
      subtitle={countText}
      isStacked={isStacked}
      hasItems={hasItems}
      layout={layout}
      areControlsCollapsed={isCollapsed}
      onLayoutChange={nextLayout => updateView({ layout: nextLayout })}
      onSearch={focusSearchField}
    />
  )

  return (
    <View
      testID={`${listType}-screen`}
      style={[styles.screen, isStacked && !isSelecting && { paddingBottom: insets.bottom }]}
      // The escape gesture reaches only the native ancestors of the focused element.
      collapsable={false}
      onAccessibilityEscape={isSelecting ? endSelection : undefined}
    >
      {isSelecting ? <SelectionHeader selection={selection} /> : listHeader}
      <View style={styles.body}>
        {hasItems && (
          <CollapsiblePanel height={height} isCollapsed={isCollapsed} onHeightChange={setPanelHeight}>
            <ListControls {...{ view, cellType, searchFieldRef, setQuery, updateView }}>
              {!isSelecting && renderActions({ rows, onStartSelection: () => selectItems([]) })}
            </ListControls>
          </CollapsiblePanel>
        )}
        <SelectionContext value={selection.store}>
          <PinchArea
            key={`${cellType}:${columnCount}`}
            cellType={cellType}
            onCoverSizeChange={nextSize => updateView({ coverSize: nextSize })}
          >
            <ReleaseList {...content} {...{ view, cellType, columnCount, positionRef, controls, renderEntry }} />
          </PinchArea>
        </SelectionContext>
      </View>
      {isSelecting && <SelectionActions listType={listType} itemIds={selectedIds} onDone={endSelection} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flex: 1, overflow: 'hidden' }
})
