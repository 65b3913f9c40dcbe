// Reduces a release body to what may be stored for all accounts. Unknown keys stay, for a later mapper to read.

// Removed at any depth. `lowest_price` is in the requesting user's currency.
const OMITTED_KEYS = new Set([
  'contributors', 'submitter', 'videos', 'resource_url', 'master_url', 'thumbnail_url', 'lowest_price', 'num_for_sale'
])

/** Returns the body without contributors, videos, links and prices. Only the top-level `uri` is a link. */
export function trimReleaseBody ({ uri, ...body }) {
  return JSON.parse(JSON.stringify(body, (key, value) => OMITTED_KEYS.has(key) ? undefined : value))
}
