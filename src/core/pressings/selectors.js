// The open masters, and what the app knows of them before their versions are loaded.

import { selectOwnership } from '#core/entities/ownership.js'
import { selectDetailStats } from '#core/entities/selectors.js'
import { selectReleaseSummary } from '#core/releases/selectors.js'
import { NEW_MASTER } from './slice.js'

export const selectOpenMaster = (state, masterId) => state.pressings[masterId] ?? NEW_MASTER

export function selectFailedLoads (state) {
  return Object.entries(state.pressings)
    .filter(([, { status }]) => status === 'failed')
    .map(([masterId, { source }]) => ({ masterId: Number(masterId), source }))
}

/** Returns new summaries with a `country`: that of `originId` if there is one, then the owned and the wanted ones. */
export function selectKnownPressings (state, { masterId, originId }) {
  const { ownedPressings, wantedPressings } = selectOwnership(state, { masterId })
  const summaries = [selectReleaseSummary(state, originId), ...ownedPressings, ...wantedPressings].filter(Boolean)
  return summaries.map(summary => ({ country: selectDetailStats(state).get(summary.id)?.country, ...summary }))
}
