export function * watchFolders () {}
