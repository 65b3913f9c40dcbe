import assert from 'node:assert/strict'
import { test } from 'node:test'

import axe from 'axe-core'

import { findSmallControls } from './flows/layout-checks.js'
import { createExampleAccount, startSession } from './flows/session.js'
import { visitScreens } from './flows/visit-screens.js'

const { user, catalogue } = await startSession({
  accounts: [createExampleAccount({ extraItemCount: 45 })],
  hasMirror: true,
  settings: { isPurchaseLocked: true }
})

async function findSeriousViolations () {
  // An inert screen is checked when it is in front. The two disabled rules are slow, and only of moderate impact.
  const { violations } = await window.axe.run({ exclude: '[inert]' }, {
    resultTypes: ['violations'],
    iframes: false,
    rules: { region: { enabled: false }, 'landmark-one-main': { enabled: false } }
  })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))
}

test('no screen has a serious axe-core violation or a control under 44 px high', async () => {
  const findings = []
  await user.page.evaluate(axe.source)
  await visitScreens({
    user,
    catalogue,
    async onScreen (name) {
      for (const findProblems of [findSeriousViolations, findSmallControls]) {
        findings.push(...(await user.page.evaluate(findProblems)).map(problem => `${name}: ${problem}`))
      }
    }
  })
  assert.deepEqual(findings, [])
})
