// Opens Release Detail for a release that may be on neither list.

import { useStore } from 'react-redux'

import { selectReleaseSummary } from '#core/releases/selectors.js'
import { releaseActions } from '#core/releases/slice.js'
import { useAppNavigation } from '#views/navigation/use-app-navigation.js'

/** Returns `openSummary(summary)`. The screen paints from `summary`, unless the store already has one. */
export function useOpenSummary () {
  const store = useStore()
  const { openRelease } = useAppNavigation()
  return summary => {
    const isKnown = Boolean(selectReleaseSummary(store.getState(), summary.id))
    if (!isKnown) store.dispatch(releaseActions.receiveCatalogueSummaries([summary]))
    openRelease(summary.id)
  }
}
