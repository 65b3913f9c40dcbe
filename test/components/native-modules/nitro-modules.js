// Mock of react-native-nitro-modules with VisionCamera's hybrid objects, so that the library's own hooks run.

import { createElement, useEffect, useEffectEvent } from 'react'
import { View } from 'react-native'
import { device } from './device.js'

const DEFAULT_MAX_ZOOM = 8
const SENSOR_RESOLUTION = { width: 1280, height: 960 }
// The rotated image is scaled to 390 × 520, so the preview shows it from 30% to 70% of its height.
const PREVIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 208 }
const previewView = { convertCameraPointToViewPoint: ({ x, y }) => ({ x: (1 - y) * 390, y: (x - 0.3) * 520 }) }

function addListener (listeners, listener) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) }
}

const ignoreListener = () => ({ remove () {} })

const controller = {
  dispose () {},
  async configure () {},
  minZoom: 1,
  get maxZoom () {
    return device.camera.maxZoom ?? DEFAULT_MAX_ZOOM
  },
  get zoom () {
    return device.camera.zoom
  },
  async setZoom (zoom) {
    if (zoom < this.minZoom || zoom > this.maxZoom) throw new Error(`zoom=${zoom} is out of range`)
    if (!device.camera.isRunning) throw new Error('Camera is not active')
    device.camera.zoom = zoom
  },
  // CameraX rejects under both conditions, even for 'off'.
  async setTorchMode (torchMode) {
    if (!device.camera.hasTorch) throw new Error('No flash unit')
    if (!device.camera.isRunning) throw new Error('Camera is not active')
    device.camera.torchMode = torchMode
  }
}

async function createCameraSession () {
  const [startListeners, stopListeners] = [new Set(), new Set()]

  async function setRunning (isRunning) {
    if (isRunning === device.camera.isRunning) return
    Object.assign(device.camera, { isRunning, torchMode: 'off', zoom: 1 })
    for (const listener of isRunning ? startListeners : stopListeners) listener()
  }

  return {
    dispose () {},
    start: () => setRunning(true),
    stop: () => setRunning(false),
    async configure (connections) {
      if (connections.length > 0 && !device.camera.isPresent) throw new Error('No camera at position back')
      const outputs = connections.flatMap(connection => connection.outputs)
      device.camera.formats = outputs.flatMap(({ output }) => output.formats ?? [])
      return connections.map(() => controller)
    },
    addOnStartedListener: listener => addListener(startListeners, listener),
    addOnStoppedListener: listener => addListener(stopListeners, listener),
    addOnErrorListener: ignoreListener
  }
}

const CameraFactory = {
  get cameraPermissionStatus () {
    return device.camera.permissionStatus
  },
  async requestCameraPermission () {
    device.camera.promptCount++
    device.camera.permissionStatus = device.camera.permissionStatusAfterPrompt
    return device.camera.permissionStatus === 'authorized'
  },
  createCameraSession,
  createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener: ignoreListener }),
  createOrientationManager: () => ({ startOrientationUpdates () {}, stopOrientationUpdates () {} }),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({})
}

function createObjectOutput ({ enabledObjectTypes }) {
  return {
    formats: enabledObjectTypes,
    setOnObjectsScannedCallback (listener) {
      device.camera.reportCodes = (values, { relativeY = 0.5 } = {}) => {
        const boundingBox = { x: relativeY - 0.05, y: 0.3, width: 0.1, height: 0.4 }
        listener(values.map(value => ({ value, boundingBox })))
      }
    }
  }
}

function createBarcodeScannerOutput ({ barcodeFormats, onBarcodeScanned }) {
  device.camera.reportCodes = (values, { relativeY = 0.5 } = {}) => {
    const centerY = relativeY * SENSOR_RESOLUTION.width
    const boundingBox = { left: 288, right: 672, top: centerY - 64, bottom: centerY + 64 }
    onBarcodeScanned(values.map(rawValue => ({ rawValue, boundingBox })))
  }
  return { formats: barcodeFormats, currentResolution: SENSOR_RESOLUTION }
}

function PreviewView ({ hybridRef, onLayout }) {
  const handleMount = useEffectEvent(() => {
    hybridRef(previewView)
    onLayout({ nativeEvent: { layout: PREVIEW_LAYOUT } })
  })
  useEffect(() => handleMount(), [])
  return createElement(View)
}

const hybridObjects = process.env.EXPO_OS === 'ios'
  ? { CameraFactory: Object.assign(CameraFactory, { createObjectOutput }), FrameConverter: {} }
  : { CameraFactory, FrameConverter: {}, BarcodeScannerFactory: { createBarcodeScannerOutput } }

export const nitroModules = {
  NitroModules: {
    createHybridObject (name) {
      if (!hybridObjects[name]) throw new Error(`HybridObject ${name} is not registered`)
      return hybridObjects[name]
    }
  },
  callback: listener => listener,
  getHostComponent: () => PreviewView
}
