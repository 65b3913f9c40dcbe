// Barcode scanning with AVFoundation, which reports UPC-A as EAN-13 with a leading zero.

import { useObjectOutput } from 'react-native-vision-camera'
import { CameraPreview } from './camera-preview.jsx'

const OBJECT_TYPES = ['ean-13', 'upc-e']

export function BarcodeCamera ({ onBarcode, ...previewProps }) {
  const output = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned (codes) {
      for (const { value } of codes) {
        if (value) onBarcode(value)
      }
    }
  })
  return <CameraPreview output={output} {...previewProps} />
}
