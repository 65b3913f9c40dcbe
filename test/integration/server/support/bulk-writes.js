// Sends writes as the app's bulk progress does, for the backend's tests and benchmarks.

import pLimit from 'p-limit'

const APP_CONCURRENCY = 2
// No divisor of the rate limit's window, so that the scans meet every phase of it.
const SCAN_INTERVAL_MS = 21_300

/** Returns a request function that waits for Retry-After and repeats after a 429. */
export function addRetries ({ sendRequest, advanceTime }) {
  return async (...requestArguments) => {
    while (true) {
      const response = await sendRequest(...requestArguments)
      if (response.status !== 429) return response
      await advanceTime(response.headers['retry-after'] * 1000)
    }
  }
}

/** Applies `changes` to each of `copies` at list priority, and resolves to the statuses. */
export async function editCopies ({ sendRequest, advanceTime, copies, changes, concurrency = APP_CONCURRENCY }) {
  const sendWithRetries = addRetries({ sendRequest, advanceTime })
  const limitConcurrency = pLimit(concurrency)
  return limitConcurrency.map(copies, async ({ instanceId, releaseId, folderId }) => {
    const path = `/collection/${instanceId}?releaseId=${releaseId}&folderId=${folderId}&priority=list`
    const { status } = await sendWithRetries('PATCH', path, { body: changes })
    return status
  })
}

/** Looks up `barcode` at intervals until `task` settles. Resolves to `{ itemCount, durationMs }` of each. */
export async function runScansDuring ({ task, sendRequest, barcode, clock, advanceTime }) {
  const taskEnd = new AbortController()
  Promise.allSettled([task]).then(() => taskEnd.abort())
  const scans = []
  while (!taskEnd.signal.aborted) {
    const startMs = clock.now()
    const { body: { itemCount } } = await sendRequest('GET', `/barcode/${barcode}`)
    scans.push({ itemCount, durationMs: clock.now() - startMs })
    await advanceTime(SCAN_INTERVAL_MS)
  }
  return scans
}
