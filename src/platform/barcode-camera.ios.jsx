// Barcode scanning with AVFoundation, which reports UPC-A as EAN-13 with a leading zero.

import { useObjectOutput } from 'react-native-vision-camera'
import { CameraPreview } from './camera-preview.jsx'
import { usePreviewArea } from './use-preview-area.js'

const OBJECT_TYPES = ['ean-13', 'upc-e']

export function BarcodeCamera ({ onBarcode, ...previewProps }) {
  const { areaProps, containsPoint } = usePreviewArea()

  function isInPreview ({ x, y, width, height }) {
    // A result can arrive after the camera has unmounted.
    const preview = areaProps.cameraRef.current?.preview
    if (!preview) return false
    return containsPoint(preview.convertCameraPointToViewPoint({ x: x + width / 2, y: y + height / 2 }))
  }
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned (codes) {
      for (const { value, boundingBox } of codes) {
        if (value && isInPreview(boundingBox)) onBarcode(value)
      }
    }
  })
  return <CameraPreview output={output} {...areaProps} {...previewProps} />
}
