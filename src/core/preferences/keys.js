// Preference keys that the sagas reserve. The views choose their own.

export const PREFERENCE_KEYS = Object.freeze({
  /** The owner of the stored data. A launch that finds no profile wipes every store. */
  profile: 'profile',
  lastSyncAt: 'lastSyncAt',
  /** Until a sync has read all pages after this time, each one tries to. */
  fullSyncRequestedAt: 'fullSyncRequestedAt',
  /** Whether the backend had a mirror at the last lookup. */
  hasMirror: 'hasMirror',
  prefetchCursor: 'prefetchCursor'
})
