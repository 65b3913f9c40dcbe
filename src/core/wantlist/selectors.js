import { selectOptimisticTables } from '#core/writes/selectors.js'

/** Map of releaseId to WantItem. */
export const selectWantItems = state => selectOptimisticTables(state).wantItems
