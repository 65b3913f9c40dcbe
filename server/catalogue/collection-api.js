// The catalogue's collection calls. A `copy` is `{ instanceId, releaseId, folderId }`, with its current folder.

import {
  checkAddedCopy, checkCollectionPage, checkCollectionValue, checkFields, checkFolder, checkFolders
} from './body-checks.js'
import { getUserPath } from './client.js'
import { createListQuery, mapCollectionItem, mapListPage } from './map-lists.js'
import { normalizeList, parsePositiveInteger } from './values.js'
import { createInvalidResponseError, ignoreUnknownEntity } from './responses.js'
import { parseAmount } from './text.js'

/** The catalogue may apply a POST for this long after a gateway, the connection or this process has failed. */
export const MAX_APPLY_DELAY_MS = 60_000
// The height of the catalogue's own Notes field.
const DEFAULT_LINE_COUNT = 3

function getCopyPath ({ instanceId, releaseId, folderId }) {
  return `/folders/${folderId}/releases/${releaseId}/instances/${instanceId}`
}

function mapFolder ({ id, name, count }) {
  return { id, name, count }
}

function mapField ({ id, name, type, position, options, lines }) {
  const field = { id, name, position: position ?? 0, options: normalizeList(options) }
  if (type === 'dropdown') return { ...field, type, lineCount: 1 }
  return { ...field, type: 'textarea', lineCount: parsePositiveInteger(lines) ?? DEFAULT_LINE_COUNT }
}

export function createCollectionApi ({ client }) {
  function fetchJson ({ context, path, ...request }) {
    return client.fetchJson({ context, path: `${getUserPath(context.account)}/collection${path}`, ...request })
  }

  async function fetchFolders ({ context }) {
    const { folders } = checkFolders(await fetchJson({ context, path: '/folders' }))
    return folders.map(mapFolder)
  }

  async function postFolderName ({ context, path, name }) {
    return mapFolder(checkFolder(await fetchJson({ context, method: 'POST', path, body: { name } })))
  }

  /** Every call may create a folder, also with the name of an existing one. */
  function createFolder ({ context, name }) {
    return postFolderName({ context, path: '/folders', name })
  }

  function renameFolder ({ context, folderId, name }) {
    return postFolderName({ context, path: `/folders/${folderId}`, name })
  }

  async function deleteFolder ({ context, folderId }) {
    await fetchJson({ context, method: 'DELETE', path: `/folders/${folderId}` })
  }

  async function fetchFields ({ context }) {
    const { fields } = checkFields(await fetchJson({ context, path: '/fields' }))
    return fields.map(mapField)
  }

  async function fetchValue ({ context }) {
    const body = checkCollectionValue(await fetchJson({ context, path: '/value' }))
    const { minimum: min, median, maximum: max } = body
    const amounts = { min: parseAmount(min), median: parseAmount(median), max: parseAmount(max) }
    return { ...amounts, formatted: { min, median, max } }
  }

  async function fetchItemPage ({ context, path, page }) {
    const query = createListQuery(page)
    const { pagination, releases } = checkCollectionPage(await fetchJson({ context, path, query }))
    return mapListPage({ pagination, items: releases.map(mapCollectionItem), expectedPage: page })
  }

  function fetchFolderPage ({ context, folderId, page }) {
    return fetchItemPage({ context, path: `/folders/${folderId}/releases`, page })
  }

  async function fetchAllItems ({ context, path }) {
    const { items, itemCount, pageCount } = await fetchItemPage({ context, path, page: 1 })
    for (let page = 2; page <= pageCount; page++) {
      const nextPage = await fetchItemPage({ context, path, page })
      items.push(...nextPage.items)
    }
    if (items.length < itemCount) throw createInvalidResponseError(`rowCount=${items.length}, itemCount=${itemCount}`)
    return items
  }

  /** Returns every copy or throws, because callers conclude from a missing copy that it does not exist. */
  async function fetchCopies ({ context, releaseId }) {
    return await fetchAllItems({ context, path: `/releases/${releaseId}` }).catch(ignoreUnknownEntity) ?? []
  }

  /** Every call creates a copy. `item` is null when the catalogue sends the documented short body. */
  async function createCopy ({ context, releaseId, folderId }) {
    const path = `/folders/${folderId}/releases/${releaseId}`
    const body = checkAddedCopy(await fetchJson({ context, method: 'POST', path }))
    const isFullItem = body.basic_information && body.date_added
    const item = isFullItem ? mapCollectionItem({ ...body, id: releaseId }) : null
    return { instanceId: body.instance_id, item }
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

  return {
    fetchFolders,
    createFolder,
    renameFolder,
    deleteFolder,
    fetchFields,
    fetchValue,
    fetchFolderPage,
    fetchCopies,
    createCopy,
    deleteCopy,
    updateCopy,
    updateFieldValue
  }
}
