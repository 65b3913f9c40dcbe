// Opens the spare account through the backend's own catalogue calls, and refuses an account that may be in use.

import { ERROR_CODES, REJECTION_CODES } from '@sleevecase/common/error-codes.js'
import { SetupError } from '#dev/setup-error.js'
import { createCollectionApi } from '#server/catalogue/collection-api.js'
import { createDiscographyApi } from '#server/catalogue/discography-api.js'
import { createOauthApi } from '#server/catalogue/oauth-api.js'
import { createProfileApi } from '#server/catalogue/profile-api.js'
import { createReleaseApi } from '#server/catalogue/release-api.js'
import { createSearchApi } from '#server/catalogue/search-api.js'
import { createWantlistApi } from '#server/catalogue/wantlist-api.js'
import { systemClock } from '#server/shared/clock.js'
import { createLiveClient } from './client.js'
import { RELEASE_ID } from './subjects.js'

const MAX_ITEM_COUNT = 20

/** Returns `api` with `context` added to the options of each function. */
function bindContext (api, context) {
  const bindEntry = ([name, runCall]) => [name, options => runCall({ ...options, context })]
  return Object.fromEntries(Object.entries(api).map(bindEntry))
}

function explainRefusedCredentials (error) {
  if (error.code !== ERROR_CODES.signInFailed) throw error
  throw new SetupError('Discogs refuses the credentials. "npm run authorize:live" prints a new token.')
}

async function assertSpareAccount ({ profile, collectionApi, wantlistApi }) {
  const { username, collectionCount, wantlistCount } = profile
  const itemCount = (collectionCount ?? Infinity) + (wantlistCount ?? Infinity)
  if (itemCount > MAX_ITEM_COUNT) {
    const counts = `collectionCount=${collectionCount}, wantlistCount=${wantlistCount}`
    throw new SetupError(`Nothing was written: ${username} has ${counts}. Use at most ${MAX_ITEM_COUNT} items in all.`)
  }
  const copies = await collectionApi.fetchCopies({ releaseId: RELEASE_ID })
  const { items: wants } = await wantlistApi.fetchPage({ page: 1 })
  if ([...copies, ...wants].some(item => item.releaseId === RELEASE_ID)) {
    throw new SetupError(`Nothing was written: ${username} lists release ${RELEASE_ID}, which the suite would remove.`)
  }
}

/** Resolves to the session that each check receives, without having written anything. */
export async function openSession ({ config, credentials, clock = systemClock }) {
  const { client: liveClient, context, responses } = createLiveClient({ config, credentials, clock })
  let unknownOutcomeAtMs = -Infinity

  async function fetchJson ({ method = 'GET', ...request }) {
    try {
      return await liveClient.fetchJson({ method, ...request })
    } catch (error) {
      if (method !== 'GET' && !REJECTION_CODES.includes(error.code)) unknownOutcomeAtMs = clock.now()
      throw error
    }
  }

  const client = { ...liveClient, fetchJson }
  const releaseApi = createReleaseApi({ client })
  const identityRequest = createOauthApi({ client }).fetchIdentity({ context, credentials })
  const { userId, username } = await identityRequest.catch(explainRefusedCredentials)
  context.account = { id: userId, username }
  const session = {
    config,
    clock,
    responses,
    /** Returns when a write last failed in a way that does not prove it unapplied. */
    getUnknownOutcomeTime: () => unknownOutcomeAtMs,
    profile: await createProfileApi({ client, releaseApi }).fetchProfile({ context }),
    client: bindContext(client, context),
    releaseApi: bindContext(releaseApi, context),
    collectionApi: bindContext(createCollectionApi({ client }), context),
    wantlistApi: bindContext(createWantlistApi({ client }), context),
    discographyApi: bindContext(createDiscographyApi({ client }), context),
    searchApi: bindContext(createSearchApi({ client }), context)
  }
  await assertSpareAccount(session)
  return session
}
