// Keeps the visible rows in position after a jump, while FlashList measures the rows that the jump skipped.

import { useState } from 'react'

/**
 * Anchoring would follow the top row into another view, and hide a new first row, so it ends in both cases.
 * `listKey` then replaces the list: an iOS scroll view that anchors a second time compares against a stale frame.
 */
export function useRowAnchoring ({ view, rows, positionRef }) {
  const [listKey, setListKey] = useState(0)
  const [anchoredRows, setAnchoredRows] = useState(null)

  if (anchoredRows !== null && anchoredRows !== rows) {
    const keepsPosition = positionRef.current?.view === view
    setAnchoredRows(keepsPosition ? rows : null)
    if (!keepsPosition) setListKey(listKey + 1)
  }
  return { listKey, isAnchoring: anchoredRows !== null, startAnchoring: () => setAnchoredRows(rows) }
}
