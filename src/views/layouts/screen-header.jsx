// A screen's title row, with its back control and icon buttons.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAccessibilityFocus } from '#views/hooks/use-accessibility-focus.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

const SCREEN_TITLE_PROPS = { variant: 'title', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }
const NAME_TITLE_PROPS = { variant: 'bodyBold', numberOfLines: 2 }

/**
 * `leadingButton` holds the props of the IconButton that leaves the screen.
 * With `isNameTitle`, `title` is the name of a record or an artist and keeps its case.
 */
export function ScreenHeader ({ title, subtitle, isNameTitle = false, leadingButton, children }) {
  const titleRef = useAccessibilityFocus()
  return (
    <View style={[styles.header, !leadingButton && styles.indented]}>
      {leadingButton && <IconButton icon='back' label='Back' {...leadingButton} />}
      <View style={styles.titles}>
        <Text
          ref={leadingButton ? titleRef : null}
          role='heading'
          {...(isNameTitle ? NAME_TITLE_PROPS : SCREEN_TITLE_PROPS)}
          style={[styles.title, !isNameTitle && styles.upperCase]}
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
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  indented: { paddingLeft: spacing.md },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  upperCase: { textTransform: 'uppercase' }
})
