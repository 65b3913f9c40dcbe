// Builds the backend's services in dependency order. Nothing runs until `start` is called.

import { createAccounts } from './auth/accounts.js'
import { createProfiles } from './auth/profiles.js'
import { createCipher } from './auth/secrets.js'
import { createSessions } from './auth/sessions.js'
import { createSignIn } from './auth/sign-in.js'
import { createDiscographies } from './cache/discographies.js'
import { createRecordCaches } from './cache/record-caches.js'
import { createCatalogueClient } from './catalogue/client.js'
import { createCollectionApi } from './catalogue/collection-api.js'
import { createDiscographyApi } from './catalogue/discography-api.js'
import { createOauthApi } from './catalogue/oauth-api.js'
import { createProfileApi } from './catalogue/profile-api.js'
import { createReleaseApi } from './catalogue/release-api.js'
import { createSearchApi } from './catalogue/search-api.js'
import { createTransport } from './catalogue/transport.js'
import { createWantlistApi } from './catalogue/wantlist-api.js'
import { createAddRequests } from './collection/add-requests.js'
import { createCopyAdder } from './collection/copy-adder.js'
import { createCopyEditor } from './collection/copy-editor.js'
import { createFolderAttempts } from './collection/folder-attempts.js'
import { createFolderEditor } from './collection/folder-editor.js'
import { createCollectionPages } from './collection/pages.js'
import { createCollectionValue } from './collection/value.js'
import { createWriteLocks } from './collection/write-locks.js'
import { createDatabase } from './database/database.js'
import { createLookups } from './mirror/lookups.js'
import { createMirror } from './mirror/mirror.js'
import { createVersions } from './mirror/versions.js'
import { createPrefetch } from './prefetch/prefetch.js'
import { createPruning } from './pruning.js'
import { createPolicy } from './rate-limit/policy.js'
import { createTokenBucket } from './rate-limit/token-bucket.js'
import { VERSION } from './version.js'

export function createServices ({ config, pool, clock, fetch, logger }) {
  const database = createDatabase({ pool })
  const cipher = createCipher({ key: config.tokenEncryptionKey })
  const accounts = createAccounts({ database })
  const sessions = createSessions({ database, clock, cipher })
  const pruning = createPruning({ database, clock, logger, sessions })
  const mirror = createMirror({ database })

  const policy = createPolicy(config.catalogue)
  const tokenBucket = createTokenBucket({ database, clock, policy })
  const transport = createTransport({ config, clock, fetch, version: VERSION })
  const client = createCatalogueClient({ config, clock, logger, policy, tokenBucket, transport, cipher, accounts })
  const releaseApi = createReleaseApi({ client })
  const collectionApi = createCollectionApi({ client })
  const profileApi = createProfileApi({ client, releaseApi })
  const profiles = createProfiles({ accounts, profileApi })
  const discographyApi = createDiscographyApi({ client })
  const discographies = createDiscographies({ config, database, clock, client, discographyApi })

  const onSuggestionsRefused = account => prefetch.queue.finishCachedPriceJobs(account)
  const recordCaches = createRecordCaches({
    config, database, clock, client, releaseApi, profiles, onSuggestionsRefused
  })
  const { detail: details, price: prices } = recordCaches
  const prefetch = createPrefetch({ config, database, clock, logger, policy, tokenBucket, recordCaches, profileApi })
  const writeLocks = createWriteLocks({ database, clock })
  const addRequests = createAddRequests({ database, clock })
  const folderAttempts = createFolderAttempts({ database, clock, cipher })

  function start () {
    pruning.start()
    prefetch.start()
  }

  async function stop () {
    const stopping = Promise.all([prefetch.stop(), pruning.stop()])
    transport.abortRequests()
    await stopping
    await tokenBucket.stop()
  }

  return {
    cipher,
    client,
    sessions,
    signIn: createSignIn({ config, database, clock, cipher, sessions, oauthApi: createOauthApi({ client }) }),
    profiles,
    collectionApi,
    collectionPages: createCollectionPages({ accounts, collectionApi }),
    collectionValue: createCollectionValue({ clock, profiles, collectionApi }),
    copyAdder: createCopyAdder({ clock, writeLocks, addRequests, collectionApi, details }),
    copyEditor: createCopyEditor({ collectionApi }),
    folderEditor: createFolderEditor({ clock, writeLocks, folderAttempts, collectionApi }),
    wantlistApi: createWantlistApi({ client }),
    searchApi: createSearchApi({ client, mirror, clock }),
    mirror,
    lookups: createLookups({ details, mirror }),
    versions: createVersions({ mirror, discographies }),
    discographies,
    details,
    prices,
    prefetch,
    start,
    stop
  }
}
