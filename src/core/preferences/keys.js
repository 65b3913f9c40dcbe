// Preference keys that the sagas reserve. The views choose their own.

export const PREFERENCE_KEYS = Object.freeze({
  /** The owner of the stored data. A launch that finds no profile wipes every store. */
  profile: 'profile',
  lastSyncAt: 'lastSyncAt',
  /** Makes the next sync read all pages. It is removed when one has. */
  isFullSyncDue: 'isFullSyncDue',
  prefetchCursor: 'prefetchCursor',
  prefetchRevision: 'prefetchRevision'
})
