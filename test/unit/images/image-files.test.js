import assert from 'node:assert/strict'
import { test } from 'node:test'
import sharp from 'sharp'
import { createFileName, isCompleteImage } from '#core/images/image-files.js'
import { createFakeFileSystem, createJpegBody } from '#test/fakes/file-system.js'
import { createImageUrls } from '#test/support/image-host.js'

function checkBody (body) {
  const fileSystem = createFakeFileSystem({ files: new Map([['image', body]]) })
  return isCompleteImage({ fileSystem, fileName: 'image', byteCount: body.length })
}

for (const format of ['jpeg', 'png', 'gif', 'webp']) {
  test(`isCompleteImage accepts a ${format} file and rejects every truncation of it`, async () => {
    const pixels = Uint8Array.from({ length: 16 * 16 * 3 }, (_, index) => index * index % 251)
    const buffer = await sharp(pixels, { raw: { width: 16, height: 16, channels: 3 } }).toFormat(format).toBuffer()
    const body = buffer.toString('latin1')
    assert.equal(await checkBody(body), true)
    for (let byteCount = 1; byteCount < body.length; byteCount++) {
      assert.equal(await checkBody(body.slice(0, byteCount)), false, `byteCount=${byteCount}`)
    }
  })
}

test('isCompleteImage accepts padding after the JPEG end marker', async () => {
  assert.equal(await checkBody(`${createJpegBody()}\0\0\r\n`), true)
})

test('createFileName gives 100,000 similar URLs distinct names', () => {
  assert.equal(new Set(createImageUrls(100_000).map(createFileName)).size, 100_000)
})

test('createFileName takes no character from the URL', () => {
  assert.match(createFileName('https://images.test/../坂本 ;\n.jpeg'), /^[0-9a-f]{16}\.jpg$/)
})
