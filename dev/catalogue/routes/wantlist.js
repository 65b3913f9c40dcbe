// Wantlist reads and writes. PUT ignores notes and rating; POST stores them.

import { createApiError } from '../errors.js'
import { sortListItems } from '../list-order.js'
import { requireOwner } from '../oauth/authentication.js'
import { serializeWant } from '../serializers/lists.js'
import { paginateItems } from '../serializers/pagination.js'
import { assertValidRating, truncateNotes } from '../written-values.js'

const WANT_PATH = '/users/:username/wants/:releaseId'

export async function registerWantlistRoutes (app, { settings, store, listHistory, website }) {
  function serializeRow ({ want, username }) {
    const release = store.getListedRelease(want.releaseId)
    return serializeWant({ want, username, release, publicUrl: settings.publicUrl })
  }

  function resolveWant (request) {
    const { username, wantlist } = requireOwner({ request, store })
    const releaseId = Number(request.params.releaseId)
    if (!wantlist.some(want => want.releaseId === releaseId)) throw createApiError('unknownWant')
    return { username, releaseId }
  }

  app.get('/users/:username/wants', async request => {
    const account = requireOwner({ request, store })
    const { username, wantlist } = account
    const laggingLists = listHistory.getLaggingLists({ account, lagMs: settings.listLagMs })
    const listedItems = sortListItems({ items: laggingLists.wantlist, query: request.query, store })
    const { pagination, items } = paginateItems({ request, items: wantlist, listedItems, reportedPageCount: 1 })
    return { pagination, wants: items.map(want => serializeRow({ want, username })) }
  })

  app.put(WANT_PATH, async (request, reply) => {
    const { username } = requireOwner({ request, store })
    const release = store.getRelease(Number(request.params.releaseId), 'unknownWant')
    return reply.code(201).send(serializeRow({ want: website.addWant({ username, releaseId: release.id }), username }))
  })

  app.post(WANT_PATH, async request => {
    const { username, releaseId } = resolveWant(request)
    const { query, body } = request
    const rating = body?.rating ?? (query.rating && Number(query.rating))
    assertValidRating(rating)
    const sentNotes = body?.notes ?? query.notes
    // A blank note leaves the stored one in place.
    const notes = sentNotes?.trim() ? truncateNotes(sentNotes, settings) : undefined
    return serializeRow({ want: website.addWant({ username, releaseId, notes, rating }), username })
  })

  app.delete(WANT_PATH, async (request, reply) => {
    requireOwner({ request, store })
    const isKnownRelease = store.getListedRelease(Number(request.params.releaseId)) !== undefined
    if (isKnownRelease) website.removeWant(resolveWant(request))
    return reply.code(204).send()
  })
}
