// The catalogue's wantlist calls. Every write is safe to repeat.

import { ignoreNotFound } from '../shared/errors.js'
import { checkWant, checkWantlistPage } from './body-checks.js'
import { getUserPath } from './client.js'
import { CLEARED_NOTES, createListQuery, isBlankNotes, mapListPage, mapWantItem } from './map-lists.js'

function getWantlistPath ({ account }) {
  return `${getUserPath(account)}/wants`
}

export function createWantlistApi ({ client }) {
  async function fetchPage ({ context, page }) {
    const body = await client.fetchJson({ context, path: getWantlistPath(context), query: createListQuery(page) })
    const { pagination, wants } = checkWantlistPage(body)
    return mapListPage({ pagination, items: wants.map(mapWantItem), expectedPage: page })
  }

  async function writeWant ({ context, releaseId, method, body }) {
    const path = `${getWantlistPath(context)}/${releaseId}`
    return mapWantItem(checkWant(await client.fetchJson({ context, method, path, body })))
  }

  /** An undefined value stays as it is. A blank or null `notes` clears the note. */
  function editWant ({ context, releaseId, notes, rating }) {
    const isClearingNotes = notes !== undefined && isBlankNotes(notes)
    const body = { notes: isClearingNotes ? CLEARED_NOTES : notes, rating }
    return writeWant({ context, releaseId, method: 'POST', body })
  }

  /** An existing want keeps its note when `notes` is blank, and its rating when `rating` is undefined. */
  async function addWant ({ context, releaseId, notes, rating }) {
    // PUT ignores notes and rating.
    const want = await writeWant({ context, releaseId, method: 'PUT' })
    const changes = {}
    if (!isBlankNotes(notes) && notes !== want.notes) changes.notes = notes
    if (rating !== undefined && rating !== want.rating) changes.rating = rating
    return Object.keys(changes).length === 0 ? want : editWant({ context, releaseId, ...changes })
  }

  async function removeWant ({ context, releaseId }) {
    const path = `${getWantlistPath(context)}/${releaseId}`
    await client.fetchJson({ context, method: 'DELETE', path }).catch(ignoreNotFound)
  }

  return { fetchPage, addWant, editWant, removeWant }
}
