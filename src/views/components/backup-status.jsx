// Shows that a backup is being saved or restored, and then the outcome, until this component unmounts.

import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectBackup } from '#core/backup/selectors.js'
import { backupActions } from '#core/backup/slice.js'
import { describeBackupOutcome } from '#views/text/local-data.js'

import { Notice } from './notice.jsx'
import { Text } from './text.jsx'

const PROGRESS_TEXTS = { save: 'Preparing the backup…', restore: 'Opening the backup…' }

/** `children` show while there is no status. */
export function BackupStatus ({ children }) {
  const dispatch = useDispatch()
  const { operation, isRunning, outcome } = useSelector(selectBackup)
  useEffect(() => () => { dispatch(backupActions.dismissOutcome()) }, [dispatch])

  if (isRunning) return <Text role='status' variant='secondary' color='textSecondary'>{PROGRESS_TEXTS[operation]}</Text>
  return outcome ? <Notice {...describeBackupOutcome({ operation, outcome })} /> : children
}
