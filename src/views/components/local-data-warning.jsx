// Lists what a wipe would delete permanently, and offers the backup first.

import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectCanBackUp, selectLocalDataCounts } from '#core/account/local-data.js'
import { selectBackup } from '#core/backup/selectors.js'
import { backupActions } from '#core/backup/slice.js'
import { spacing } from '#styles/metrics.js'
import { listLocalData } from '#views/text/local-data.js'

import { BackupStatus } from './backup-status.jsx'
import { Button } from './button.jsx'
import { Note, Section } from './section.jsx'
import { Text } from './text.jsx'

function BackupOffer ({ variant }) {
  const dispatch = useDispatch()
  const { isRunning } = useSelector(selectBackup)
  const saveBackup = () => dispatch(backupActions.saveBackup())
  return (
    <View style={styles.offer}>
      <Button variant={variant} label='Save a backup first' isDisabled={isRunning} onPress={saveBackup} />
      <BackupStatus><Note>It holds only value history and target prices.</Note></BackupStatus>
    </View>
  )
}

export function LocalDataWarning ({ backupButtonVariant }) {
  const descriptions = listLocalData(useSelector(selectLocalDataCounts))
  const canBackUp = useSelector(selectCanBackUp)
  if (descriptions.length === 0) return null
  return (
    <>
      <Section title='You would lose' gap={spacing.xs}>
        {descriptions.map(text => <Text key={text} testID='local-data' variant='secondaryBold'>{text}</Text>)}
      </Section>
      {canBackUp && <BackupOffer variant={backupButtonVariant} />}
    </>
  )
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm }
})
