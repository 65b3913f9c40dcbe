// The top bar and the scrolling part of Release Detail.
// While a long heading pushes the summary below the viewport, a copy of the summary is pinned to the bottom edge.

import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ScreenScrollView } from '#views/components/screen-scroll-view.jsx'
import { Divider } from '#views/components/section.jsx'

import { Gallery, ImageCounter, useGallery } from './gallery.jsx'
import { OwnershipSummary } from './ownership-summary.jsx'
import { ArtistLine, ReleaseFacts } from './release-heading.jsx'
import { ReleaseSections } from './release-sections.jsx'
import { TopBar } from './top-bar.jsx'
import { RevealElementContext, useReleaseScroll } from './use-release-scroll.js'

const MAX_GALLERY_HEIGHT_RATIO = 0.58

export function ReleaseContent ({ release, detail }) {
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const width = windowSize.width - insets.left - insets.right
  const galleryHeight = Math.min(width, Math.round(windowSize.height * MAX_GALLERY_HEIGHT_RATIO))
  const gallery = useGallery({ release, detail, width })
  const scroll = useReleaseScroll({ galleryHeight })
  const summary = <OwnershipSummary release={release} />

  return (
    <>
      <TopBar title={scroll.isPastTitle ? release.title : null}><ImageCounter gallery={gallery} /></TopBar>
      <View style={styles.viewport} onLayout={scroll.handleViewportLayout}>
        <ScreenScrollView ref={scroll.scrollRef} testID='release-scroll' onScroll={scroll.handleScroll}>
          <View onLayout={scroll.handleHeaderLayout}>
            <Gallery gallery={gallery} release={release} width={width} height={galleryHeight} />
            <ArtistLine release={release} />
          </View>
          <View onLayout={scroll.handleFactsLayout}><ReleaseFacts release={release} /></View>
          <View onLayout={scroll.handleSummaryLayout}>{summary}</View>
          <RevealElementContext value={scroll.revealElement}>
            <ReleaseSections release={release} detail={detail} />
          </RevealElementContext>
        </ScreenScrollView>
        {scroll.isSummaryPinned && <View aria-hidden style={styles.pinnedSummary}><Divider />{summary}</View>}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  pinnedSummary: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' }
})
