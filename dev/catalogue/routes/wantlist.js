// Wantlist reads and writes. Reports conflict on whether PUT stores notes, so only POST stores them here.

import { createApiError } from '../errors.js'
import { sortListItems } from '../list-order.js'
import { requireOwner } from '../oauth/authentication.js'
import { serializeWant } from '../serializers/lists.js'
import { paginateItems } from '../serializers/pagination.js'

const WANT_PATH = '/users/:username/wants/:releaseId'

export async function registerWantlistRoutes (app, { settings, store, website }) {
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
    const { username, wantlist } = requireOwner({ request, store })
    const sortedWants = sortListItems({ items: wantlist, query: request.query, store })
    const { pagination, items } = paginateItems({ request, items: sortedWants, reportedPageCount: 1 })
    return { pagination, wants: items.map(want => serializeRow({ want, username })) }
  })

  app.put(WANT_PATH, async (request, reply) => {
    const { username } = requireOwner({ request, store })
    const release = store.getRelease(Number(request.params.releaseId), 'unknownWant')
    return reply.code(201).send(serializeRow({ want: website.addWant({ username, releaseId: release.id }), username }))
  })

  app.post(WANT_PATH, async request => {
    const { username, releaseId } = resolveWant(request)
    const notes = request.body?.notes ?? request.query.notes
    return serializeRow({ want: website.addWant({ username, releaseId, notes }), username })
  })

  app.delete(WANT_PATH, async (request, reply) => {
    website.removeWant(resolveWant(request))
    return reply.code(204).send()
  })
}
