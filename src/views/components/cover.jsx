// A square cover, rendered from the image cache's file. Being mounted gives its download the highest priority.

import { Image } from 'expo-image'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { useCachedImage } from '#views/hooks/use-cached-image.js'
import { useTheme } from '#views/hooks/use-theme.js'

import { Disc } from './disc.jsx'
import { Text } from './text.jsx'

/** `placeholderTitle` is shown under the disc when there is no image. `hasSmallDisc` makes room for it in a tile. */
export const Cover = memo(function Cover ({
  url, placeholderTitle, hasSmallDisc = false, size = '100%', contentFit = 'cover'
}) {
  const theme = useTheme()
  const { status, uri } = useCachedImage(url)
  const isReady = status === 'ready'

  return (
    <View aria-hidden style={[styles.cover, { width: size, backgroundColor: theme.surfaceSecondary }]}>
      {isReady && (
        <Image
          source={{ uri }}
          recyclingKey={url}
          cachePolicy='memory'
          contentFit={contentFit}
          accessibilityLabel=''
          style={StyleSheet.absoluteFill}
        />
      )}
      {!isReady && <Disc size={hasSmallDisc ? '36%' : '56%'} />}
      {!isReady && Boolean(placeholderTitle) && (
        <Text variant='caption' color='textTertiary' numberOfLines={2} allowFontScaling={false} style={styles.title}>
          {placeholderTitle}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  title: { maxWidth: '100%', marginTop: spacing.sm, paddingHorizontal: spacing.xs, textAlign: 'center' }
})
