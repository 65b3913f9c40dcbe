// A list that starts with its first rows when it is long. Folding it again returns to its top.

import { useContext, useRef, useState } from 'react'
import { View } from 'react-native'

import { DisclosureButton } from '#views/components/disclosure-button.jsx'

import { RevealElementContext } from './use-release-scroll.js'

/** With more than `maxUnfoldedCount` of `rows`, it shows `foldedCount` of them. `noun` is in the plural. */
export function FoldedList ({ rows, renderRow, foldedCount, maxUnfoldedCount, totalCount, noun }) {
  const listRef = useRef(null)
  const revealElement = useContext(RevealElementContext)
  const [isExpanded, setIsExpanded] = useState(false)
  const isLong = rows.length > maxUnfoldedCount
  const visibleRows = isLong && !isExpanded ? rows.slice(0, foldedCount) : rows
  const label = isExpanded ? `Show fewer ${noun}` : `Show all ${totalCount} ${noun}`

  function toggleRows () {
    if (isExpanded) revealElement(listRef.current, () => setIsExpanded(false))
    else setIsExpanded(true)
  }
  return (
    <View ref={listRef}>
      {visibleRows.map(renderRow)}
      {isLong && <DisclosureButton label={label} isExpanded={isExpanded} onChange={toggleRows} />}
    </View>
  )
}
