export function * watchBackup () {}
