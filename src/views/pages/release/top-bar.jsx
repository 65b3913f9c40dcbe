// The back control over the cover. A tint under the status bar keeps it legible on any artwork.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FADE_DURATION_MS, spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

export function TopBar ({ title, isOpaque }) {
  const { surface: backgroundColor, border: borderColor } = useTheme()
  const { goBack } = useAppNavigation()
  const topInset = useSafeAreaInsets().top
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }) }))

  return (
    <View style={[styles.bar, !isOpaque && styles.transparentBar, { paddingTop: topInset + spacing.sm }]}>
      <View style={[styles.statusBarTint, { height: topInset, backgroundColor }]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor, borderColor }, fadeStyle]} />
      <IconButton icon='back' label='Back' style={{ backgroundColor }} onPress={goBack} />
      {isOpaque && <Text aria-hidden variant='bodyBold' numberOfLines={1} style={styles.title}>{title}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  transparentBar: { pointerEvents: 'box-none' },
  statusBarTint: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.75 },
  background: { borderBottomWidth: 1, pointerEvents: 'none' },
  title: { flex: 1 }
})
