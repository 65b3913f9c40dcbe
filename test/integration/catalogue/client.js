// A minimal Discogs client for the fake catalogue's own tests. It signs with PLAINTEXT.

import { randomUUID } from 'node:crypto'

import { createAccount } from '#dev/catalogue/accounts/custom-account.js'
import { startFakeCatalogue } from '#dev/catalogue/server.js'

export const COLLECTION_PATH = '/users/collector/collection'
export const ALL_ITEMS_PATH = `${COLLECTION_PATH}/folders/0/releases`

function formatAuthorizationHeader (parameters) {
  const pairs = Object.entries(parameters).map(([name, value]) => `${name}="${encodeURIComponent(value)}"`)
  return `OAuth ${pairs.join(', ')}`
}

/**
 * Starts a server that closes when the test ends.
 * `sendRequest` acts as the first account unless `credentials` is given.
 */
export async function startClient (testContext, { account, accounts = [createAccount(account)], ...options } = {}) {
  const catalogue = await startFakeCatalogue({ accounts, ...options })
  testContext.after(() => catalogue.close())
  const accessToken = catalogue.issueAccessToken(accounts[0].username)

  async function sendRequest (method, path, { body, credentials = accessToken, oauthParameters, headers } = {}) {
    const parameters = {
      oauth_consumer_key: catalogue.consumerKey,
      oauth_nonce: randomUUID(),
      oauth_timestamp: Math.floor(Date.now() / 1000),
      oauth_signature_method: 'PLAINTEXT',
      oauth_signature: `${catalogue.consumerSecret}&${credentials.tokenSecret ?? ''}`,
      ...(credentials.token && { oauth_token: credentials.token }),
      ...oauthParameters
    }
    const response = await fetch(catalogue.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        authorization: formatAuthorizationHeader(parameters),
        'user-agent': 'CatalogueTest/1.0',
        ...(body && { 'content-type': 'application/json' }),
        ...headers
      }
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    const responseBody = isJson ? await response.json() : await response.text()
    return { status: response.status, headers: response.headers, body: responseBody }
  }

  return {
    catalogue,
    accessToken,
    sendRequest,
    getBody: async path => (await sendRequest('GET', path)).body,
    getStatus: async (...parameters) => (await sendRequest(...parameters)).status
  }
}
