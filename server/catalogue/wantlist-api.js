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

  /** An existing want keeps its note when `notes` is empty, and its rating when `rating` is undefined. */
  async function addWant ({ context, releaseId, notes, rating }) {
    const path = `${getWantlistPath(context)}/${releaseId}`
    const writeWant = request => client.fetchJson({ context, path, ...request }).then(checkWant).then(mapWantItem)
    const want = await writeWant({ method: 'PUT' })
    // PUT ignores notes and rating; POST edits them.
    const changes = {}
    if (notes && notes !== want.notes) changes.notes = notes
    if (rating !== undefined && rating !== want.rating) changes.rating = rating
    return Object.keys(changes).length === 0 ? want : writeWant({ method: 'POST', body: changes })
  }

  async function removeWant ({ context, releaseId }) {
    const path = `${getWantlistPath(context)}/${releaseId}`
    await client.fetchJson({ context, method: 'DELETE', path }).catch(ignoreNotFound)
  }

  return { fetchPage, addWant, removeWant }
}
