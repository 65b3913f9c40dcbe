// Describes each backend request for sendRequest.

function getCopyLocation ({ instanceId, releaseId, folderId }) {
  return { url: `/collection/${instanceId}`, params: { releaseId, folderId } }
}

/** The backend spends none of the tokens that it reserves for scans on such a request. */
export function addListPriority (request) {
  return { ...request, params: { ...request.params, priority: 'list' } }
}

export const api = {
  getHealth: () => ({ url: '/health', isPublic: true }),
  createSession: ({ state, oauthToken, oauthVerifier }) =>
    ({ method: 'POST', url: '/auth/session', data: { state, oauthToken, oauthVerifier }, isPublic: true }),
  revokeSession: ({ sessionTokenHash }) =>
    ({ method: 'POST', url: '/auth/revocations', data: { sessionTokenHash }, isPublic: true }),

  getProfile: () => ({ url: '/me' }),
  getSellerSettings: ({ releaseId }) => ({ url: '/me/seller-settings', params: { releaseId } }),
  getFolders: () => ({ url: '/folders' }),
  getFields: () => ({ url: '/collection/fields' }),
  getCollectionPage: ({ page }) => ({ url: '/collection', params: { page } }),
  getWantlistPage: ({ page }) => ({ url: '/wantlist', params: { page } }),
  getCopies: ({ releaseId }) => ({ url: `/collection/releases/${releaseId}` }),
  getCollectionValue: () => ({ url: '/collection/value' }),

  getRelease: ({ releaseId }) => ({ url: `/releases/${releaseId}` }),
  getPrice: ({ releaseId }) => ({ url: `/releases/${releaseId}/price` }),
  lookUpReleases: releaseIds => ({ method: 'POST', url: '/releases/lookup', data: { releaseIds } }),
  lookUpMasters: masterIds => ({ method: 'POST', url: '/masters/lookup', data: { masterIds } }),
  getVersionPage: ({ masterId, page, source }) => ({ url: `/masters/${masterId}/versions`, params: { page, source } }),
  getArtistReleasePage: ({ artistId, page }) => ({ url: `/artists/${artistId}/releases`, params: { page } }),
  searchCatalogue: ({ query, page }) => ({ url: '/search', params: { q: query, page } }),
  searchCatalogueNumber: ({ text }) => ({ url: '/search', params: { catno: text } }),
  searchPartialBarcode: ({ text }) => ({ url: '/search', params: { partialBarcode: text } }),
  lookUpBarcode: ({ barcode }) => ({ url: `/barcode/${encodeURIComponent(barcode)}` }),

  addCopy: ({ idempotencyKey, releaseId, folderId }) => ({
    method: 'POST',
    url: '/collection',
    headers: { 'Idempotency-Key': idempotencyKey },
    data: { releaseId, folderId }
  }),
  removeCopy: copy => ({ method: 'DELETE', ...getCopyLocation(copy) }),
  editCopy: ({ changes, ...copy }) => ({ method: 'PATCH', ...getCopyLocation(copy), data: changes }),
  addWant: ({ releaseId, notes, rating }) =>
    ({ method: 'POST', url: '/wantlist', data: { releaseId, ...(notes && { notes }), ...(rating && { rating }) } }),
  editWant: ({ releaseId, changes }) => ({ method: 'PATCH', url: `/wantlist/${releaseId}`, data: changes }),
  removeWant: ({ releaseId }) => ({ method: 'DELETE', url: `/wantlist/${releaseId}` }),
  createFolder: ({ name }) => ({ method: 'POST', url: '/folders', data: { name } }),
  renameFolder: ({ folderId, name }) => ({ method: 'PATCH', url: `/folders/${folderId}`, data: { name } }),
  deleteFolder: ({ folderId }) => ({ method: 'DELETE', url: `/folders/${folderId}` }),

  queuePrefetch: ({ listType, resourceType, isRefresh, releaseIds, positions }) =>
    ({ method: 'POST', url: '/prefetch', data: { listType, resourceType, isRefresh, releaseIds, positions } }),
  getPrefetchResults: ({ cursor }) => ({ url: '/prefetch/results', params: { cursor } })
}
