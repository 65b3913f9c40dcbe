// Barcode scanning with ML Kit's bundled model, which needs no connection. The package is linked on Android only.

import { Dimensions } from 'react-native'
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'
import { CameraPreview } from './camera-preview.jsx'
import { usePreviewArea } from './use-preview-area.js'

const BARCODE_FORMATS = ['ean-13', 'upc-a', 'upc-e']

const isLandscape = ({ width, height }) => width > height

/** `resolution` has the sensor's orientation, and ML Kit's coordinates have the screen's. */
function getRotatedSize (resolution) {
  const isRotated = isLandscape(resolution) !== isLandscape(Dimensions.get('screen'))
  return isRotated ? { width: resolution.height, height: resolution.width } : resolution
}

/** The preview centers the image, and scales it to cover `previewSize`. */
function getCenterInPreview ({ boundingBox: { left, right, top, bottom }, imageSize, previewSize }) {
  const scale = Math.max(previewSize.width / imageSize.width, previewSize.height / imageSize.height)
  return {
    x: (previewSize.width + scale * (left + right - imageSize.width)) / 2,
    y: (previewSize.height + scale * (top + bottom - imageSize.height)) / 2
  }
}

export function BarcodeCamera ({ onBarcode, ...previewProps }) {
  const { areaProps, previewSize, containsPoint } = usePreviewArea()
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned (codes) {
      for (const { rawValue, boundingBox } of codes) {
        if (rawValue && isInPreview(boundingBox)) onBarcode(rawValue)
      }
    },
    onError: previewProps.onError
  })

  function isInPreview (boundingBox) {
    // A result can arrive after the output has been disconnected.
    const resolution = output.currentResolution
    if (!resolution) return false
    return containsPoint(getCenterInPreview({ boundingBox, imageSize: getRotatedSize(resolution), previewSize }))
  }
  return <CameraPreview output={output} {...areaProps} {...previewProps} />
}
