// `npm run test:live`: checks the backend's assumptions about Discogs on a spare account, in a few minutes.

import { test } from 'node:test'
import { printError } from '#dev/setup-error.js'
import { runContract } from './contract.js'
import { openSession } from './session.js'
import { readLiveSettings } from './settings.js'

function addContractTest (session) {
  const interruption = new AbortController()
  function interruptSuite () {
    console.error('Stopping after this check, and removing what the suite added.')
    interruption.abort(new Error('The suite was interrupted'))
  }
  for (const signalName of ['SIGINT', 'SIGTERM']) process.on(signalName, interruptSuite)

  test(`Discogs behaves as assumed for ${session.profile.username}`, testContext => {
    const reportCheck = (title, runCheck) => testContext.test(title, async checkContext => {
      const remark = await runCheck()
      if (remark) checkContext.diagnostic(remark)
    })
    return runContract({ session, reportCheck, signal: interruption.signal })
  })
}

try {
  addContractTest(await openSession(readLiveSettings(process.env)))
} catch (error) {
  printError(error)
  process.exitCode = 1
}
