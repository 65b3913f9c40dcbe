import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY_MS, HOUR_MS } from '@sleevecase/common/cache-ages.js'
import { startFixture } from './support/fixture.js'
import { assertError, collectResults, createRange, enqueueJobs, GENERIC_404_FAULT } from './support/requests.js'

const PRICED_RELEASE = { id: 100, lowestPrice: 12.5, numForSale: 3, suggestedPrice: 26 }
const { catalogue, addUser, advanceClock } = await startFixture()

function countRequests (path) {
  return catalogue.getRequests({ path }).length
}

async function getPrice ({ sendRequest }, releaseId = PRICED_RELEASE.id) {
  const { status, body } = await sendRequest('GET', `/releases/${releaseId}/price`)
  assert.equal(status, 200)
  return body
}

test('a detail is shared between accounts for 30 days and keeps the time of the catalogue response', async () => {
  const [user, otherUser] = [await addUser({ collection: [1] }), await addUser()]
  const { body: release } = await user.sendRequest('GET', '/releases/1')
  advanceClock(29 * DAY_MS)
  assert.deepEqual((await otherUser.sendRequest('GET', '/releases/1')).body, release)
  assert.equal(countRequests('/releases/1'), 1)
  advanceClock(DAY_MS)
  assert.ok((await otherUser.sendRequest('GET', '/releases/1')).body.detailCachedAt > release.detailCachedAt)
  assert.equal(countRequests('/releases/1'), 2)
})

test('concurrent requests for one release make one call per resource', async () => {
  const users = [await addUser({ collection: [1], hasSellerSettings: true }), await addUser()]
  const paths = ['/releases/1', '/releases/1/price']
  const sendRequests = index => paths.map(path => users[index % 2].sendRequest('GET', path))
  const responses = await Promise.all(createRange(0, 10).flatMap(sendRequests))
  assert.ok(responses.every(({ status }) => status === 200))
  assert.deepEqual(['/releases/1', '/stats', '/price_suggestions'].map(countRequests), [1, 1, 2])
})

test("one account's revoked token does not fail another account's concurrent request", async () => {
  const [revokedUser, otherUser] = [await addUser({ collection: [1] }), await addUser()]
  catalogue.website.revokeTokens(revokedUser)
  const hold = catalogue.holdReply({ path: '/releases/1' })
  const revokedResponse = revokedUser.sendRequest('GET', '/releases/1')
  await hold.received
  const otherResponse = otherUser.sendRequest('GET', '/releases/1')
  await otherUser.sendRequest('GET', '/folders')
  hold.release()
  assert.deepEqual([(await revokedResponse).status, (await otherResponse).status], [401, 200])
})

test("a release's own 404 is final for a day, with an empty price and no suggestion request", async () => {
  const user = await addUser({ hasSellerSettings: true })
  for (let index = 0; index < 2; index++) {
    assertError(await user.sendRequest('GET', '/releases/999'), 404, 'not_found')
    const { fetchedAt, ...price } = await getPrice(user, 999)
    assert.deepEqual(price, {
      releaseId: 999,
      lowest: null,
      currency: 'USD',
      numForSale: 0,
      suggested: null,
      suggestionsByCondition: {},
      suggestionCurrency: null,
      hasSellerSettings: true
    })
  }
  assert.equal(catalogue.getRequests().length, 2)

  catalogue.website.updateRelease({ releaseId: 999 })
  for (const [elapsedMs, expectedStatus] of [[23 * HOUR_MS, 'notFound'], [HOUR_MS, 'ready']]) {
    advanceClock(elapsedMs)
    for (const resourceType of ['detail', 'price']) await enqueueJobs({ ...user, resourceType, releaseIds: [999] })
    const { items } = await collectResults(user)
    assert.deepEqual(items.map(item => item.status), [expectedStatus, expectedStatus])
  }
})

test('nothing for sale and no suggestions are a final result for a seller', async () => {
  const releases = [{ id: 101, lowestPrice: null, suggestedPrice: null }]
  const price = await getPrice(await addUser({ hasSellerSettings: true, releases }), 101)
  assert.deepEqual([price.lowest, price.numForSale, price.suggested, price.hasSellerSettings], [null, 0, null, true])
})

