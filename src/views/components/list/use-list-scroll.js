// Follows a FlashList's scroll position for the controls, the scroll index and the list's next layout.

import { useLayoutEffect, useRef, useState } from 'react'

import { INITIAL_TRAVEL, shouldCollapse, updateTravel } from './collapse-rule.js'

/** Returns the first row that has half of its height below the scroll offset `topOffset`. */
function findTopRowIndex (list, topOffset) {
  const minCenterY = topOffset - list.getFirstItemOffset()
  const isAboveTop = ({ y, height }) => y + height / 2 < minCenterY
  let index = Math.max(0, list.getFirstVisibleIndex())
  while (list.getLayout(index + 1) && isAboveTop(list.getLayout(index))) index++
  return index
}

/**
 * `positionRef` outlives the list and holds `{ view, rowIndex }` of the top row, or null at the start of the list.
 * `controls` is `{ height, isCollapsed, setIsCollapsed }`. `stickyHeaderHeight` is 0 without folder headers.
 */
export function useListScroll ({ view, rows, positionRef, controls, stickyHeaderHeight }) {
  const { height: controlsHeight, isCollapsed, setIsCollapsed } = controls
  const listRef = useRef(null)
  const scrollIndexRef = useRef(null)
  const viewRef = useRef(view)
  const travelRef = useRef(INITIAL_TRAVEL)
  const [initialRowIndex] = useState(() => {
    const position = positionRef.current
    return position?.view === view && position.rowIndex < rows.length ? position.rowIndex : undefined
  })
  // The scroll events of a jump are not the user's, so they change neither the controls nor the top row.
  const pendingJumpRef = useRef(initialRowIndex === undefined ? null : { rowIndex: initialRowIndex })
  const controlsInset = isCollapsed ? 0 : controlsHeight
  const getViewOffset = rowIndex => -controlsInset - (rows[rowIndex]?.isHeader ? 0 : stickyHeaderHeight)

  useLayoutEffect(() => {
    if (viewRef.current === view) return
    viewRef.current = view
    travelRef.current = INITIAL_TRAVEL
    setIsCollapsed(false)
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [setIsCollapsed, view])

  function handleScroll ({ nativeEvent }) {
    const travel = updateTravel(travelRef.current, nativeEvent)
    if (travel.offset === travelRef.current.offset) return
    travelRef.current = travel
    if (pendingJumpRef.current) return
    const willCollapse = shouldCollapse({ travel, controlsHeight, isCollapsed })
    const topOffset = travel.offset + (willCollapse ? 0 : controlsHeight) + stickyHeaderHeight
    const rowIndex = findTopRowIndex(listRef.current, topOffset)
    positionRef.current = travel.offset > 0 ? { view, rowIndex } : null
    scrollIndexRef.current?.showRow(rowIndex)
    setIsCollapsed(willCollapse)
  }

  async function jumpToRow (rowIndex) {
    const jump = { rowIndex }
    pendingJumpRef.current = jump
    positionRef.current = { view, rowIndex }
    await listRef.current.scrollToIndex({ index: rowIndex, viewOffset: getViewOffset(rowIndex), animated: false })
    if (pendingJumpRef.current !== jump) return
    pendingJumpRef.current = null
    const travel = { ...travelRef.current, distance: 0 }
    travelRef.current = travel
    setIsCollapsed(wasCollapsed => shouldCollapse({ travel, controlsHeight, isCollapsed: wasCollapsed }))
  }

  const scrollProps = {
    ref: listRef,
    initialScrollIndex: initialRowIndex,
    initialScrollIndexParams: { viewOffset: getViewOffset(initialRowIndex) },
    // initialScrollIndex uses estimated row heights, which a jump corrects.
    onLoad: () => initialRowIndex !== undefined && jumpToRow(initialRowIndex),
    onScroll: handleScroll
  }
  return { scrollProps, scrollIndexRef, controlsInset, jumpToRow }
}
