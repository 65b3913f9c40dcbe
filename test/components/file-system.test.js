import { Platform } from 'react-native'
import { createImageCache } from '#core/images/image-cache.js'
import { fileSystem } from '#platform/file-system.js'
import { device } from './native-modules/device.js'
import { turboModules } from './native-modules/turbo-modules.js'

const { ReactNativeFs } = turboModules
const IMAGE_URL = 'https://images.test/cover.jpeg'

afterEach(() => jest.restoreAllMocks())

test('a stored image is neither backed up nor purgeable, survives a restart and is deleted by clear', async () => {
  const directoryPath = Platform.select({ ios: '/app/Library/images', android: '/app/Documents/images' })
  jest.spyOn(ReactNativeFs, 'mkdir')
  jest.spyOn(ReactNativeFs, 'downloadFile')
  const cache = createImageCache({ fileSystem })
  cache.setConditions({ isConnected: true })

  const uri = await cache.loadImage(IMAGE_URL)
  expect(uri).toMatch(`file://${directoryPath}/`)
  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(directoryPath, { NSURLIsExcludedFromBackupKey: true })
  const expectedOptions = { fromUrl: IMAGE_URL, cacheable: false, headers: { 'User-Agent': 'Sleevecase/1.2.3' } }
  expect(ReactNativeFs.downloadFile.mock.calls).toMatchObject([[expectedOptions]])
  expect(await createImageCache({ fileSystem }).loadImage(IMAGE_URL)).toBe(uri)

  await cache.clear()
  await cache.clear()
  expect([...device.files.keys()]).toEqual([])
})

test('downloadFile rejects when the native download becomes resumable instead of settling', async () => {
  const onDownloadResumable = jest.spyOn(ReactNativeFs, 'onDownloadResumable')
  jest.spyOn(ReactNativeFs, 'downloadFile').mockImplementation(({ jobId }) => {
    const [[emitResumable]] = onDownloadResumable.mock.calls
    return new Promise(() => emitResumable({ jobId }))
  })
  const { signal } = new AbortController()
  const download = fileSystem.downloadFile({ url: IMAGE_URL, fileName: 'cover.jpg', signal })
  await expect(download).rejects.toThrow('Download was interrupted, fileName=cover.jpg')
})