test('a transient failure is never cached as a missing price', async () => {
  const user = await addUser({ hasSellerSettings: true, releases: [PRICED_RELEASE] })
  for (const path of ['/stats', '/price_suggestions']) {
    const invalidBodyFault = { type: 'customBody', body: { message: 'Maintenance' } }
    for (const fault of [{ type: 'serverError' }, { type: 'html', status: 404 }, invalidBodyFault, GENERIC_404_FAULT]) {
      catalogue.addFault({ ...fault, path, count: 1 })
      assertError(await user.sendRequest('GET', '/releases/100/price'), 502, 'catalogue_unavailable')
    }
  }
  const price = await getPrice(user)
  assert.deepEqual([price.lowest, price.numForSale, Math.round(price.suggested)], [12.5, 3, 26])
})

test('a detail is requested again after a generic JSON 404', async () => {
  const { sendRequest } = await addUser({ collection: [1] })
  catalogue.addFault({ ...GENERIC_404_FAULT, count: 1 })
  assertError(await sendRequest('GET', '/releases/1'), 502, 'catalogue_unavailable')
  assert.equal((await sendRequest('GET', '/releases/1')).status, 200)
})

test('lowest prices are shared per currency for 24 hours, and suggestions are not shared', async () => {
  const seller = await addUser({ hasSellerSettings: true, sellerCurrency: 'GBP', releases: [PRICED_RELEASE] })
  const [buyer, euroBuyer] = [await addUser(), await addUser({ currency: 'EUR' })]
  const sellerPrice = await getPrice(seller)
  const conditionCount = Object.keys(sellerPrice.suggestionsByCondition).length
  assert.deepEqual([sellerPrice.currency, sellerPrice.suggestionCurrency, conditionCount], ['USD', 'GBP', 8])

  advanceClock(23 * HOUR_MS)
  const noSuggestions = { suggested: null, suggestionsByCondition: {}, suggestionCurrency: null }
  assert.deepEqual(await getPrice(buyer), { ...sellerPrice, ...noSuggestions, hasSellerSettings: false })
  assert.equal((await getPrice(euroBuyer)).currency, 'EUR')
  advanceClock(HOUR_MS)
  await getPrice(buyer)
  assert.deepEqual(catalogue.getRequests({ path: '/stats' }).map(({ query }) => query.curr_abbr), ['USD', 'EUR', 'USD'])
})

test("a change of the account's currency takes effect with the next GET /me", async () => {
  const user = await addUser({ releases: [PRICED_RELEASE] })
  await getPrice(user)
  catalogue.website.updateAccount({ username: user.username, currency: 'JPY' })
  await user.sendRequest('GET', '/me')
  assert.equal((await getPrice(user)).currency, 'JPY')
})

test('an account without seller settings is asked for suggestions once a day', async () => {
  const user = await addUser({ collection: createRange(1, 8), releases: [PRICED_RELEASE] })
  const prices = await Promise.all(createRange(1, 6).map(releaseId => getPrice(user, releaseId)))
  assert.ok(prices.every(price => !price.hasSellerSettings))
  assert.equal(countRequests('/price_suggestions'), 1)

  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: true })
  advanceClock(DAY_MS)
  assert.equal(Math.round((await getPrice(user)).suggested), 26)
  assert.equal(countRequests('/price_suggestions'), 2)

  catalogue.website.updateAccount({ username: user.username, hasSellerSettings: false })
  const refusedPrices = [await getPrice(user, 7), await getPrice(user, 8)]
  assert.deepEqual(refusedPrices.map(price => price.hasSellerSettings), [false, false])
  assert.equal(countRequests('/price_suggestions'), 3)
})

test('a suggestion that is refused with 401, 403 or 422 is not an expired sign-in', async () => {
  for (const status of [401, 403, 422]) {
    for (const message of ['You must fill out your seller settings first.', 'Refused.']) {
      const user = await addUser({ releases: [PRICED_RELEASE] })
      catalogue.addFault({ type: 'customBody', path: '/price_suggestions', status, body: { message }, count: 1 })
      assert.equal((await getPrice(user)).hasSellerSettings, false)
      assert.equal((await user.sendRequest('GET', '/me')).status, 200)
    }
  }
})
