// The open masters.

import { NEW_MASTER } from './slice.js'

export const selectOpenMaster = (state, masterId) => state.pressings[masterId] ?? NEW_MASTER

export function selectFailedLoads (state) {
  return Object.entries(state.pressings)
    .filter(([, { status }]) => status === 'failed')
    .map(([masterId, { source }]) => ({ masterId: Number(masterId), source }))
}
