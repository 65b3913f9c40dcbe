// The back control. It floats over the cover, and becomes a title bar once the cover has scrolled away.

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { FADE_DURATION_MS, MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { darkTheme } from '#styles/themes.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { ThemeContext, useTheme } from '#views/hooks/use-theme.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

const BACKING_INSET = 6
const BACKING_SIZE = MIN_TOUCH_SIZE - 2 * BACKING_INSET

export function TopBar ({ title, isOpaque }) {
  const theme = useTheme()
  const { goBack } = useAppNavigation()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }) }))
  const barColors = { backgroundColor: theme.surface, borderColor: theme.border }

  return (
    <View style={[styles.bar, !isOpaque && styles.transparentBar]}>
      <View style={styles.buttonBacking} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, barColors, fadeStyle]} />
      <ThemeContext value={isOpaque ? theme : darkTheme}>
        <IconButton icon='back' label='Back' onPress={goBack} />
      </ThemeContext>
      {isOpaque && <Text aria-hidden variant='bodyBold' numberOfLines={1} style={styles.title}>{title}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md
  },
  transparentBar: { pointerEvents: 'box-none' },
  buttonBacking: {
    position: 'absolute',
    left: BACKING_INSET,
    top: BACKING_INSET,
    width: BACKING_SIZE,
    height: BACKING_SIZE,
    backgroundColor: darkTheme.scrim,
    opacity: 0.6
  },
  background: { borderBottomWidth: 1, pointerEvents: 'none' },
  title: { flex: 1 }
})
