// Release Detail. It paints from the summary at once, in the cover's colours, and fills in as the rest arrives.

import { memo, useEffect, useMemo, useState } from 'react'
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import {
  selectHasReadStoredDetail, selectPalette, selectRelease, selectReleaseDetail
} from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { createCoverTheme } from '#styles/cover-theme.js'
import { contentColumn, MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { DataCredit } from '#views/components/data-credit.jsx'
import { ScreenScrollView } from '#views/components/screen-scroll-view.jsx'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'
import { Screen } from '#views/layouts/screen.jsx'
import { UnsettledActionsNotice } from '#views/layouts/unsettled-actions-notice.jsx'
import { useIsScreenFocused } from '#views/navigation/use-app-navigation.js'

import { ActionBar } from './action-bar.jsx'
import { CommunitySection } from './community-section.jsx'
import { DetailPlaceholder } from './detail-placeholder.jsx'
import { Gallery } from './gallery.jsx'
import { OwnershipSections } from './ownership-sections.jsx'
import { PressingNotes } from './pressing-notes.jsx'
import { PriceSection } from './price-section.jsx'
import { ReleaseHeading } from './release-heading.jsx'
import { TopBar } from './top-bar.jsx'
import { TracklistSection } from './tracklist-section.jsx'

const MAX_GALLERY_HEIGHT_RATIO = 0.58

const ReleaseSections = memo(function ReleaseSections ({ release, detail }) {
  // The sections below the tracklist wait for the stored detail, so they are rendered and positioned once.
  const hasReadStoredDetail = useSelector(state => selectHasReadStoredDetail(state, release.id))
  return (
    <View style={styles.sections}>
      <ReleaseHeading release={release} />
      {detail ? <TracklistSection tracklist={detail.tracklist} /> : <DetailPlaceholder releaseId={release.id} />}
      {hasReadStoredDetail && (
        <>
          <CommunitySection have={release.have} want={release.want} isFromMirror={release.isFromMirror} />
          <PriceSection release={release} />
          <OwnershipSections release={release} />
          {detail && <PressingNotes detail={detail} />}
          <DataCredit pageType='release' releaseId={release.id} />
        </>
      )}
    </View>
  )
})

export function ReleasePage () {
  const dispatch = useDispatch()
  const releaseId = Number(useParams().releaseId)
  const knownRelease = useSelector(state => selectRelease(state, releaseId))
  const detail = useSelector(state => selectReleaseDetail(state, releaseId))
  // A sync can delete the summary while the screen is open.
  const [initialRelease] = useState(knownRelease)
  const release = knownRelease ?? initialRelease

  const appTheme = useTheme()
  const coverPalette = useSelector(state => selectPalette(state, releaseId))
  const theme = useMemo(
    () => coverPalette ? createCoverTheme({ coverPalette, prefersDark: appTheme.isDark }) : appTheme,
    [appTheme, coverPalette]
  )

  const isFocused = useIsScreenFocused()
  const insets = useSafeAreaInsets()
  const windowSize = useWindowDimensions()
  const width = windowSize.width - insets.left - insets.right
  const galleryHeight = Math.min(width, Math.round(windowSize.height * MAX_GALLERY_HEIGHT_RATIO))
  const [isPastGallery, setIsPastGallery] = useState(false)
  const galleryEndOffset = galleryHeight - MIN_TOUCH_SIZE
  const handleScroll = ({ nativeEvent }) => setIsPastGallery(nativeEvent.contentOffset.y > galleryEndOffset)

  useEffect(() => {
    dispatch(releaseActions.openRelease({ releaseId }))
    return () => { dispatch(releaseActions.closeRelease({ releaseId })) }
  }, [dispatch, releaseId])

  return (
    <ThemeContext value={theme}>
      <Screen testID='release-screen'>
        {isFocused && <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />}
        <View style={styles.content}>
          <TopBar title={release.title} isOpaque={isPastGallery} />
          <ScreenScrollView testID='release-scroll' scrollEventThrottle={32} onScroll={handleScroll}>
            <Gallery
              coverUrl={initialRelease.coverUrl}
              imageUrls={detail?.images}
              title={release.title}
              width={width}
              height={galleryHeight}
            />
            <ReleaseSections release={release} detail={detail} />
          </ScreenScrollView>
        </View>
        <UnsettledActionsNotice releaseId={releaseId} />
        <ActionBar release={release} detail={detail} />
      </Screen>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  sections: { ...contentColumn, gap: spacing.md, padding: spacing.md }
})
