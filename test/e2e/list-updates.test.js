// A list that shrinks while it scrolls still has layout and scroll events in flight for its removed rows.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { createExampleAccount, startSession } from './flows/session.js'

const STEP_ARBITRARY = fc.record({
  query: fc.option(fc.constantFrom('', 'a', 'blue', 'blue mer', 'zzzz', 'the', 's'), { freq: 2 }),
  scrollPercentage: fc.nat(100),
  delayMs: fc.nat(20)
})

const { user } = await startSession({
  accounts: [createExampleAccount({ extraItemCount: 200 })],
  settings: { isMetered: true }
})
await user.connectAccount()

// Runs in the page, because Playwright's own input waits between actions.
function runSteps ({ listTestId, stepCount }) {
  const steps = fc.sample(STEP_ARBITRARY, { seed: 1, numRuns: stepCount, unbiased: true })
  return user.page.getByRole('searchbox').evaluate(async (input, { listTestId, steps }) => {
    const list = document.querySelector(`[data-testid=${listTestId}]`)
    for (const { query, scrollPercentage, delayMs } of steps) {
      if (query === null) {
        list.scrollTop = list.scrollHeight * scrollPercentage / 100
      } else {
        input.setRangeText(query, 0, input.value.length)
        input.dispatchEvent(new Event('input', { bubbles: true }))
      }
      await new Promise(resolve => setTimeout(resolve, delayMs))
    }
  }, { listTestId, steps })
}

test('typing while Collection scrolls with folder headers throws no error', async () => {
  await user.sortBy('Folder')
  await runSteps({ listTestId: 'release-list', stepCount: 60 })
  assert.deepEqual(user.errors, [])
})

test('typing while the search results scroll throws no error', async () => {
  await user.openTab('Search')
  await runSteps({ listTestId: 'result-list', stepCount: 200 })
  assert.deepEqual(user.errors, [])
})
