// Identity and profile. Every account is private, so only its owner sees the counts.

import { requireAccount } from '../oauth/authentication.js'
import { getUserUrl, WEBSITE_URL } from '../serializers/urls.js'

function serializeIdentity ({ userId, username }) {
  return { id: userId, username, resource_url: getUserUrl(username) }
}

function serializePrivateFields ({ userId, collection, wantlist }) {
  return { num_collection: collection.length, num_wantlist: wantlist.length, email: `user${userId}@example.com` }
}

export async function registerUserRoutes (app, { store }) {
  app.get('/oauth/identity', async request => {
    const identity = serializeIdentity(requireAccount(request))
    return { ...identity, consumer_name: 'Sleevecase' }
  })

  app.get('/users/:username', async request => {
    const viewer = request.headers.authorization && requireAccount(request)
    const account = store.getAccount(request.params.username)
    const userUrl = getUserUrl(account.username)
    return {
      ...serializeIdentity(account),
      uri: `${WEBSITE_URL}/user/${encodeURIComponent(account.username)}`,
      name: '',
      registered: '2012-03-01T09:00:00-08:00',
      collection_folders_url: `${userUrl}/collection/folders`,
      collection_fields_url: `${userUrl}/collection/fields`,
      wantlist_url: `${userUrl}/wants`,
      avatar_url: '',
      curr_abbr: account.currency,
      activated: true,
      ...(viewer === account && serializePrivateFields(account))
    }
  })
}
