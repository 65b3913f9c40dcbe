// Visits every screen in the hardest layout: text at 200% in a window of 320 px.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import axe from 'axe-core'

import { doubleFontSizes, findClippedTexts, findSmallControls } from './flows/layout-checks.js'
import { createExampleAccount, startSession } from './flows/session.js'
import { visitScreens } from './flows/visit-screens.js'

const { user, catalogue } = await startSession({
  accounts: [createExampleAccount({ extraItemCount: 45 })],
  width: 320,
  hasMirror: true,
  settings: { isPurchaseLocked: true }
})

async function findSeriousViolations () {
  // An inert screen is checked when it is in front.
  const { violations } = await window.axe.run({ exclude: '[inert]' }, {
    resultTypes: ['violations'],
    iframes: false,
    // These are slow. The first two have moderate impact, and the third needs `!important`, which the app cannot set.
    rules: {
      region: { enabled: false },
      'landmark-one-main': { enabled: false },
      'avoid-inline-spacing': { enabled: false }
    },
    // The doubled text must reach the contrast ratio of normal text.
    checks: { 'color-contrast': { options: { largeTextPt: Infinity, boldTextPt: Infinity } } }
  })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

test('no screen has clipped text, a serious axe-core violation or a control under 44 px high', async () => {
  const findings = []
  await user.getControl('button', 'Buy').waitFor()
  await user.page.evaluate(axe.source)
  await user.page.evaluate(doubleFontSizes)
  await visitScreens({
    user,
    catalogue,
    async onScreen (name) {
      for (const findProblems of [findClippedTexts, findSeriousViolations, findSmallControls]) {
        findings.push(...(await user.page.evaluate(findProblems)).map(problem => `${name}: ${problem}`))
      }
    }
  })
  assert.deepEqual(findings, [])
})
