// The rows of Settings that open the exports and the backup.

import { StyleSheet } from 'react-native'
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

const DESCRIPTION = 'CSV files, an insurance report, and a backup of what Discogs doesn’t keep.'

function SheetRow ({ label, sheet }) {
  const { openSheet } = useSheet()
  return (
    <Touchable style={styles.row} onPress={() => openSheet(sheet)}>
      <Text style={styles.label}>{label}</Text>
      <Icon name='chevronRight' size={14} />
    </Touchable>
  )
}

export function DataSection () {
  const { openScreen } = useAppNavigation()
  const isExporting = useSelector(selectIsExporting)
  const exportSheet = <ExportSheet onOpenReport={() => openScreen(PATHS.report)} />
  return (
    <Section title='Your data' gap={0}>
      <SheetRow label={isExporting ? 'Preparing the export…' : 'Export and share'} sheet={exportSheet} />
      <Divider />
      <SheetRow label='Backup' sheet={<BackupSheet />} />
      <Note>{DESCRIPTION}</Note>
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  label: { flex: 1 }
})
