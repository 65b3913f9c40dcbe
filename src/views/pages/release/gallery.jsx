// The swipeable, full-bleed image gallery. Only the visible page and its neighbours download their image.

import { useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { generatePath } from 'react-router-native'

import { Cover } from '#views/components/cover.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useCachedImage } from '#views/hooks/use-cached-image.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

// Longer than the start of a swipe, which must not dim the sleeve.
const PRESS_DELAY_MS = 130

/** A release can open with a thumbnail or without a cover. The first cover stays until a later one is on disk. */
function useCoverUrl ({ coverUrl }) {
  const [initialUrl] = useState(coverUrl)
  return useCachedImage(coverUrl).status === 'ready' ? coverUrl : initialUrl || coverUrl
}

/** Returns the state that Gallery and ImageCounter share. */
export function useGallery ({ release, detail, width }) {
  const scrollRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  const [pageIndex, setPageIndex] = useState(0)
  // The first of the detail's images is the cover again, often under a URL that is not cached.
  const urls = [useCoverUrl(release), ...detail?.images.slice(1) ?? []]

  function handleScroll ({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width)
    setPageIndex(Math.max(0, Math.min(urls.length - 1, nearestIndex)))
  }
  function showNextImage () {
    const nextIndex = (pageIndex + 1) % urls.length
    scrollRef.current.scrollTo({ x: nextIndex * width, animated: !isMotionReduced })
  }
  return { scrollRef, urls, pageIndex, handleScroll, showNextImage }
}

export function ImageCounter ({ gallery: { urls, pageIndex, showNextImage } }) {
  if (urls.length < 2) return null
  const counterText = `${pageIndex + 1} / ${urls.length}`
  return (
    <Touchable isRepeatable aria-label={`${counterText}, next image`} style={styles.counter} onPress={showNextImage}>
      <Text variant='secondary' color='textSecondary'>{counterText}</Text>
    </Touchable>
  )
}

export function Gallery ({ gallery: { scrollRef, urls, pageIndex, handleScroll }, release, width, height }) {
  const { openScreen } = useAppNavigation()
  const [coverUrl] = urls
  const openViewer = index => openScreen(generatePath(PATHS.images, { releaseId: release.id }), { index, coverUrl })

  function renderImage (url, index) {
    const isCover = index === 0
    const cover = (
      <Cover
        url={url}
        size={height}
        contentFit={isCover ? 'cover' : 'contain'}
        placeholderTitle={isCover ? release.title : 'Image not saved yet'}
      />
    )
    if (!url) return <View accessible role='img' aria-label='No cover art'>{cover}</View>
    return (
      <Touchable
        aria-label={`Enlarge image ${index + 1} of ${urls.length}`}
        unstable_pressDelay={PRESS_DELAY_MS}
        onPress={() => openViewer(index)}
      >
        {cover}
      </Touchable>
    )
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID='gallery'
      horizontal
      pagingEnabled
      bounces={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={handleScroll}
    >
      {urls.map((url, index) => (
        <View key={index} style={[styles.page, { width, height }]}>
          {Math.abs(index - pageIndex) <= 1 && renderImage(url, index)}
        </View>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { alignItems: 'center' },
  counter: { alignItems: 'flex-end', justifyContent: 'center' }
})
