// The system under test for one command sequence: one device, two accounts, and the faults between them and the
// catalogue.

import { selectProfile } from '#core/entities/selectors.js'
import { CUSTOM_FIELDS, DEFAULT_FIELDS } from '#dev/catalogue/accounts/copy-fields.js'
import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { createIdRange } from '#test/support/app-fixture.js'
import { startTestApp } from '#test/support/app.js'
import { waitForBulkWrites } from '#test/support/writes.js'
import { createDraftLog } from './draft-log.js'
import { createFolderLog } from './folder-log.js'
import { FOLDER_IDS } from './values.js'
import { createWriteLog } from './write-log.js'

const SHARED_RELEASE_ID = 1

let accountCount = 0

function addAccount ({ catalogue, accountIndex, copyCount }) {
  const username = `collector-${++accountCount}`
  const isSeller = accountIndex === 0
  const firstId = 1000 * (accountIndex + 1)
  const releaseIds = [SHARED_RELEASE_ID, ...createIdRange(firstId, 5)]
  const initialInstanceIds = createIdRange(firstId, copyCount)
  catalogue.addAccount(createAccount({
    username,
    userId: accountCount,
    hasSellerSettings: isSeller,
    folders: [{ id: FOLDER_IDS[1], name: username }],
    fields: [...DEFAULT_FIELDS, ...CUSTOM_FIELDS],
    collection: initialInstanceIds.map((instanceId, index) => ({
      instanceId,
      releaseId: releaseIds[Math.min(index, 3)]
    })),
    wantlist: [releaseIds[1], releaseIds[4]].map(releaseId => ({ releaseId, notes: username })),
    releases: releaseIds
  }))
  const draftLog = createDraftLog({ catalogue, username })
  const writeLog = createWriteLog({ catalogue, username, draftLog })
  return { username, isSeller, releaseIds, writeLog, draftLog, folderLog: createFolderLog({ catalogue, username }) }
}

const waitForever = () => new Promise(() => {})

export const NETWORK_FAULTS = {
  timeout: waitForever,
  timeoutAfterDelivery: forwardRequest => forwardRequest().then(waitForever),
  lostRequest: () => Promise.reject(new Error('The request was lost')),
  lostReply: forwardRequest => forwardRequest().then(() => { throw new Error('The response was lost') }),
  html: () => ({ status: 200, data: '<html>Sign in to this network</html>' })
}

export async function startSystem ({ backend, clock, listLagMs, copyCount, isForeground }) {
  const { catalogue } = backend
  catalogue.configure({ listLagMs })
  const accounts = [0, 1].map(accountIndex => addAccount({ catalogue, accountIndex, copyCount }))
  const app = await startTestApp({ backend, clock })
  app.onStateChange = () => {
    const account = accounts.find(({ username }) => username === app.select(selectProfile)?.username)
    for (const log of account ? [account.writeLog, account.draftLog, account.folderLog] : []) log.observeApp(app)
  }
  const system = { app, catalogue, networkFault: null }

  app.network.interceptRequest = (request, forwardRequest) => {
    // An abort is not forwarded, so activeRequestCount covers the work that a killed app left on the backend.
    const forwardToCompletion = () => forwardRequest({ signal: undefined })
    const fault = system.networkFault
    const isFaulty = fault && fault.skipCount-- <= 0 && fault.count-- > 0
    return isFaulty ? NETWORK_FAULTS[fault.type](forwardToCompletion) : forwardToCompletion()
  }
  app.setForeground(isForeground)
  await app.signIn(accounts[0])
  return { real: system, model: { accounts, previousSnapshot: null, removedKeys: new Set() } }
}

export function clearFaults (system) {
  system.networkFault = null
  system.catalogue.clearFaults()
  system.app.setDiskFull(false)
  system.app.setConnected(true)
}

export async function waitForCompletion ({ app }) {
  await waitForBulkWrites(app)
  await app.waitForSync()
  await app.waitForIdle()
}

/** Returns a function that waits until the app has sent `requestCount` requests from now on, or is idle. */
export function createRequestWaiter ({ app, requestCount }) {
  const { network } = app
  const finalRequestCount = network.requests.length + requestCount
  return () => app.waitForState(() => network.activeRequestCount === 0 || network.requests.length >= finalRequestCount)
}
