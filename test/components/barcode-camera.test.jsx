import { renderAsync, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { createCameraPermission } from '#platform/camera-permission.js'
import { BarcodeCamera } from '../../src/platform/barcode-camera'
import { device } from './native-modules/device.js'

jest.mock('expo-keep-awake', () => {
  globalThis.expo.modules.ExpoKeepAwake = { activate: jest.fn(), deactivate: jest.fn() }
  return jest.requireActual('expo-keep-awake')
})

const onBarcode = jest.fn()
const onError = jest.fn()

function createCamera (props) {
  return <BarcodeCamera isActive isTorchOn={false} onBarcode={onBarcode} onError={onError} {...props} />
}

test('BarcodeCamera scans the retail formats and reports each decoded text', async () => {
  await renderAsync(createCamera())
  const expectedFormats = Platform.select({ ios: ['ean-13', 'upc-e'], android: ['ean-13', 'upc-a', 'upc-e'] })
  expect(device.camera.formats).toEqual(expectedFormats)
  device.camera.reportCodes([])
  device.camera.reportCodes([undefined, '0012345678905', '4006381333931'])
  expect(onBarcode.mock.calls).toEqual([['0012345678905'], ['4006381333931']])
})

test('BarcodeCamera reports only the codes whose center is in the preview', async () => {
  await renderAsync(createCamera())
  for (const relativeY of [0.1, 0.29, 0.31, 0.69, 0.71]) device.camera.reportCodes([String(relativeY)], { relativeY })
  expect(onBarcode.mock.calls).toEqual([['0.31'], ['0.69']])
})

test('BarcodeCamera follows isActive and restores the torch after a restart', async () => {
  await renderAsync(createCamera({ isTorchOn: true }))
  expect(device.camera).toMatchObject({ isRunning: true, torchMode: 'on' })
  await screen.rerenderAsync(createCamera({ isTorchOn: true, isActive: false }))
  expect(device.camera).toMatchObject({ isRunning: false, torchMode: 'off' })
  await screen.rerenderAsync(createCamera({ isTorchOn: true }))
  expect(device.camera).toMatchObject({ isRunning: true, torchMode: 'on' })
  await screen.unmountAsync()
  expect(device.camera.isRunning).toBe(false)
  expect(onError).not.toHaveBeenCalled()
})

test('BarcodeCamera keeps the screen awake only while isActive', async () => {
  const { activate, deactivate } = globalThis.expo.modules.ExpoKeepAwake
  await renderAsync(createCamera())
  expect(activate).toHaveBeenCalledTimes(1)
  expect(deactivate).not.toHaveBeenCalled()
  await screen.rerenderAsync(createCamera({ isActive: false }))
  expect(deactivate.mock.calls).toEqual(activate.mock.calls)
})

test('BarcodeCamera starts at zoom 2, and restores a pinched zoom within the range of the device', async () => {
  await renderAsync(createCamera())
  await screen.rerenderAsync(createCamera({ isActive: false }))
  await screen.unmountAsync()
  await renderAsync(createCamera())
  expect(device.camera.zoom).toBe(2)
  device.camera.zoom = 3
  await screen.unmountAsync()
  await renderAsync(createCamera())
  expect(device.camera.zoom).toBe(3)
  await screen.unmountAsync()
  device.camera.maxZoom = 1.5
  await renderAsync(createCamera())
  expect(device.camera.zoom).toBe(1.5)
})

test('BarcodeCamera keeps scanning on a device without a torch', async () => {
  device.camera.hasTorch = false
  await renderAsync(createCamera({ isTorchOn: true }))
  expect(device.camera.isRunning).toBe(true)
  expect(onError).not.toHaveBeenCalled()
})

test('BarcodeCamera reports an error on a device without a back camera', async () => {
  device.camera.isPresent = false
  await renderAsync(createCamera())
  expect(onError).toHaveBeenCalledTimes(1)
})

test.each([
  ['authorized', 'granted'], ['not-determined', 'undetermined'], ['denied', 'denied'], ['restricted', 'denied']
])('cameraPermission maps %s to %s', async (permissionStatus, expectedStatus) => {
  device.camera.permissionStatus = permissionStatus
  expect(await createCameraPermission().getStatus()).toBe(expectedStatus)
})

test('cameraPermission stays denied after a refusal that Android reports as not-determined', async () => {
  const cameraPermission = createCameraPermission()
  device.camera.permissionStatusAfterPrompt = 'not-determined'
  expect(await cameraPermission.requestAccess()).toBe('denied')
  expect(await cameraPermission.getStatus()).toBe('denied')
  device.camera.permissionStatus = 'authorized'
  expect(await cameraPermission.getStatus()).toBe('granted')
})
