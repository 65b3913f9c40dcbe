export const selectBackup = state => state.backup
