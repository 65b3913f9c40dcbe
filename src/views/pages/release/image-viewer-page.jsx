// The images of an open release at full screen, to read a label or a sleeve's back.

import { useRef, useState } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useParams, useSearchParams } from 'react-router-native'

import { selectRelease } from '#core/releases/selectors.js'
import { isolateText } from '#core/text/direction.js'
import { spacing } from '#styles/metrics.js'
import { darkTheme } from '#styles/themes.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { ThemeContext } from '#views/hooks/use-theme.js'
import { BottomBar, Screen } from '#views/layouts/screen.jsx'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

import { ZoomGallery } from './zoom-gallery.jsx'

/** The cover, which is saved for offline use, replaces the first image until that is on disk. */
function listImages ({ imageUrls = [], coverUrl }) {
  const [firstUrl = coverUrl, ...furtherUrls] = imageUrls
  return [{ url: firstUrl, fallbackUrl: coverUrl }, ...furtherUrls.map(url => ({ url, fallbackUrl: url }))]
}

function Pager ({ index, imageCount, onChange }) {
  const renderButton = ({ targetIndex, ...buttonProps }) => imageCount > 1 && (
    <IconButton
      icon='back'
      isRepeatable
      isDisabled={targetIndex < 0 || targetIndex >= imageCount}
      onPress={() => onChange(targetIndex)}
      {...buttonProps}
    />
  )
  return (
    <View style={styles.row}>
      {renderButton({ label: 'Previous image', targetIndex: index - 1 })}
      <Text variant='caption' color='textTertiary' style={styles.hint}>Pinch or double-tap to zoom</Text>
      {renderButton({ label: 'Next image', targetIndex: index + 1, style: styles.mirrored })}
    </View>
  )
}

export function ImageViewerPage () {
  const { goBack } = useAppNavigation()
  const releaseId = Number(useParams().releaseId)
  const [query] = useSearchParams()
  const release = useSelector(state => selectRelease(state, releaseId))
  const images = listImages({ imageUrls: release?.images, coverUrl: query.get('coverUrl') })
  const initialIndex = Number(query.get('index'))
  const [index, setIndex] = useState(initialIndex)
  const galleryRef = useRef(null)
  const titleRef = useAccessibilityFocus()
  const imageLabel = `Image ${index + 1} of ${images.length}`
  useAnnouncement(imageLabel)

  // While zoomed in, the same swipe pans to the image's top edge.
  function handleSwipe (direction) {
    if (direction === 'down' && galleryRef.current.getState().scale === 1) goBack()
  }
  return (
    <ThemeContext value={darkTheme}>
      <Screen testID='image-viewer'>
        <StatusBar barStyle='light-content' />
        <View collapsable={false} style={styles.fill} onAccessibilityEscape={goBack}>
          <View style={[styles.row, styles.header]}>
            <IconButton icon='close' label='Close images' onPress={goBack} />
            <Text ref={titleRef} role='heading' variant='bodyBold' numberOfLines={1} style={styles.fill}>
              {isolateText(release?.title)}
            </Text>
            <Text aria-hidden variant='secondary' color='textSecondary'>{`${index + 1} / ${images.length}`}</Text>
          </View>
          <ZoomGallery
            ref={galleryRef}
            images={images}
            label={imageLabel}
            initialIndex={initialIndex}
            onIndexChange={setIndex}
            onSwipe={handleSwipe}
          />
          <BottomBar>
            <Pager index={index} imageCount={images.length} onChange={value => galleryRef.current?.setIndex(value)} />
          </BottomBar>
        </View>
      </Screen>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: { paddingLeft: spacing.xs, paddingRight: spacing.md },
  hint: { flex: 1, textAlign: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] }
})
