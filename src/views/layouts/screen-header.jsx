// A screen's title row, with its back control and icon buttons.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

/** `leadingButton` holds the props of the IconButton that leaves the screen. */
export function ScreenHeader ({ title, subtitle, leadingButton, children }) {
  const titleRef = useAccessibilityFocus()
  return (
    <View style={[styles.header, !leadingButton && styles.indented]}>
      {leadingButton && <IconButton icon='back' label='Back' {...leadingButton} />}
      <View style={styles.titles}>
        <Text
          ref={leadingButton ? titleRef : null}
          role='heading'
          variant='title'
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text testID='screen-subtitle' variant='caption' color='textTertiary'>{subtitle}</Text>}
      </View>
      {children}
    </View>
  )
}

/** The header of a tab, which always offers the scanner and the settings. */
export function TabHeader ({ children, ...headerProps }) {
  const { openScreen } = useAppNavigation()
  return (
    <ScreenHeader {...headerProps}>
      {children}
      <IconButton icon='scan' label='Scan a barcode' onPress={() => openScreen(PATHS.scanner)} />
      <IconButton icon='settings' label='Settings' onPress={() => openScreen(PATHS.settings)} />
    </ScreenHeader>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  indented: { paddingLeft: spacing.md },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexShrink: 1, textTransform: 'uppercase' }
})
