// The catalogue's collection calls. A `copy` is `{ instanceId, releaseId, folderId }`, with the folder that it is in now.

import { ignoreNotFound } from '../shared/errors.js'
import { checkAddedCopy, checkCollectionPage, checkCollectionValue, checkFields, checkFolders } from './body-checks.js'
import { getUserPath } from './client.js'
import { createListQuery, mapCollectionItem, mapListPage } from './map-lists.js'
import { normalizeList } from './map-release.js'
import { parseAmount } from './text.js'

function getCopyPath ({ instanceId, releaseId, folderId }) {
  return `/folders/${folderId}/releases/${releaseId}/instances/${instanceId}`
}

export function createCollectionApi ({ client }) {
  function fetchJson ({ context, path, ...request }) {
    return client.fetchJson({ context, path: `${getUserPath(context.account)}/collection${path}`, ...request })
  }

  async function fetchFolders ({ context }) {
    const { folders } = checkFolders(await fetchJson({ context, path: '/folders' }))
    return folders.map(({ id, name, count }) => ({ id, name, count }))
  }

  async function fetchFields ({ context }) {
    const { fields } = checkFields(await fetchJson({ context, path: '/fields' }))
    return fields.map(({ id, name, type, position, options }) => (
      { id, name, type: type === 'dropdown' ? type : 'textarea', position: position ?? 0, options: normalizeList(options) }
    ))
  }

  async function fetchValue ({ context }) {
    const { minimum: min, median, maximum: max } = checkCollectionValue(await fetchJson({ context, path: '/value' }))
    return { min: parseAmount(min), median: parseAmount(median), max: parseAmount(max), formatted: { min, median, max } }
  }

  async function fetchItemPage ({ context, path, page }) {
    const { pagination, releases } = checkCollectionPage(await fetchJson({ context, path, query: createListQuery(page) }))
    return mapListPage({ pagination, items: releases.map(mapCollectionItem), expectedPage: page })
  }

  function fetchFolderPage ({ context, folderId, page }) {
    return fetchItemPage({ context, path: `/folders/${folderId}/releases`, page })
  }

  async function fetchCopies ({ context, releaseId }) {
    const path = `/releases/${releaseId}`
    const firstPage = await fetchItemPage({ context, path, page: 1 }).catch(ignoreNotFound)
    if (!firstPage) return []
    const copies = firstPage.items
    for (let page = 2; page <= firstPage.pageCount; page++) copies.push(...(await fetchItemPage({ context, path, page })).items)
    return copies
  }

  /** Every call creates a copy. `item` is null when the catalogue sends the documented short body. */
  async function createCopy ({ context, releaseId, folderId }) {
    const body = checkAddedCopy(await fetchJson({ context, method: 'POST', path: `/folders/${folderId}/releases/${releaseId}` }))
    const isFullItem = body.basic_information && body.date_added
    return { instanceId: body.instance_id, item: isFullItem ? mapCollectionItem({ ...body, id: releaseId }) : null }
  }

  async function deleteCopy ({ context, copy }) {
    await fetchJson({ context, method: 'DELETE', path: getCopyPath(copy) })
  }

  async function updateCopy ({ context, copy, rating, targetFolderId }) {
    await fetchJson({ context, method: 'POST', path: getCopyPath(copy), body: { rating, folder_id: targetFolderId } })
  }

  async function updateFieldValue ({ context, copy, fieldId, value }) {
    await fetchJson({ context, method: 'POST', path: `${getCopyPath(copy)}/fields/${fieldId}`, body: { value } })
  }

  return { fetchFolders, fetchFields, fetchValue, fetchFolderPage, fetchCopies, createCopy, deleteCopy, updateCopy, updateFieldValue }
}
