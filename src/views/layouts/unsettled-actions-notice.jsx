// A line that stays for as long as a change is rejected or unconfirmed, and opens their list.

import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUnsettledActions } from '#core/writes/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { summarizeUnsettledActions } from '#views/text/writes.js'

/** With `releaseId`, it counts only the changes to that release. */
export function UnsettledActionsNotice ({ releaseId }) {
  const theme = useTheme()
  const { openScreen } = useAppNavigation()
  const actions = useSelector(selectUnsettledActions).filter(action => !releaseId || action.releaseId === releaseId)
  if (actions.length === 0) return null

  const colors = { backgroundColor: theme.surfaceSecondary, borderColor: theme.border }
  return (
    <Touchable style={[styles.notice, colors]} onPress={() => openScreen(PATHS.settings)}>
      <Text variant='caption' color='warning' style={styles.message}>{summarizeUnsettledActions(actions)}</Text>
      <Text variant='button' color='accent'>Review</Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1
  },
  message: { flex: 1, paddingVertical: spacing.sm }
})
