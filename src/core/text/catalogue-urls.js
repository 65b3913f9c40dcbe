// Addresses on the catalogue's website.

export const CATALOGUE_SITE_URL = 'https://www.discogs.com'

/** `type` is 'release', 'master', 'artist' or 'label'. */
export const getEntityUrl = ({ type, id }) => `${CATALOGUE_SITE_URL}/${type}/${id}`
export const getReleaseUrl = releaseId => getEntityUrl({ type: 'release', id: releaseId })
export const getListingsUrl = releaseId => `${CATALOGUE_SITE_URL}/sell/release/${releaseId}`
export const getSalesHistoryUrl = releaseId => `${CATALOGUE_SITE_URL}/sell/history/${releaseId}`
