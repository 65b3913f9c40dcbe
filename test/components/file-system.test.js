import { Platform } from 'react-native'
import { createImageCache } from '#core/images/image-cache.js'
import { fileSystem } from '#platform/file-system.js'
import { device } from './native-modules/device.js'
import { turboModules } from './native-modules/turbo-modules.js'

const { Networking, ReactNativeFs } = turboModules
const IMAGE_URL = 'https://images.test/cover.jpeg'

const downloadCover = signal => fileSystem.downloadFile({ url: IMAGE_URL, fileName: 'cover.jpg', signal })

afterEach(() => jest.restoreAllMocks())

test('a stored image is neither backed up nor purgeable, survives a restart and is deleted by clear', async () => {
  const directoryPath = Platform.select({ ios: '/app/Library/images', android: '/app/Documents/images' })
  jest.spyOn(ReactNativeFs, 'mkdir')
  const cache = createImageCache({ fileSystem })
  cache.setConditions({ isConnected: true })

  const uri = await cache.loadImage(IMAGE_URL)
  expect(uri).toMatch(`file://${directoryPath}/`)
  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(directoryPath, { NSURLIsExcludedFromBackupKey: true })
  expect(await createImageCache({ fileSystem }).loadImage(IMAGE_URL)).toBe(uri)
  expect(device.imageRequests).toHaveLength(1)

  await cache.clear()
  await cache.clear()
  expect([...device.files.keys()]).toEqual([])
})

test('downloadFile sends no cookies, bypasses the HTTP cache, has a timeout and releases the native body', async () => {
  await fileSystem.createDirectory()
  expect(await downloadCover()).toEqual({ statusCode: 200, byteCount: 1002 })
  const headers = { 'cache-control': 'no-store', 'user-agent': 'Sleevecase/1.2.3' }
  expect(device.imageRequests).toMatchObject([{ url: IMAGE_URL, headers, withCredentials: false, timeout: 60_000 }])
  expect(device.blobs.size).toBe(0)
})

test('downloadFile reports status 429 with an empty body and writes no file', async () => {
  await fileSystem.createDirectory()
  device.imageStatus = 429
  expect(await downloadCover()).toEqual({ statusCode: 429, byteCount: 0 })
  expect(await fileSystem.listFileNames()).toEqual([])
})

test('downloadFile rejects without a connection', async () => {
  device.networkState = { isConnected: false }
  await expect(downloadCover()).rejects.toMatchObject({ code: 'ERR_NETWORK' })
})

test('an abort cancels the native request', async () => {
  const abortController = new AbortController()
  jest.spyOn(Networking, 'sendRequest').mockImplementation((request, onRequestId) => {
    if (Platform.OS === 'ios') onRequestId(1)
    setTimeout(() => abortController.abort())
  })
  await expect(downloadCover(abortController.signal)).rejects.toMatchObject({ code: 'ERR_CANCELED' })
  expect(Networking.abortRequest).toHaveBeenCalledTimes(1)
})
