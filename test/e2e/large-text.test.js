import assert from 'node:assert/strict'
import { test } from 'node:test'

import { doubleFontSizes, findClippedTexts } from './flows/layout-checks.js'
import { startSession } from './flows/session.js'
import { visitScreens } from './flows/visit-screens.js'

const { user, catalogue } = await startSession({
  width: 320,
  colorScheme: 'dark',
  hasMirror: true,
  settings: { isPurchaseLocked: true }
})

test('no screen clips text at 200% in a window of 320 px', async () => {
  const findings = []
  await user.getControl('button', 'Buy').waitFor()
  await user.page.evaluate(doubleFontSizes)
  await visitScreens({
    user,
    catalogue,
    async onScreen (name) {
      const clippedTexts = await user.page.evaluate(findClippedTexts)
      findings.push(...clippedTexts.map(text => `${name}: ${text}`))
    }
  })
  assert.deepEqual(findings, [])
})
