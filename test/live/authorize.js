// `npm run authorize:live`: checks a denied and an approved sign-in, and prints the token for `npm run test:live`.

import { createInterface } from 'node:readline/promises'
import { printError, SetupError } from '#dev/setup-error.js'
import { createOauthApi } from '#server/catalogue/oauth-api.js'
import { createLiveClient } from './client.js'
import { readLiveConfig } from './settings.js'

async function authorizeAccount (terminal) {
  const config = readLiveConfig(process.env)
  const { client, context } = createLiveClient({ config })
  const oauthApi = createOauthApi({ client })

  async function requestDecision (decision) {
    const credentials = await oauthApi.fetchRequestCredentials({ context })
    const authorizeUrl = `${config.catalogue.authorizeUrl}?${new URLSearchParams({ oauth_token: credentials.key })}`
    console.log(`\nAs the spare account, ${decision} this sign-in: ${authorizeUrl}`)
    const callbackUrl = await terminal.question('Paste the address that the browser goes to. Its page need not load: ')
    return { credentials, parameters: new URLSearchParams(callbackUrl.trim().split('?')[1]) }
  }

  const denial = await requestDecision('DENY')
  const isDenialRecognized = denial.parameters.has('denied')
  console.log(isDenialRecognized ? 'The denial is as assumed.' : 'FAILED: the address has no "denied" parameter.')
  if (!isDenialRecognized) process.exitCode = 1

  const { credentials, parameters } = await requestDecision('APPROVE')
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
