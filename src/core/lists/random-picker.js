// Picks a random entry without repeating a release until every release in the view has been picked.

/** The pick history persists across changes of the view. */
export function createRandomPicker () {
  const pickedReleaseIds = new Set()
  let lastReleaseId = null

  // The last pick of one cycle is not the first of the next, unless it is the only release.
  function startCycle (entries) {
    entries.forEach(entry => pickedReleaseIds.delete(entry.release.id))
    const candidates = entries.filter(entry => entry.release.id !== lastReleaseId)
    return candidates.length > 0 ? candidates : entries
  }

  return function pickEntry (rows) {
    const entries = rows.filter(row => !row.isHeader)
    if (entries.length === 0) return null
    const unpickedEntries = entries.filter(entry => !pickedReleaseIds.has(entry.release.id))
    const candidates = unpickedEntries.length > 0 ? unpickedEntries : startCycle(entries)
    const entry = candidates[Math.floor(Math.random() * candidates.length)]
    lastReleaseId = entry.release.id
    pickedReleaseIds.add(lastReleaseId)
    return entry
  }
}
