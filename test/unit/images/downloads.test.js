import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createJpegBody } from '#test/fakes/file-system.js'
import { createImageHost, createImageUrls } from '#test/support/image-host.js'

const MINUTE_MS = 60_000
const [IMAGE_URL] = createImageUrls(1)

async function startHostAndCache (options) {
  const host = createImageHost(options)
  return { host, cache: await host.startCache(), requestedUrls: host.fileSystem.requestedUrls }
}

const showImages = (cache, urls) => urls.map(url => cache.subscribe(url, () => {}))

test('subscribers and prefetch share one download, which notifies only its own subscribers', async t => {
  const { host, cache, requestedUrls } = await startHostAndCache()
  const listener = t.mock.fn()
  cache.setCoverUrls([IMAGE_URL, IMAGE_URL])
  cache.subscribe(IMAGE_URL, listener)
  assert.deepEqual(cache.getImageState(IMAGE_URL), { status: 'pending', uri: null })
  const [uri] = await host.loadImages(cache, createImageUrls(3))
  assert.deepEqual(requestedUrls, createImageUrls(3))
  assert.equal(listener.mock.callCount(), 1)
  assert.deepEqual(cache.getImageState(IMAGE_URL), { status: 'ready', uri })
  assert.equal(cache.getImageState(IMAGE_URL), cache.getImageState(IMAGE_URL))
})

test('an empty URL and spacer.gif are unavailable without a request', async () => {
  const { host, cache, requestedUrls } = await startHostAndCache()
  const urls = ['', undefined, 'https://images.test/9f2/images/spacer.gif']
  assert.deepEqual(await host.loadImages(cache, urls), [null, null, null])
  assert.deepEqual(requestedUrls, [])
})

const INVALID_RESPONSES = {
  'status 403': { statusCode: 403 },
  'HTML with status 200': { body: '<!doctype html><title>Just a moment</title>' },
  'a truncated file': { body: createJpegBody(1000).slice(0, 500) }
}

for (const [name, response] of Object.entries(INVALID_RESPONSES)) {
  test(`${name} is unavailable and not cached, counts as missing, and is retried with backoff`, async () => {
    const { host, cache, requestedUrls } = await startHostAndCache()
    host.createResponse = () => response
    cache.setCoverUrls([IMAGE_URL])
    showImages(cache, [IMAGE_URL])
    await host.advanceTime(10 * MINUTE_MS)
    assert.equal(cache.getImageState(IMAGE_URL).status, 'unavailable')
    assert.equal(host.fileSystem.files.size, 0)
    assert.equal(requestedUrls.length, 4)
    const progress = cache.getCoverProgress()
    assert.deepEqual(progress, { savedCount: 0, totalCount: 1, isDownloading: false, pauseReason: 'failed' })
    host.createResponse = () => ({})
    await host.advanceTime(6 * MINUTE_MS)
    assert.equal(cache.getImageState(IMAGE_URL).status, 'ready')
  })
}

const TRANSIENT_FAILURES = {
  'a network error': () => { throw new Error('ECONNRESET') },
  'status 503': () => ({ statusCode: 503 }),
  'an empty file': () => ({ body: '' })
}

for (const [name, createResponse] of Object.entries(TRANSIENT_FAILURES)) {
  test(`${name} is retried with backoff until the image loads`, async () => {
    const { host, cache, requestedUrls } = await startHostAndCache()
    host.createResponse = createResponse
    showImages(cache, [IMAGE_URL])
    await host.advanceTime(MINUTE_MS)
    assert.equal(cache.getImageState(IMAGE_URL).status, 'unavailable')
    assert.equal(requestedUrls.length, 6)
    host.createResponse = () => ({})
    await host.advanceTime(MINUTE_MS)
    assert.equal(cache.getImageState(IMAGE_URL).status, 'ready')
  })
}

test('rejected, interrupted and waiting images load when the connection returns', async () => {
  const { host, cache } = await startHostAndCache()
  const urls = createImageUrls(3)
  const getStatuses = () => urls.map(url => cache.getImageState(url).status)
  host.createResponse = () => ({ body: '<title>Sign in to this network</title>' })
  showImages(cache, [urls[0]])
  await host.advanceTime(1000)
  host.createResponse = () => ({})
  showImages(cache, [urls[1]])
  await host.advanceTime(50)
  cache.setConditions({ isConnected: false })
  showImages(cache, [urls[2]])
  await host.advanceTime(MINUTE_MS)
  assert.deepEqual(getStatuses(), ['unavailable', 'unavailable', 'unavailable'])
  cache.setConditions({ isConnected: true })
  await host.advanceTime(100)
  assert.deepEqual(getStatuses(), ['ready', 'ready', 'ready'])
})

test('the latest screen downloads first, in reading order, and an image scrolled past is skipped', async () => {
  const { host, cache, requestedUrls } = await startHostAndCache()
  const prefetchedUrls = createImageUrls(6, 'prefetched')
  const coveredUrls = createImageUrls(6, 'covered')
  const frontUrls = createImageUrls(6, 'front')
  cache.setConditions({ isConnected: false })
  cache.setCoverUrls(prefetchedUrls)
  showImages(cache, coveredUrls)
  showImages(cache, createImageUrls(6, 'skipped')).forEach(unsubscribe => unsubscribe())
  await host.advanceTime(1000)
  showImages(cache, frontUrls)
  cache.setConditions({ isConnected: true })
  await host.advanceTime(MINUTE_MS)
  assert.deepEqual(requestedUrls, [...frontUrls, ...coveredUrls, ...prefetchedUrls])
})

test('a visible image does not wait for stalled prefetch downloads', async () => {
  const { host, cache } = await startHostAndCache()
  host.createResponse = url => url === IMAGE_URL ? {} : new Promise(() => {})
  cache.setCoverUrls(createImageUrls(50, 'stalled'))
  await host.advanceTime(1000)
  showImages(cache, [IMAGE_URL])
  await host.advanceTime(100)
  assert.equal(cache.getImageState(IMAGE_URL).status, 'ready')
})

test('prefetch slows down while the host refuses every image', async () => {
  const { host, cache, requestedUrls } = await startHostAndCache()
  host.createResponse = () => ({ statusCode: 403 })
  cache.setCoverUrls(createImageUrls(1000))
  await host.advanceTime(5 * MINUTE_MS)
  assert.ok(requestedUrls.length < 40, `requestCount=${requestedUrls.length}`)
})

test('at 40 requests a minute, no new screen waits for the window, and prefetch completes', async () => {
  const { host, cache } = await startHostAndCache({ requestsPerMinute: 40 })
  const urls = createImageUrls(400)
  cache.setCoverUrls(urls)
  await host.advanceTime(2 * MINUTE_MS)
  for (let screenIndex = 1; screenIndex <= 8; screenIndex++) {
    const visibleUrls = urls.slice(-10 * screenIndex).slice(0, 10)
    showImages(cache, visibleUrls)
    await host.advanceTime(300)
    assert.deepEqual(visibleUrls.filter(url => cache.getImageState(url).status !== 'ready'), [])
    await host.advanceTime(MINUTE_MS)
  }
  assert.equal(cache.getCoverProgress().isDownloading, true)
  await host.advanceTime(6 * MINUTE_MS)
  const progress = cache.getCoverProgress()
  assert.deepEqual(progress, { savedCount: 400, totalCount: 400, isDownloading: false, pauseReason: null })
  assert.ok(host.refusedCount <= 10, `refusedCount=${host.refusedCount}`)
})
