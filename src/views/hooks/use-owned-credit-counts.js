// Counts the owned records on which each credited name and company of a release appears.

import { useMemo } from 'react'

import { useCreditQuery } from './use-credit-query.js'

/**
 * Returns `{ countsByArtistId, countsByCompanyId, isComplete }`, or null while loading and for a release without
 * `credits`. Without `isComplete`, each count is a lower bound.
 */
export function useOwnedCreditCounts ({ credits, companies }) {
  const parameters = useMemo(() => credits && { credits, companies: companies ?? [] }, [credits, companies])
  return useCreditQuery('counts', parameters).result
}
