// The catalogue's wantlist calls. Both writes are safe to repeat.

import { ignoreNotFound } from '../shared/errors.js'
import { checkWant, checkWantlistPage } from './body-checks.js'
import { getUserPath } from './client.js'
import { createListQuery, mapListPage, mapWantItem } from './map-lists.js'

function getWantlistPath ({ account }) {
  return `${getUserPath(account)}/wants`
}

export function createWantlistApi ({ client }) {
  async function fetchPage ({ context, page }) {
    const body = await client.fetchJson({ context, path: getWantlistPath(context), query: createListQuery(page) })
    const { pagination, wants } = checkWantlistPage(body)
    return mapListPage({ pagination, items: wants.map(mapWantItem), expectedPage: page })
  }

  async function addWant ({ context, releaseId, notes }) {
    const request = { context, path: `${getWantlistPath(context)}/${releaseId}`, body: notes ? { notes } : undefined }
    const item = mapWantItem(checkWant(await client.fetchJson({ ...request, method: 'PUT' })))
    if (!notes || item.notes === notes) return item
    // PUT does not always store the notes; POST edits them.
    await client.fetchJson({ ...request, method: 'POST' })
    return { ...item, notes }
  }

  async function removeWant ({ context, releaseId }) {
    const path = `${getWantlistPath(context)}/${releaseId}`
    await client.fetchJson({ context, method: 'DELETE', path }).catch(ignoreNotFound)
  }

  return { fetchPage, addWant, removeWant }
}
