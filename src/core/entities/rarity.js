// Rarity from the community's have and want counts. A count that is not loaded is null.

export const RARITY_BANDS = ['common', 'uncommon', 'scarce', 'rare', 'unknown']

export function getRarityBand (have) {
  if (typeof have !== 'number') return 'unknown'
  if (have >= 1000) return 'common'
  if (have >= 200) return 'uncommon'
  return have >= 50 ? 'scarce' : 'rare'
}

/** Returns have / (have + want), where lower is rarer, or null when a count is missing or both are 0. */
export function getRarityScore ({ have, want }) {
  return typeof have === 'number' && typeof want === 'number' && have + want > 0 ? have / (have + want) : null
}
