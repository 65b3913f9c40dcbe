import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { createImageCache } from '#core/images/image-cache.js'
import { createFileName } from '#core/images/image-files.js'
import { createFakeFileSystem } from '#test/fakes/file-system.js'
import { createImageHost, createImageUrls } from '#test/support/image-host.js'

const URLS = createImageUrls(8)
const OFFLINE = { conditions: { isConnected: false } }

const getReadyUrls = cache => URLS.filter(url => cache.getImageState(url).status === 'ready')
const getStoredUrls = host => URLS.filter(url => host.fileSystem.files.has(createFileName(url)))

async function startFilledCache (options) {
  const host = createImageHost()
  const cache = await host.startCache(options)
  await host.loadImages(cache, URLS.slice(0, 3))
  return { host, cache, files: host.fileSystem.files }
}

test('after a restart in a moved directory, images are ready offline without a directory listing', async t => {
  const { host, files } = await startFilledCache()
  const fileSystem = createFakeFileSystem({ files, directoryPath: '/updated' })
  const listFileNames = t.mock.method(fileSystem, 'listFileNames')
  const cache = await host.startCache({ ...OFFLINE, fileSystem })
  assert.deepEqual(cache.getImageState(URLS[0]), { status: 'ready', uri: `file:///updated/${createFileName(URLS[0])}` })
  assert.equal(await cache.getByteCount(), 300)
  assert.equal(listFileNames.mock.callCount(), 0)
})

test('an image requested before the journal is read is not downloaded again', async () => {
  const { host } = await startFilledCache()
  const cache = createImageCache(host)
  cache.setConditions({ isConnected: true })
  assert.equal(cache.getImageState(URLS[0]).status, 'pending')
  assert.notEqual(await cache.loadImage(URLS[0]), null)
  assert.equal(host.fileSystem.requestedUrls.length, 3)
})

test('the files on disk equal a reference LRU over any sequence of loads and restarts', async () => {
  const stepsArbitrary = fc.array(fc.constantFrom('restart', ...URLS), { minLength: 20, maxLength: 40 })
  await fc.assert(fc.asyncProperty(stepsArbitrary, async steps => {
    const host = createImageHost()
    let cache = await host.startCache({ maxByteCount: 450 })
    let expectedUrls = []
    for (const step of steps) {
      if (step === 'restart') {
        await cache.flushJournal()
        cache = await host.startCache({ maxByteCount: 450 })
      } else {
        await host.loadImages(cache, [step])
        expectedUrls = [...expectedUrls.filter(url => url !== step), step].slice(-4)
      }
      assert.deepEqual(getReadyUrls(cache), expectedUrls.toSorted())
      assert.deepEqual(getStoredUrls(host), expectedUrls.toSorted())
      assert.equal(await cache.getByteCount(), expectedUrls.length * 100)
    }
  }), { seed: 1, numRuns: 30 })
})

function touchRepeatedly (cache, url) {
  for (let index = 0; index < 3000; index++) cache.subscribe(url, () => {})()
  return cache.flushJournal()
}

test('compaction leaves one record for each file and keeps the LRU order', async () => {
  const { host, cache, files } = await startFilledCache()
  await touchRepeatedly(cache, URLS[0])
  assert.equal(files.get('journal').split(';').length - 1, 3)
  await host.loadImages(await host.startCache({ maxByteCount: 300 }), [URLS[3]])
  assert.deepEqual(getStoredUrls(host), [URLS[0], URLS[2], URLS[3]])
})

test('a compaction that is interrupted while it overwrites the journal loses no image', async t => {
  const { host, cache, files } = await startFilledCache()
  t.mock.method(host.fileSystem, 'writeText', async ({ fileName, text }) => {
    files.set(fileName, text.slice(0, 24))
    throw new Error('ENOSPC')
  })
  await touchRepeatedly(cache, URLS[0])
  const restartedCache = await host.startCache(OFFLINE)
  assert.deepEqual(getReadyUrls(restartedCache), URLS.slice(0, 3))
  assert.equal(await restartedCache.getByteCount(), 300)
})

test('a truncated record is ignored and does not corrupt the next one', async () => {
  const { host, files } = await startFilledCache()
  files.set('journal', files.get('journal').slice(0, -2))
  await host.loadImages(await host.startCache(), [URLS[3]])
  assert.deepEqual(getReadyUrls(await host.startCache(OFFLINE)), [URLS[0], URLS[1], URLS[3]])
})

test('records of a failed journal write are stored by the next flush', async t => {
  const { host, cache } = await startFilledCache()
  t.mock.method(host.fileSystem, 'appendText', () => Promise.reject(new Error('ENOSPC')), { times: 1 })
  await host.loadImages(cache, [URLS[3]])
  await cache.flushJournal()
  assert.deepEqual(getReadyUrls(await host.startCache(OFFLINE)), URLS.slice(0, 4))
})

test('reconcileFiles deletes a file without a record, and prefetches a cover whose file is missing', async () => {
  const { host, cache, files } = await startFilledCache()
  cache.setCoverUrls(URLS.slice(0, 3))
  files.delete(createFileName(URLS[0]))
  files.set(createFileName(URLS[7]), 'partial download')
  await cache.reconcileFiles()
  assert.equal(cache.getCoverProgress().savedCount, 2)
  await host.advanceTime(1000)
  assert.deepEqual(getStoredUrls(host), URLS.slice(0, 3))
  assert.deepEqual(getReadyUrls(await host.startCache(OFFLINE)), URLS.slice(0, 3))
})

test('after a sign-out, a late download writes nothing', async () => {
  const { host, cache, files } = await startFilledCache()
  cache.subscribe(URLS[0], () => {})
  const lateUri = cache.loadImage(URLS[3])
  await host.advanceTime(50)
  cache.stop()
  await cache.clear()
  await host.fileSystem.createDirectory()
  await host.advanceTime(1000)
  await cache.flushJournal()
  assert.equal(await lateUri, null)
  assert.deepEqual([...files.keys()], [])
  assert.equal(await cache.getByteCount(), 0)
})

test('after clear, visible images load again and prefetch waits for resumePrefetch', async () => {
  const { host, cache } = await startFilledCache()
  cache.setCoverUrls(URLS)
  for (const url of [URLS[0], URLS[3]]) cache.subscribe(url, () => {})
  await host.advanceTime(50)
  await cache.clear()
  await host.advanceTime(1000)
  assert.deepEqual(getStoredUrls(host), [URLS[0], URLS[3]])
  const progress = cache.getCoverProgress()
  assert.deepEqual(progress, { savedCount: 2, totalCount: 8, isDownloading: false, pauseReason: 'cleared' })
  cache.resumePrefetch()
  await host.advanceTime(1000)
  assert.deepEqual(getStoredUrls(host), URLS)
})

test('prefetch stops short of the limit and evicts nothing, while visible images still load', async () => {
  const { host, cache } = await startFilledCache({ maxByteCount: 10_000 })
  cache.setCoverUrls(createImageUrls(200, 'prefetched'))
  await host.advanceTime(60_000)
  const progress = cache.getCoverProgress()
  assert.deepEqual(progress, { savedCount: 89, totalCount: 200, isDownloading: false, pauseReason: 'cacheFull' })
  await host.loadImages(cache, [URLS[3]])
  assert.deepEqual(getReadyUrls(cache), URLS.slice(0, 4))
})
