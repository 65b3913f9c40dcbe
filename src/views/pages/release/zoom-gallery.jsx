// The images of the full-screen viewer: a swipe changes the image, and a pinch or a double tap zooms.

import { Image } from 'expo-image'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { fitContainer, Gallery } from 'react-native-zoom-toolkit'

import { spacing } from '#styles/metrics.js'
import { Disc } from '#views/components/disc.jsx'
import { Text } from '#views/components/text.jsx'
import { useCachedImage } from '#views/hooks/use-cached-image.js'

const MAX_SCALE = 4
// The visible image and its two neighbours.
const MOUNTED_IMAGE_COUNT = 3

function FittedImage ({ image: { url, fallbackUrl }, containerSize }) {
  const fullImage = useCachedImage(url)
  const fallbackImage = useCachedImage(fallbackUrl)
  const [aspectRatio, setAspectRatio] = useState(1)
  // The gallery limits panning to the size of this view, so the view has the size of the image itself.
  const size = fitContainer(aspectRatio, containerSize)
  const uri = [fullImage, fallbackImage].find(({ status }) => status === 'ready')?.uri
  if (!uri) {
    return (
      <View style={[styles.placeholder, size]}>
        <Disc size='40%' />
        <Text variant='secondary' color='textSecondary' style={styles.message}>
          {fullImage.status === 'pending' ? 'Loading image…' : 'Image not saved yet'}
        </Text>
      </View>
    )
  }
  return (
    <Image
      source={{ uri }}
      cachePolicy='memory'
      contentFit='contain'
      allowDownscaling={false}
      accessibilityLabel=''
      style={size}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  )
}

/** Each of `images` is `{ url, fallbackUrl }`. `galleryProps` go to the Gallery of react-native-zoom-toolkit. */
export function ZoomGallery ({ images, label, ...galleryProps }) {
  const [containerSize, setContainerSize] = useState(null)
  const renderImage = useCallback(image => <FittedImage image={image} containerSize={containerSize} />, [containerSize])
  const handleLayout = ({ nativeEvent: { layout: { width, height } } }) => setContainerSize({ width, height })
  return (
    <View accessible role='img' aria-label={label} style={styles.container} onLayout={handleLayout}>
      {containerSize && (
        <Gallery
          data={images}
          keyExtractor={(image, index) => `${index}:${image.url}`}
          renderItem={renderImage}
          gap={spacing.md}
          maxScale={MAX_SCALE}
          windowSize={MOUNTED_IMAGE_COUNT}
          tapOnEdgeToItem={false}
          {...galleryProps}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  message: { textAlign: 'center' }
})
