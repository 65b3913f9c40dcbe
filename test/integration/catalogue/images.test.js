import assert from 'node:assert/strict'
import { test } from 'node:test'

import sharp from 'sharp'

import { ALL_ITEMS_PATH, startClient } from './client.js'

async function downloadImage (url) {
  const response = await fetch(url)
  return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) }
}

test('every gallery URL serves a JPEG of its size with CORS and without credentials', async t => {
  const formatNames = ['Vinyl', 'CD', 'Cassette']
  const releases = formatNames.map((name, index) => ({ id: index + 1, imageCount: 3, formats: [{ name, qty: '1' }] }))
  const { getBody } = await startClient(t, { releases })
  const details = await Promise.all(releases.map(({ id }) => getBody(`/releases/${id}`)))
  const images = details.flatMap(detail => detail.images)
  assert.equal(images.length, 9)
  for (const [url, expectedWidth] of images.flatMap(({ uri, uri150 }) => [[uri, 600], [uri150, 150]])) {
    const { headers, bytes } = await downloadImage(url)
    const { width } = await sharp(bytes).metadata()
    assert.deepEqual([headers.get('access-control-allow-origin'), width], ['*', expectedWidth])
  }
  assert.equal((await downloadImage(images[0].uri.replace('-600', '-1200'))).status, 404)
})

test('a release without art has an empty thumb and spacer.gif under publicUrl', async t => {
  const account = { collection: [7], releases: [{ id: 7, imageCount: 0 }] }
  const { getBody } = await startClient(t, { account, publicUrl: 'http://127.0.0.1/catalogue' })
  const summary = (await getBody(ALL_ITEMS_PATH)).releases[0].basic_information
  assert.deepEqual([summary.thumb, summary.cover_image], ['', 'http://127.0.0.1/catalogue/images/spacer.gif'])
})

test('the image host has its own faults and its own limit', async t => {
  const options = { releases: [7], imagesPerMinute: 4, getNowMs: () => 0 }
  const { catalogue, getBody, getStatus } = await startClient(t, options)
  const { thumb: url } = await getBody('/releases/7')
  function downloadWithFault (type) {
    catalogue.addFault({ type, count: 1 })
    return downloadImage(url)
  }

  const { bytes } = await downloadImage(url)
  assert.equal((await downloadWithFault('imageForbidden')).status, 403)
  assert.match((await downloadWithFault('imageHtml')).bytes.toString(), /^<!DOCTYPE html>/)
  assert.deepEqual((await downloadWithFault('imageTruncated')).bytes, bytes.subarray(0, Math.floor(bytes.length / 2)))
  assert.equal((await downloadImage(url)).status, 429)
  assert.equal(await getStatus('GET', '/releases/7'), 200)
})
