// The back camera's preview with one scanning output. Each platform's BarcodeCamera supplies the output.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Camera } from 'react-native-vision-camera'

import { KeepAwake } from './keep-awake.js'

// 'back' is the wide lens, which on some phones cannot focus within 20 cm. Zoomed in, the phone is held further away.
const INITIAL_ZOOM = 2

/** Outlives the component, which unmounts while a result is shown. */
let preferredZoom = INITIAL_ZOOM

// The zoom prop throws beside enableNativeZoomGesture. CameraX resets the zoom whenever the camera stops.
function usePreferredZoom ({ cameraRef, isRunning }) {
  const zoomedControllerRef = useRef(null)

  useEffect(() => {
    const { controller } = cameraRef.current
    zoomedControllerRef.current = null
    if (!isRunning || !controller) return
    const zoom = Math.min(Math.max(preferredZoom, controller.minZoom), controller.maxZoom)
    controller.setZoom(zoom).then(() => { zoomedControllerRef.current = controller }, () => {})
  }, [cameraRef, isRunning])

  useEffect(() => () => { preferredZoom = zoomedControllerRef.current?.zoom ?? preferredZoom }, [])
}

export function CameraPreview ({ cameraRef, output, isActive, isTorchOn, onLayout, onError }) {
  const [isRunning, setIsRunning] = useState(false)
  usePreferredZoom({ cameraRef, isRunning })

  // The torchMode prop reports to onError when the camera has no torch, has not started or is toggled twice quickly.
  // Scanning works in each of these cases, so the controller is called directly and its rejection is ignored.
  useEffect(() => {
    if (isRunning) cameraRef.current.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {})
  }, [cameraRef, isRunning, isTorchOn])

  return (
    <>
      {isActive && <KeepAwake />}
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device='back'
        isActive={isActive}
        outputs={[output]}
        orientationSource='interface'
        // Android's default SurfaceView ignores the transforms and clipping of a screen transition.
        implementationMode='compatible'
        enableNativeZoomGesture
        enableNativeTapToFocusGesture
        onLayout={onLayout}
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onError={onError}
      />
    </>
  )
}
