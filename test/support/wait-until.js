// Polls for a condition, so that tests need no fixed delays.

import { setTimeout } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10

/** Resolves to the first truthy result of `getValue`, which may be asynchronous. */
export async function waitUntil (getValue, { timeoutMs = 20_000, description = String(getValue) } = {}) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs)
  while (true) {
    const value = await getValue()
    if (value) return value
    if (timeoutSignal.aborted) throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${description}`)
    await setTimeout(POLL_INTERVAL_MS)
  }
}

/** Repeats `runAssertions` until it does not throw. After the timeout it rejects with the last failure. */
export async function waitForAssertions (runAssertions) {
  let lastError
  await waitUntil(async () => {
    try {
      await runAssertions()
      return true
    } catch (error) {
      lastError = error
    }
  }).catch(() => { throw lastError })
}
