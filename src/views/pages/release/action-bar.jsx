// One primary action and More, fixed below the scrolling content. Without a connection it says why writes are disabled.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { BottomBar } from '#views/layouts/screen.jsx'
import { NavigationContext, useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { useSheet } from '#views/sheets/use-sheet.js'

import { MoreSheet } from './more-sheet.jsx'
import { formatDetailDate } from './pressing-notes.jsx'
import { useEditActions } from './use-edit-actions.jsx'

// Wraps "Add to wantlist" as well as "Add to collection", so that the two buttons look alike at every width.
const TWO_LINE_LABEL_WIDTH = 110

function ActionButton ({ label, isPrimary = false, isCompact = false, hasTwoLines = false, isDisabled, onPress }) {
  const theme = useTheme()
  const colors = isPrimary
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { borderColor: theme.border }
  const style = [styles.button, isCompact ? styles.compactButton : styles.wideButton, colors]
  return (
    <Touchable isDisabled={isDisabled} style={style} onPress={onPress}>
      <Text
        variant='button'
        color={isPrimary ? 'surface' : 'text'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, hasTwoLines && styles.twoLineLabel]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

export function ActionBar ({ release, detail }) {
  const navigation = useAppNavigation()
  const { openSheet } = useSheet()
  const { addCopy, toggleWant, isDisabled } = useReleaseActions(release)
  const { editCopy, editWant } = useEditActions(release)
  const isListed = Boolean(editCopy || editWant)

  // Sheets are rendered outside the router.
  function openMore () {
    openSheet(<NavigationContext value={navigation}><MoreSheet release={release} /></NavigationContext>)
  }
  return (
    <>
      <ConnectivityNotice effect={detail && `cached on ${formatDetailDate(detail)}`} />
      <BottomBar>
        <View testID='release-actions' style={styles.buttons}>
          <ActionButton label='More' isCompact={!isListed} onPress={openMore} />
          {!isListed && <ActionButton {...toggleWant} hasTwoLines isDisabled={isDisabled} />}
          <ActionButton {...(editCopy || addCopy)} isPrimary hasTwoLines={!isListed} isDisabled={isDisabled} />
        </View>
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { minHeight: 48, alignItems: 'center', justifyContent: 'center', padding: spacing.xs, borderWidth: 1 },
  wideButton: { flex: 1 },
  compactButton: { paddingHorizontal: spacing.md },
  label: { maxWidth: '100%', textAlign: 'center' },
  twoLineLabel: { width: TWO_LINE_LABEL_WIDTH }
})
