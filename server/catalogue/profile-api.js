// The catalogue's profile call. It costs one request unless the username changed or the profile names no currency.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import { checkUser } from './body-checks.js'
import { getUserPath, IDENTITY_PATH } from './client.js'
import { mapLowestPrice } from './map-release.js'
import { UnknownUsernameError } from './responses.js'

// The example release of the Discogs documentation, a common single. Its lowest price names the user's currency.
const CURRENCY_PROBE_RELEASE_ID = 249504
const DEFAULT_CURRENCY = 'USD'

export function createProfileApi ({ client, releaseApi }) {
  /** Returns null when `username` does not belong to the context's account. */
  async function fetchOwnUser ({ context, username }) {
    try {
      const user = checkUser(await client.fetchJson({ context, path: getUserPath({ username }) }))
      return user.id === context.account.id ? user : null
    } catch (error) {
      if (error instanceof UnknownUsernameError || error.code === ERROR_CODES.notFound) return null
      throw error
    }
  }

  async function fetchIdentity ({ context }) {
    return checkUser(await client.fetchJson({ context, path: IDENTITY_PATH }))
  }

  async function fetchRenamedUser ({ context }) {
    const { username } = await fetchIdentity({ context })
    const user = await fetchOwnUser({ context, username })
    if (!user) throw new UnknownUsernameError()
    return user
  }

  async function fetchMarketplaceCurrency ({ context }) {
    const body = await releaseApi.fetchMarketplaceStats({ context, releaseId: CURRENCY_PROBE_RELEASE_ID })
    return mapLowestPrice(body).currency ?? DEFAULT_CURRENCY
  }

  async function fetchProfile ({ context }) {
    const { account } = context
    const user = await fetchOwnUser({ context, username: account.username }) ?? await fetchRenamedUser({ context })
    return {
      userId: user.id,
      username: user.username,
      currency: user.curr_abbr || account.currency || await fetchMarketplaceCurrency({ context }),
      collectionCount: user.num_collection ?? null,
      wantlistCount: user.num_wantlist ?? null
    }
  }

  return { fetchIdentity, fetchProfile }
}
