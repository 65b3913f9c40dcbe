// The state of the backup operation.

export const selectBackup = state => state.backup

/** A wipe would cancel the backup that the user has just asked for. */
export const selectIsSavingBackup = ({ backup }) => backup.isRunning && backup.operation === 'save'
