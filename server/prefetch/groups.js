// The kinds of prefetch job, each with the age from which its result is fetched again.

import { DETAIL_MAX_AGE_MS, OWNED_PRICE_MAX_AGE_MS, PRICE_MAX_AGE_MS } from '@sleevecase/common/cache-ages.js'

export const PREFETCH_GROUPS = [
  { listType: 'collection', resourceType: 'detail', maxAgeMs: DETAIL_MAX_AGE_MS },
  { listType: 'wantlist', resourceType: 'price', maxAgeMs: PRICE_MAX_AGE_MS },
  { listType: 'wantlist', resourceType: 'detail', maxAgeMs: DETAIL_MAX_AGE_MS },
  { listType: 'collection', resourceType: 'price', maxAgeMs: OWNED_PRICE_MAX_AGE_MS }
]
