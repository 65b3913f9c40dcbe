// The earlier versions of each account's collection and wantlist, for list pages that lag behind writes.

export function createListHistory ({ getNowMs }) {
  const versionsByAccount = new WeakMap()

  /** Assigns `changes` to `account`, and keeps the lists that it had until now. */
  function applyChanges (account, changes) {
    if (!versionsByAccount.has(account)) versionsByAccount.set(account, [])
    const { collection, wantlist } = account
    versionsByAccount.get(account).push({ collection, wantlist, replacedAtMs: getNowMs() })
    Object.assign(account, changes)
  }

  /** Returns `{ collection, wantlist }` as they were `lagMs` ago. */
  function getLaggingLists ({ account, lagMs }) {
    if (lagMs === 0) return account
    const timeMs = getNowMs() - lagMs
    return versionsByAccount.get(account)?.find(version => version.replacedAtMs > timeMs) ?? account
  }

  return { applyChanges, getLaggingLists }
}
