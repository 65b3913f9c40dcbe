// The swipeable, full-bleed image gallery. Only the visible page and its neighbours download their image.

import { memo, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { spacing } from '#styles/metrics.js'
import { Cover } from '#views/components/cover.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

export const Gallery = memo(function Gallery ({ coverUrl, imageUrls = [], title, width, height }) {
  const theme = useTheme()
  const scrollRef = useRef(null)
  const isMotionReduced = useReducedMotion()
  const [pageIndex, setPageIndex] = useState(0)
  // The first of imageUrls is the cover again, often under a URL that is not cached.
  const urls = [coverUrl || (imageUrls[0] ?? ''), ...imageUrls.slice(1)]
  const counterText = `${pageIndex + 1} / ${urls.length}`

  function handleScroll ({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / width)
    setPageIndex(Math.max(0, Math.min(urls.length - 1, nearestIndex)))
  }
  function showNextImage () {
    const nextIndex = (pageIndex + 1) % urls.length
    scrollRef.current.scrollTo({ x: nextIndex * width, animated: !isMotionReduced })
  }
  const getPageLabel = index => urls[index] ? `${title}, image ${index + 1} of ${urls.length}` : 'No cover art'

  return (
    <View style={{ height }}>
      <ScrollView
        ref={scrollRef}
        testID='gallery'
        horizontal
        pagingEnabled
        bounces={false}
        scrollsToTop={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {urls.map((url, index) => (
          <View key={index} accessible role='img' aria-label={getPageLabel(index)} style={[styles.page, { width }]}>
            {Math.abs(index - pageIndex) <= 1 && (
              <Cover
                url={url}
                size={height}
                contentFit={index === 0 ? 'cover' : 'contain'}
                placeholderTitle={index === 0 ? title : 'Image not saved yet'}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Touchable
          isRepeatable
          aria-label={`${counterText}, next image`}
          style={styles.counterTarget}
          onPress={showNextImage}
        >
          <Text variant='caption' style={[styles.counter, { backgroundColor: theme.surface }]}>{counterText}</Text>
        </Touchable>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  page: { alignItems: 'center' },
  counterTarget: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end', padding: spacing.sm },
  counter: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs }
})
