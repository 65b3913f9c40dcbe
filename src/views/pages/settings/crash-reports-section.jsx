// The opt-out for crash reports.

import { StyleSheet, Switch, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsDiagnosticsOn } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { spacing } from '#styles/metrics.js'
import { lightTheme } from '#styles/themes.js'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

export function CrashReportsSection () {
  const theme = useTheme()
  const dispatch = useDispatch()
  const isDiagnosticsOn = useSelector(selectIsDiagnosticsOn)
  const toggleDiagnostics = () => dispatch(settingsActions.setDiagnostics({ isEnabled: !isDiagnosticsOn }))
  return (
    <Section title='Diagnostics' gap={0}>
      <Touchable role='switch' aria-checked={isDiagnosticsOn} style={styles.row} onPress={toggleDiagnostics}>
        <Text variant='secondary' style={styles.label}>Send anonymous crash reports</Text>
        {/* The row takes the press, because a Switch reports no tap for the double tap guard. */}
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={isDiagnosticsOn}
            trackColor={{ false: theme.textTertiary, true: theme.accent }}
            thumbColor={lightTheme.surface}
            activeThumbColor={lightTheme.surface}
          />
        </View>
      </Touchable>
      <Note>A report says where the app crashed. It never holds your records, searches or user name.</Note>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  indicator: { pointerEvents: 'none' }
})
