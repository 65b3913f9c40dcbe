// Says why the app is showing saved data only. It disappears when the cause does.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectAccountStatus } from '#core/account/selectors.js'
import { accountActions } from '#core/account/slice.js'
import { selectConnectionStatus } from '#core/api/selectors.js'
import { spacing } from '#styles/metrics.js'
import { TextButton } from '#views/components/button.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'

const CONNECTION_PROBLEMS = {
  expired: { cause: 'Sign-in expired', effect: 'showing what is saved', needsSignIn: true },
  offline: { cause: 'Offline', effect: 'showing what is saved on this phone' },
  unreachable: { cause: 'Can’t reach Sleevecase', effect: 'showing what is saved' },
  busy: { cause: 'Discogs is busy', effect: 'trying again shortly' }
}

/** Returns undefined while the app is online and signed in. */
export function selectConnectionProblem (state) {
  return CONNECTION_PROBLEMS[selectAccountStatus(state) === 'expired' ? 'expired' : selectConnectionStatus(state)]
}

/** `effect` replaces the default description of what the screen shows. */
export function ConnectivityNotice ({ effect }) {
  const theme = useTheme()
  const dispatch = useDispatch()
  const problem = useSelector(selectConnectionProblem)
  useAnnouncement(problem?.cause)
  if (!problem) return null

  const message = `${problem.cause} · ${effect ?? problem.effect}`
  return (
    <View role='status' style={[styles.banner, { backgroundColor: theme.surfaceSecondary }]}>
      <Text variant='caption' color='warning' style={styles.message}>{message}</Text>
      {problem.needsSignIn && (
        <TextButton label='Sign in' style={styles.action} onPress={() => dispatch(accountActions.startSignIn())} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { paddingHorizontal: 0 }
})
