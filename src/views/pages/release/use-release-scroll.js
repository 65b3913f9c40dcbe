// Follows the scroll position of Release Detail. Measurements stay in a ref, so only a change of state renders.

import { createContext, useCallback, useRef, useState } from 'react'

import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { typography } from '#styles/typography.js'

const TITLE_LINE_HEIGHT = typography.title.lineHeight
// On a short screen or with large text, a pinned summary would hide the whole heading.
const MIN_VISIBLE_HEADING_HEIGHT = MIN_TOUCH_SIZE + TITLE_LINE_HEIGHT
const MAX_PINNED_HEIGHT_RATIO = 0.25
// Leaves room for the title of the element's section.
const REVEAL_MARGIN = spacing.xl + spacing.sm

/** Holds `revealElement(element, onRevealed)`, which scrolls back to an element whose top has left the viewport. */
export const RevealElementContext = createContext(null)

/** The content starts with the header (the gallery and the artist), the facts from the title on, and the summary. */
export function useReleaseScroll ({ galleryHeight }) {
  const scrollRef = useRef(null)
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, headerHeight: 0, factsHeight: 0, summaryHeight: 0 })
  const [isPastTitle, setIsPastTitle] = useState(false)
  const [isSummaryPinned, setIsSummaryPinned] = useState(false)

  function updateMetrics (changes) {
    metricsRef.current = { ...metricsRef.current, ...changes }
    const { offset, viewportHeight, headerHeight, factsHeight, summaryHeight } = metricsRef.current
    const pinnedTop = viewportHeight - summaryHeight
    const isBelowViewport = headerHeight + factsHeight - offset > pinnedTop
    const leavesHeadingVisible = pinnedTop >= galleryHeight + MIN_VISIBLE_HEADING_HEIGHT
    const isCompact = summaryHeight <= viewportHeight * MAX_PINNED_HEIGHT_RATIO
    setIsPastTitle(offset > headerHeight + TITLE_LINE_HEIGHT)
    setIsSummaryPinned(isBelowViewport && leavesHeadingVisible && isCompact)
  }

  const revealElement = useCallback((element, onRevealed) => {
    const scrollView = scrollRef.current
    element.measureLayout(scrollView.getInnerViewRef(), (left, top) => {
      const targetOffset = top - REVEAL_MARGIN
      if (targetOffset < metricsRef.current.offset) scrollView.scrollTo({ y: targetOffset, animated: false })
      onRevealed()
    })
  }, [])

  return {
    scrollRef,
    isPastTitle,
    isSummaryPinned,
    revealElement,
    handleScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    handleViewportLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    handleHeaderLayout: ({ nativeEvent }) => updateMetrics({ headerHeight: nativeEvent.layout.height }),
    handleFactsLayout: ({ nativeEvent }) => updateMetrics({ factsHeight: nativeEvent.layout.height }),
    handleSummaryLayout: ({ nativeEvent }) => updateMetrics({ summaryHeight: nativeEvent.layout.height })
  }
}
