// Follows a FlashList's scroll position for the controls, the scroll index and the list's next layout.

import { useLayoutEffect, useRef, useState } from 'react'

import { INITIAL_TRAVEL, shouldCollapse, updateTravel } from './collapse-rule.js'
import { useRowAnchoring } from './use-row-anchoring.js'

const HIDDEN_STYLE = { opacity: 0 }

/** Returns the first row that has half of its height below the scroll offset `topOffset`. */
function findTopRowIndex (list, topOffset) {
  const minCenterY = topOffset - list.getFirstItemOffset()
  const isAboveTop = ({ y, height }) => y + height / 2 < minCenterY
  let index = Math.max(0, list.getFirstVisibleIndex())
  while (list.getLayout(index + 1) && isAboveTop(list.getLayout(index))) index++
  return index
}

/** Returns the row at which the previous layout showed `view`, or null. */
function findInitialRowIndex ({ position, view, rowCount }) {
  return position?.view === view && position.rowIndex < rowCount ? position.rowIndex : null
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
  const pendingJumpRef = useRef(null)
  const { listKey, isAnchoring, startAnchoring } = useRowAnchoring({ view, rows, positionRef })
  const [initialRowIndex, setInitialRowIndex] =
    useState(() => findInitialRowIndex({ position: positionRef.current, view, rowCount: rows.length }))
  const controlsInset = isCollapsed ? 0 : controlsHeight

  useLayoutEffect(() => {
    if (viewRef.current === view) return
    viewRef.current = view
    travelRef.current = INITIAL_TRAVEL
    pendingJumpRef.current = null
    setInitialRowIndex(null)
    scrollIndexRef.current?.setTopRow(0)
    setIsCollapsed(false)
    listRef.current.scrollToOffset({ offset: 0, animated: false })
  }, [setIsCollapsed, view])

  // The header's search button expands the controls too, which the earlier travel must not undo.
  useLayoutEffect(() => {
    travelRef.current = { ...travelRef.current, distance: 0 }
  }, [isCollapsed])

  function handleScroll ({ nativeEvent }) {
    const travel = updateTravel(travelRef.current, nativeEvent)
    // An event can arrive after another layout has replaced this list.
    if (!listRef.current || travel.offset === travelRef.current.offset) return
    travelRef.current = travel
    // The scroll events of a jump change neither the controls nor the top row.
    if (pendingJumpRef.current) return setInitialRowIndex(null)
    const willCollapse = shouldCollapse({ travel, controlsHeight, isCollapsed })
    const topOffset = travel.offset + (willCollapse ? 0 : controlsHeight) + stickyHeaderHeight
    const rowIndex = findTopRowIndex(listRef.current, topOffset)
    positionRef.current = travel.offset > 0 ? { view, rowIndex } : null
    scrollIndexRef.current?.setTopRow(rowIndex)
    scrollIndexRef.current?.showTemporarily()
    setIsCollapsed(willCollapse)
  }

  // Overlapping calls of scrollToIndex can finish in any order, so a later jump waits for the running one.
  async function runPendingJump () {
    const position = pendingJumpRef.current
    const topInset = controlsInset + (rows[position.rowIndex]?.isHeader ? 0 : stickyHeaderHeight)
    await listRef.current?.scrollToIndex({ index: position.rowIndex, viewOffset: -topInset, animated: false })
    if (pendingJumpRef.current?.view !== view) return
    if (pendingJumpRef.current !== position) return runPendingJump()
    const travel = { ...travelRef.current, distance: 0 }
    pendingJumpRef.current = null
    travelRef.current = travel
    setInitialRowIndex(null)
    setIsCollapsed(wasCollapsed => shouldCollapse({ travel, controlsHeight, isCollapsed: wasCollapsed }))
  }

  function jumpToRow (rowIndex) {
    const isJumpRunning = pendingJumpRef.current !== null
    pendingJumpRef.current = { view, rowIndex }
    positionRef.current = pendingJumpRef.current
    scrollIndexRef.current?.setTopRow(rowIndex)
    startAnchoring()
    if (!isJumpRunning) runPendingJump()
  }

  const scrollProps = {
    ref: listRef,
    // FlashList 2.3.3's initialScrollIndex misplaces rows that exceed its estimate, so the list jumps while hidden.
    style: initialRowIndex === null ? undefined : HIDDEN_STYLE,
    onLoad: () => initialRowIndex !== null && jumpToRow(initialRowIndex),
    maintainVisibleContentPosition: { disabled: !isAnchoring },
    onScroll: handleScroll
  }
  return { listKey, scrollProps, scrollIndexRef, controlsInset, jumpToRow }
}
