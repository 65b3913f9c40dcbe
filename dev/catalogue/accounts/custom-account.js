// Completes a short account description into the definition that the server loads.

import { UNCATEGORIZED_FOLDER_ID } from '@sleevecase/common/collection.js'

import { hashText } from '../random.js'
import { DEFAULT_FIELDS } from './copy-fields.js'

// Real instance ids exceed 2^31.
const FIRST_INSTANCE_ID = 2_200_000_001
const INSTANCE_IDS_PER_ACCOUNT = 200_000
const FIRST_ADDED_MS = Date.UTC(2013, 2, 9, 14)
const LAST_ADDED_MS = Date.UTC(2025, 11, 14, 11)

// Spreads a list's entries over the years in list order.
function completeEntries (entries, getDefaults) {
  const intervalMs = Math.floor((LAST_ADDED_MS - FIRST_ADDED_MS) / entries.length / 1000) * 1000
  return entries.map((entry, index) => ({
    dateAdded: new Date(FIRST_ADDED_MS + index * intervalMs).toISOString(),
    ...getDefaults(index),
    ...(typeof entry === 'number' ? { releaseId: entry } : entry)
  }))
}

function getItemDefaults (instanceId) {
  return { instanceId, folderId: UNCATEGORIZED_FOLDER_ID, rating: 0, fieldValues: [] }
}

/**
 * An entry of `collection` or `wantlist` is a release id or a partial item.
 * An entry of `releases` is an id or `createRelease` options.
 */
export function createAccount ({
  username = 'collector',
  userId = 1 + hashText(username) % 1_000_000_000,
  description = '',
  currency = 'USD',
  hasSellerSettings = false,
  sellerCurrency = currency,
  folders = [],
  fields = DEFAULT_FIELDS,
  collection = [],
  wantlist = [],
  releases = []
} = {}) {
  const firstInstanceId = FIRST_INSTANCE_ID + userId % 3000 * INSTANCE_IDS_PER_ACCOUNT
  return {
    userId,
    username,
    description,
    currency,
    hasSellerSettings,
    sellerCurrency,
    folders,
    fields,
    collection: completeEntries(collection, index => getItemDefaults(firstInstanceId + index)),
    wantlist: completeEntries(wantlist, () => ({ notes: '', rating: 0 })),
    releases
  }
}
