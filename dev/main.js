// `npm run dev`: the fake catalogue, the real backend and the live browser preview, on one loopback origin.

import { DEV_PORT, DEV_URL, METRO_PORT } from './addresses.js'
import { createDemoAccounts, DEMO_USERNAMES } from './catalogue/accounts/demo-accounts.js'
import { loadRecordedAccount } from './catalogue/accounts/recorded-account.js'
import { createDatabaseIfMissing, getDatabaseUrl } from './database.js'
import { prepareDemoMirror } from './demo-mirror.js'
import { startMetro } from './metro.js'
import { findFreePort } from './ports.js'
import { createLiveBundleRoutes } from './routes/bundle.js'
import { startServers } from './servers.js'
import { printError, SetupError } from './setup-error.js'

const stopFunctions = []

async function loadAccounts () {
  const directory = process.env.RECORDED_RESPONSES_DIRECTORY
  if (!directory) return createDemoAccounts()
  const recordedAccount = await loadRecordedAccount({ directory }).catch(error => {
    throw new SetupError(`Cannot read RECORDED_RESPONSES_DIRECTORY=${directory}: ${error.message}`)
  })
  return [...createDemoAccounts(), recordedAccount]
}

// The listeners stay installed, because Ctrl+C can arrive twice: from the terminal and from npm.
function waitForStopSignal () {
  return new Promise(resolve => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve)))
}

async function runServers () {
  await createDatabaseIfMissing()
  if (await findFreePort(DEV_PORT) !== DEV_PORT) {
    throw new SetupError(`Port ${DEV_PORT} is in use. Stop the other "npm run dev", or set PORT.`)
  }
  const accounts = await loadAccounts()

  console.log('Building the preview. The first build can take a minute.')
  const metro = startMetro({ port: await findFreePort(METRO_PORT) })
  stopFunctions.push(metro.stop)
  const bundleRoutes = createLiveBundleRoutes({ metroUrl: metro.url })
  const databaseUrl = getDatabaseUrl()
  const servers = await startServers({ port: DEV_PORT, databaseUrl, accounts, bundleRoutes })
  stopFunctions.push(servers.stop)

  const [completeMirror] = await Promise.all([
    prepareDemoMirror({ databaseUrl, accounts, importMirror: servers.importMirror }),
    metro.buildPreview()
  ])
  console.log(`\nSleevecase is running at ${DEV_URL}\nPress Ctrl+C to stop.\n`)
  if (completeMirror) {
    console.log(`Adding the releases of ${DEMO_USERNAMES.large} to the mirror. The other accounts are ready.`)
    await completeMirror()
    console.log('The mirror is complete.')
  }
  throw new SetupError(`Metro exited with code ${await metro.exitCode}.`)
}

try {
  await Promise.race([waitForStopSignal(), runServers()])
} catch (error) {
  printError(error)
  process.exitCode = 1
}
await Promise.all(stopFunctions.map(stop => stop()))
// Ends a start-up that the signal interrupted.
process.exit()
