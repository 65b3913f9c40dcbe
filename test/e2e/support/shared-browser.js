// Shares a Chromium process between the environments of this process, so that consecutive test files launch it once.

import { chromium } from 'playwright-core'

const IDLE_TIMEOUT_MS = 2000

const entriesByOptions = new Map()

/** Returns `getBrowser()`, which launches it on first use, and `releaseBrowser()`. An unused browser closes. */
export function acquireBrowser (launchOptions) {
  const key = JSON.stringify(launchOptions)
  const entry = entriesByOptions.get(key) ?? { referenceCount: 0 }
  entriesByOptions.set(key, entry)
  entry.referenceCount++
  clearTimeout(entry.idleTimer)

  async function closeBrowser () {
    entriesByOptions.delete(key)
    await (await entry.browserPromise)?.close()
  }

  return {
    getBrowser: () => (entry.browserPromise ??= chromium.launch(launchOptions)),
    releaseBrowser () {
      if (--entry.referenceCount === 0) entry.idleTimer = setTimeout(closeBrowser, IDLE_TIMEOUT_MS)
    }
  }
}
