// The opt-out for crash reports.

import { StyleSheet, Switch, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsDiagnosticsOn } from '#core/settings/selectors.js'
import { settingsActions } from '#core/settings/slice.js'
import { MIN_TOUCH_SIZE, spacing } from '#styles/metrics.js'
import { lightTheme } from '#styles/themes.js'
import { Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const SWITCH_LABEL = 'Send anonymous crash reports'

export function CrashReportsSection () {
  const theme = useTheme()
  const dispatch = useDispatch()
  const isDiagnosticsOn = useSelector(selectIsDiagnosticsOn)
  return (
    <Section title='Diagnostics' gap={0}>
      <View style={styles.row}>
        <Text aria-hidden variant='secondary' style={styles.label}>{SWITCH_LABEL}</Text>
        <Switch
          accessibilityLabel={SWITCH_LABEL}
          value={isDiagnosticsOn}
          trackColor={{ false: theme.textTertiary, true: theme.accent }}
          thumbColor={lightTheme.surface}
          activeThumbColor={lightTheme.surface}
          onValueChange={isEnabled => dispatch(settingsActions.setDiagnostics({ isEnabled }))}
        />
      </View>
      <Note>A report says where the app crashed. It never holds your records, searches or user name.</Note>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 }
})
