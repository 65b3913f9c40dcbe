// The kinds of prefetch job: the order in which they run, and the age from which a result is fetched again.

import { DETAIL_MAX_AGE_MS, OWNED_PRICE_MAX_AGE_MS, PRICE_MAX_AGE_MS } from './cache-ages.js'

/** In ascending order of `stage`. The backend alternates between the groups of one stage. */
export const PREFETCH_GROUPS = [
  { listType: 'collection', resourceType: 'detail', stage: 0, maxAgeMs: DETAIL_MAX_AGE_MS },
  { listType: 'wantlist', resourceType: 'price', stage: 0, maxAgeMs: PRICE_MAX_AGE_MS },
  { listType: 'wantlist', resourceType: 'detail', stage: 1, maxAgeMs: DETAIL_MAX_AGE_MS },
  { listType: 'collection', resourceType: 'price', stage: 2, maxAgeMs: OWNED_PRICE_MAX_AGE_MS }
]
