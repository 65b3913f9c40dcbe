export function * watchDrafts () {}
