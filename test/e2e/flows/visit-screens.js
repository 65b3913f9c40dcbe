// Visits every screen and its main states with the main demo account and a mirror.
// Each group of screens starts and ends online, on a tab.

import { MOVE_DURATION_MS } from '#styles/metrics.js'

import { visitBulkWrites } from './screens/bulk-writes.js'
import { visitCollection } from './screens/collection.js'
import { visitDrafts } from './screens/drafts.js'
import { visitFilters } from './screens/filters.js'
import { visitForms } from './screens/forms.js'
import { visitInsights } from './screens/insights.js'
import { visitPressings } from './screens/pressings.js'
import { visitReleases } from './screens/release.js'
import { visitScanner } from './screens/scanner.js'
import { visitSearch } from './screens/search.js'
import { visitSettings } from './screens/settings.js'
import { visitSignIn } from './screens/sign-in.js'
import { visitWantlist } from './screens/wantlist.js'

const SCREEN_GROUPS = {
  collection: visitCollection,
  release: visitReleases,
  pressings: visitPressings,
  forms: visitForms,
  'bulk-writes': visitBulkWrites,
  filters: visitFilters,
  wantlist: visitWantlist,
  insights: visitInsights,
  search: visitSearch,
  scanner: visitScanner,
  drafts: visitDrafts,
  settings: visitSettings
}

/**
 * Calls `onScreen(name)` on each screen, or on those of the groups that the variable SCREEN_GROUPS lists with commas.
 * `user` must have been opened with the device setting `isPurchaseLocked`.
 */
export async function visitScreens ({ user, catalogue, onScreen }) {
  async function inspectScreen (name) {
    await user.page.waitForTimeout(MOVE_DURATION_MS)
    await onScreen(name)
  }
  const groupNames = process.env.SCREEN_GROUPS?.split(',') ?? Object.keys(SCREEN_GROUPS)
  await visitSignIn({ user, inspectScreen })
  for (const groupName of groupNames) await SCREEN_GROUPS[groupName]({ user, catalogue, inspectScreen })
}
