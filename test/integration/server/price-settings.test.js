// Prices follow a change of currency or of seller settings on the website.

import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, enqueueJobs, GENERIC_404_FAULT } from './support/requests.js'

const releases = [1, 2, 3].map(id => ({ id, lowestPrice: 10, suggestedPrice: 20 }))
const { catalogue, addUser, countRows } = await startFixture()

async function getPrice ({ sendRequest }, releaseId = 1) {
  return (await sendRequest('GET', `/releases/${releaseId}/price`)).body
}

async function getLowestPrice (user) {
  const { lowest, currency } = await getPrice(user)
  return `${lowest} ${currency}`
}

async function getSellerStatus ({ sendRequest }, releaseId = 1) {
  return (await sendRequest('GET', `/me/seller-settings?releaseId=${releaseId}`)).body.hasSellerSettings
}

test("a lowest price is cached under the response's currency", async () => {
  const [user, otherUser] = [await addUser({ currency: 'DKK', releases }), await addUser({ currency: 'DKK' })]
  catalogue.website.updateAccount({ username: user.username, currency: 'JPY' })
  assert.deepEqual([await getLowestPrice(user), await getLowestPrice(user)], ['1500 JPY', '1500 JPY'])
  assert.equal(await countRows('cache_entries WHERE leased_until IS NOT NULL'), 0)
  assert.equal(await getLowestPrice(otherUser), '68 DKK')
  assert.equal(catalogue.getRequests({ path: '/stats' }).length, 2)
})

test('a request that waits for a concurrent call does not take its price in another currency', async () => {
  const [user, otherUser] = [await addUser({ currency: 'DKK', releases }), await addUser({ currency: 'DKK' })]
  catalogue.website.updateAccount({ username: user.username, currency: 'JPY' })
  const hold = catalogue.holdReply({ path: '/stats' })
  const firstPrice = getLowestPrice(user)
  await hold.received
  const otherPrice = getLowestPrice(otherUser)
  await otherUser.sendRequest('GET', '/folders')
  hold.release()
  assert.deepEqual([await firstPrice, await otherPrice], ['1500 JPY', '68 DKK'])
})

test('a change of currency replaces suggestions, also those of results that were not collected yet', async () => {
  const user = await addUser({ hasSellerSettings: true, releases })
  await getPrice(user, 1)
  await getPrice(user, 2)
  assert.equal(await enqueueJobs({ ...user, resourceType: 'price', releaseIds: [1] }), 0)
  const yenBuyer = await addUser({ currency: 'JPY' })
  await Promise.all([getPrice(yenBuyer, 1), getPrice(yenBuyer, 2)])

  catalogue.website.updateAccount({ username: user.username, currency: 'JPY', sellerCurrency: 'JPY' })
  await user.sendRequest('GET', '/me')
  await enqueueJobs({ ...user, resourceType: 'price', releaseIds: [2] })
  const { items } = await collectResults(user)
  const suggestions = items.map(({ data }) => `${data.suggested} ${data.suggestionCurrency}`)
  assert.deepEqual(suggestions, ['3000 JPY', '3000 JPY'])
})

test('GET /me/seller-settings costs one request, and later prices carry suggestions', async () => {
  const user = await addUser({ releases })
  await Promise.all([1, 2, 3].map(releaseId => getPrice(user, releaseId)))
  assert.equal(await getSellerStatus(user), false)
  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: true })
  catalogue.clearRequests()
  assert.equal(await getSellerStatus(user), true)
  assert.equal((await getPrice(user, 1)).suggested, 20)
  assert.equal(catalogue.getRequests().length, 1)

  assert.equal((await getPrice(user, 2)).suggested, 20)
  await enqueueJobs({ ...user, resourceType: 'price', releaseIds: [3] })
  assert.equal((await collectResults(user)).items[0].data.suggested, 20)
  assert.equal(catalogue.getRequests().length, 3)
})

test('the release whose suggestions were refused has them once the settings are complete again', async () => {
  const user = await addUser({ hasSellerSettings: true, releases })
  await getPrice(user, 1)
  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: false })
  assert.equal((await getPrice(user, 2)).hasSellerSettings, false)
  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: true })
  assert.equal(await getSellerStatus(user, 1), true)
  assert.equal((await getPrice(user, 2)).suggested, 20)
})

test('an unknown release or a generic 404 leaves the seller status unchanged', async () => {
  const user = await addUser({ releases })
  await getPrice(user)
  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: true })
  assert.equal(await getSellerStatus(user, 999), null)
  catalogue.addFault(GENERIC_404_FAULT)
  assertError(await user.sendRequest('GET', '/me/seller-settings?releaseId=1'), 502, 'catalogue_unavailable')
  assert.equal((await getPrice(user)).hasSellerSettings, false)
})

test('the collection value names the currency of its amounts, for one more request after a change', async () => {
  const { username, sendRequest } = await addUser({ collection: [1], releases })
  for (const [currency, expectedMedian] of [['CAD', 27], ['DKK', 136], ['JPY', 3000], ['USD', 20]]) {
    catalogue.website.updateAccount({ username, currency })
    for (const expectedRequestCount of [2, 1]) {
      catalogue.clearRequests()
      const { body } = await sendRequest('GET', '/collection/value')
      assert.deepEqual([body.median, body.currency], [expectedMedian, currency])
      assert.equal(catalogue.getRequests().length, expectedRequestCount)
    }
  }
})
