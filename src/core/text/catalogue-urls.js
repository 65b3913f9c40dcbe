// Addresses on the catalogue's website.

export const CATALOGUE_SITE_URL = 'https://www.discogs.com'

export const getReleaseUrl = releaseId => `${CATALOGUE_SITE_URL}/release/${releaseId}`
export const getListingsUrl = releaseId => `${CATALOGUE_SITE_URL}/sell/release/${releaseId}`
export const getSalesHistoryUrl = releaseId => `${CATALOGUE_SITE_URL}/sell/history/${releaseId}`
