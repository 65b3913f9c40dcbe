// SQLite's OPFS pool admits one tab at a time, so the app starts only in the tab that holds this lock.

// A reloading page holds the lock for a moment longer, which is not worth a message.
const BLOCKED_DELAY_MS = 1000

/** Resolves when this tab holds the lock, which it keeps until it closes. Calls `onBlocked` if another tab holds it. */
export function acquireTabLock ({ onBlocked }) {
  const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS)
  return new Promise(resolve => {
    navigator.locks.request('sleevecase-database', () => {
      clearTimeout(timer)
      resolve()
      return new Promise(() => {})
    })
  })
}
