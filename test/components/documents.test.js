import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { filePicker } from '#platform/file-picker.js'
import { fileSharing } from '#platform/file-sharing.js'
import { printer } from '#platform/printer.js'
import { device } from './native-modules/device.js'
import { expoModules } from './native-modules/expo-modules.js'
import { turboModules } from './native-modules/turbo-modules.js'

const DOCUMENT = { html: '<p>Report</p>', pageSize: { width: 595, height: 842 } }

const { ExpoDocumentPicker, ExpoPrint, ExpoSharing } = expoModules
const listFilePaths = () => [...device.files].filter(([, bytes]) => bytes).map(([path]) => path)

function createPickedFile ({ text, size }) {
  const file = new File('file:///mock/cache/backup.json')
  file.write(text)
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, size }] })
  return file
}

test('shareText passes the text to the share sheet', async () => {
  await fileSharing.shareText({ text: 'Кино' })
  expect(device.sharedTexts).toEqual(['Кино'])
})

test('shareText resolves although iOS reports no outcome for a cancelled message', async () => {
  jest.spyOn(turboModules.ActionSheetManager, 'showShareActionSheetWithOptions').mockImplementationOnce(() => {})
  await expect(fileSharing.shareText({ text: 'Кино' })).resolves.toBeUndefined()
})

test('shareTextFile splits no character of a long text, and finishes one file before it starts the next', async () => {
  const text = `a${'🎵'.repeat(40_000)}`
  const receivedTexts = []
  const receiveFile = async uri => receivedTexts.push(device.files.get(uri.replace('file://', '')).toString())
  ExpoSharing.shareAsync.mockImplementationOnce(receiveFile).mockImplementationOnce(receiveFile)
  await Promise.all(['first.txt', 'second.txt'].map(fileName => fileSharing.shareTextFile({ fileName, text })))
  expect(receivedTexts.map(receivedText => receivedText === text)).toEqual([true, true])
})

test('a printed file ignores the system font scale and is shared under its new name', async () => {
  const sourcePath = await printer.printToFile({ ...DOCUMENT, signal: new AbortController().signal })
  await fileSharing.shareFile({ fileName: 'report.pdf', mimeType: 'application/pdf', sourcePath })
  const expectedOptions = { html: DOCUMENT.html, width: 595, height: 842, textZoom: 100 }
  const expectedPath = '/app/Caches/exports/report.pdf'
  expect(ExpoPrint.printToFileAsync).toHaveBeenCalledWith(expectedOptions)
  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(`file://${expectedPath}`, { mimeType: 'application/pdf' })
  expect(listFilePaths()).toEqual([expectedPath])
})

test('no printed file remains after an abort or after deletePrintedFiles', async () => {
  const abortController = new AbortController()
  await printer.printToFile({ ...DOCUMENT, signal: abortController.signal })
  await printer.deletePrintedFiles()
  expect(listFilePaths()).toEqual([])
  const printing = printer.printToFile({ ...DOCUMENT, signal: abortController.signal })
  abortController.abort()
  await printing
  expect(listFilePaths()).toEqual([])
})

test('pickTextFile reads the file, deletes the copy that iOS made, and never the original on Android', async () => {
  const file = createPickedFile({ text: 'Кино', size: 8 })
  expect(await filePicker.pickTextFile({ maxByteCount: 8 })).toEqual({ text: 'Кино' })
  expect(file.exists).toBe(Platform.OS === 'android')
})

test.each([
  { text: '', size: 9 },
  { text: '123456789', size: null }
])('pickTextFile refuses a large file whose reported size is $size', async pickedFile => {
  createPickedFile(pickedFile)
  expect(await filePicker.pickTextFile({ maxByteCount: 8 })).toEqual({ isTooLarge: true })
})

test('pickTextFile returns null when the user cancels', async () => {
  expect(await filePicker.pickTextFile({ maxByteCount: 8 })).toBeNull()
})
