// The add and remove actions, fixed below the scrolling content. Without a connection it says why they are disabled.

import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { COMPACT_MAX_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useReleaseActions } from '#views/hooks/use-release-actions.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { ConnectivityNotice } from '#views/layouts/connectivity-notice.jsx'
import { BottomBar } from '#views/layouts/screen.jsx'

import { formatDetailDate } from './pressing-notes.jsx'

function ActionButton ({ action: { label, onPress }, isPrimary = false, isDisabled }) {
  const theme = useTheme()
  const colors = isPrimary
    ? { backgroundColor: theme.accent, borderColor: theme.accent }
    : { borderColor: theme.border }
  return (
    <Touchable isDisabled={isDisabled} style={[styles.button, colors]} onPress={onPress}>
      <Text
        variant='captionBold'
        color={isPrimary ? 'surface' : 'text'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

export function ActionBar ({ release, detail }) {
  const { addCopy, removeCopy, toggleWant, isDisabled } = useReleaseActions(release)
  return (
    <>
      <ConnectivityNotice effect={detail && `cached on ${formatDetailDate(detail)}`} />
      <BottomBar>
        <View style={styles.buttons}>
          <ActionButton action={addCopy} isPrimary={!removeCopy} isDisabled={isDisabled} />
          {removeCopy && <ActionButton action={removeCopy} isDisabled={isDisabled} />}
          <ActionButton action={toggleWant} isDisabled={isDisabled} />
        </View>
      </BottomBar>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  button: { flex: 1, minHeight: 48, justifyContent: 'center', padding: spacing.xs, borderWidth: 1 },
  label: { textAlign: 'center' }
})
