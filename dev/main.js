// `npm run dev`: the fake catalogue, the real backend and the live browser preview, on one loopback origin.

import closeWithGrace from 'close-with-grace'
import { DEV_PORT, DEV_URL, METRO_PORT } from './addresses.js'
import { createDemoAccounts } from './catalogue/accounts/demo-accounts.js'
import { loadRecordedAccount } from './catalogue/accounts/recorded-account.js'
import { createDatabaseIfMissing, getDatabaseUrl } from './database.js'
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

// Also runs for an uncaught error, including one thrown by the statements below.
closeWithGrace({ logger: false }, async ({ err: error }) => {
  if (error) printError(error)
  await Promise.all(stopFunctions.map(stop => stop()))
})

await createDatabaseIfMissing()
if (await findFreePort(DEV_PORT) !== DEV_PORT) {
  throw new SetupError(`Port ${DEV_PORT} is in use. Stop the other "npm run dev", or set PORT.`)
}

console.log('Building the preview. The first build takes about a minute.')
const metro = startMetro({ port: await findFreePort(METRO_PORT) })
stopFunctions.push(metro.stop)
const servers = await startServers({
  port: DEV_PORT,
  databaseUrl: getDatabaseUrl(),
  accounts: await loadAccounts(),
  bundleRoutes: createLiveBundleRoutes({ metroUrl: metro.url })
})
stopFunctions.push(servers.stop)
await metro.buildPreview()
console.log(`\nSleevecase is running at ${DEV_URL}\nPress Ctrl+C to stop.\n`)
