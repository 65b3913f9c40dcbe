// Saves and restores the backup of value history and target prices.

import { useDispatch, useSelector } from 'react-redux'

import { selectCanBackUp, selectLocalDataCounts } from '#core/account/local-data.js'
import { selectBackup } from '#core/backup/selectors.js'
import { backupActions } from '#core/backup/slice.js'
import { BackupStatus } from '#views/components/backup-status.jsx'
import { FieldRow, Section } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'
import { Sheet } from '#views/sheets/sheet.jsx'
import { formatCount, formatQuantity } from '#views/text/counts.js'

const EXPLANATION = 'Discogs doesn’t keep your value history or target prices. Save them to a file before you ' +
  'change phones. Restoring adds to what is here and keeps whichever is newer.'

export function BackupSheet () {
  const dispatch = useDispatch()
  const { valueDayCount, targetPriceCount } = useSelector(selectLocalDataCounts)
  const { isRunning } = useSelector(selectBackup)
  const canSave = useSelector(selectCanBackUp) && !isRunning
  const restoreBackup = () => dispatch(backupActions.restoreBackup())
  const saveBackup = () => dispatch(backupActions.saveBackup())
  const buttons = [
    { label: 'Restore', isDisabled: isRunning, onPress: restoreBackup },
    { label: 'Save backup', variant: 'primary', isDisabled: !canSave, onPress: saveBackup }
  ]
  return (
    <Sheet title='Backup' buttons={buttons}>
      <BackupStatus><Text variant='secondary' color='textSecondary'>{EXPLANATION}</Text></BackupStatus>
      <Section title='On this phone'>
        <FieldRow label='Value history' value={formatQuantity(valueDayCount, 'day')} />
        <FieldRow label='Target prices' value={formatCount(targetPriceCount)} />
      </Section>
    </Sheet>
  )
}
