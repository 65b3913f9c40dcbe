// Reads an account definition in the Discogs wire format without a server, for benchmarks.

import { serializeCollectionItem, serializeWant } from '../serializers/lists.js'
import { serializePriceSuggestions, serializeStats } from '../serializers/prices.js'
import { serializeReleaseDetail } from '../serializers/releases.js'
import { WEBSITE_URL } from '../serializers/urls.js'
import { createStore } from '../store.js'

const storesByAccount = new WeakMap()

function getRelease ({ account, releaseId }) {
  if (!storesByAccount.has(account)) storesByAccount.set(account, createStore({ accounts: [account] }))
  return storesByAccount.get(account).getRelease(releaseId)
}

export function readAccountItems (account) {
  const { username, folders, fields } = account
  const publicUrl = WEBSITE_URL
  const getContext = ({ releaseId }) => ({ release: getRelease({ account, releaseId }), username, publicUrl })
  return {
    folders,
    fields,
    collection: account.collection.map(item => serializeCollectionItem({ item, ...getContext(item) })),
    wantlist: account.wantlist.map(want => serializeWant({ want, ...getContext(want) }))
  }
}

export function readRelease ({ account, releaseId }) {
  const release = getRelease({ account, releaseId })
  return {
    detail: serializeReleaseDetail({ release, currency: account.currency, publicUrl: WEBSITE_URL }),
    stats: serializeStats({ release, currency: account.currency }),
    suggestions: serializePriceSuggestions({ release, currency: account.sellerCurrency })
  }
}
