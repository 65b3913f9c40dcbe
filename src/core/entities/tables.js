// The repository's tables. A table holds JSON records, each identified by the value of one property.

export const KEY_PROPERTY_BY_TABLE = Object.freeze({
  collectionItems: 'instanceId',
  wantItems: 'releaseId',
  summaries: 'id',
  folders: 'id',
  fields: 'id',
  valuePoints: 'id',
  detailStats: 'releaseId',
  prices: 'releaseId',
  details: 'id',
  textLines: 'releaseId',
  palettes: 'releaseId',
  pendingActions: 'id',
  collectionPages: 'page',
  wantlistPages: 'page'
})

/** Loaded into the store before the first screen. */
export const LAUNCH_TABLE_NAMES = ['collectionItems', 'wantItems', 'summaries', 'folders', 'fields', 'valuePoints']

/** Loaded into the store after the first screen. Every other table is read on demand. */
export const DEFERRED_TABLE_NAMES = ['detailStats', 'prices']

/** The pages of an unfinished sync. */
export const PAGE_TABLE_NAMES = ['collectionPages', 'wantlistPages']
