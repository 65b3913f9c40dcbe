// `npm run authorize:live`: checks a denied and an approved sign-in, and prints the token for `npm run test:live`.

import { createInterface } from 'node:readline/promises'
import { printError, SetupError } from '#dev/setup-error.js'
import { getCallbackUrl } from '#server/catalogue/client.js'
import { createOauthApi } from '#server/catalogue/oauth-api.js'
import { createLiveClient } from './client.js'
import { readLiveConfig } from './settings.js'

// Sign-in with the phone's browser needs a callback other than the registered one. A running backend would redirect
// the real one to the app, which leaves no address to paste.
const UNREGISTERED_CALLBACK_PATH = '/auth/unregistered-callback'

function reportCheck (title, hasPassed) {
  console.log(`${hasPassed ? 'Passed' : 'FAILED'}: ${title}`)
  if (!hasPassed) process.exitCode = 1
}

async function authorizeAccount (terminal) {
  const config = readLiveConfig(process.env)
  const { client, context } = createLiveClient({ config })
  const oauthApi = createOauthApi({ client })

  async function requestDecision ({ decision, callbackUrl }) {
    const credentials = await oauthApi.fetchRequestCredentials({ context, callbackUrl })
    const authorizeUrl = `${config.catalogue.authorizeUrl}?${new URLSearchParams({ oauth_token: credentials.key })}`
    console.log(`\nAs the spare account, ${decision} this sign-in: ${authorizeUrl}`)
    const answer = await terminal.question('Paste the address that the browser goes to. Its page need not load: ')
    const [targetUrl, query] = answer.trim().split(/[?#]/)
    reportCheck(`the sign-in returns to ${callbackUrl}`, targetUrl.endsWith(new URL(callbackUrl).pathname))
    return { credentials, parameters: new URLSearchParams(query) }
  }

  const denial = await requestDecision({ decision: 'DENY', callbackUrl: config.publicUrl + UNREGISTERED_CALLBACK_PATH })
  reportCheck('a denial has the parameter "denied"', denial.parameters.has('denied'))

  const approval = await requestDecision({ decision: 'APPROVE', callbackUrl: getCallbackUrl(config) })
  const { credentials, parameters } = approval
  const oauthVerifier = parameters.get('oauth_verifier')
  if (!oauthVerifier) throw new SetupError('The address has no "oauth_verifier" parameter.')
  const { key, secret } = await oauthApi.fetchAccessCredentials({ context, credentials, oauthVerifier })
  console.log(`\nexport LIVE_ACCESS_TOKEN=${key} LIVE_ACCESS_TOKEN_SECRET=${secret}`)
}

const terminal = createInterface({ input: process.stdin, output: process.stdout })
try {
  await authorizeAccount(terminal)
} catch (error) {
  printError(error)
  process.exitCode = 1
} finally {
  terminal.close()
}
