// The rows of Settings that open the exports and the backup.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsExporting } from '#core/export/selectors.js'
import { spacing } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Divider, Note, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Touchable } from '#views/components/touchable.jsx'
import { PATHS } from '#views/navigation/paths.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'
import { useSheet } from '#views/sheets/use-sheet.js'

import { BackupSheet } from './backup-sheet.jsx'
import { ExportSheet } from './export-sheet.jsx'

function SheetRow ({ label, description, sheet }) {
  const { openSheet } = useSheet()
  return (
    <Touchable aria-label={label} accessibilityHint={description} style={styles.row} onPress={() => openSheet(sheet)}>
      <View style={styles.labels}>
        <Text variant='secondaryBold'>{label}</Text>
        <Note>{description}</Note>
      </View>
      <Icon name='chevronRight' color='textSecondary' size={14} />
    </Touchable>
  )
}

export function DataSection () {
  const { openScreen } = useAppNavigation()
  const isExporting = useSelector(selectIsExporting)
  return (
    <Section title='Your data'>
      <SheetRow
        label='Export and share'
        description={isExporting ? 'Preparing…' : 'CSV, wantlist, insurance report'}
        sheet={<ExportSheet onOpenReport={() => openScreen(PATHS.report)} />}
      />
      <Divider />
      <SheetRow label='Backup' description='Value history and target prices' sheet={<BackupSheet />} />
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: spacing.xxs }
})
