// Barcode scanning with ML Kit's bundled model, which needs no connection. The package is linked on Android only.

import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner'
import { CameraPreview } from './camera-preview.jsx'

const BARCODE_FORMATS = ['ean-13', 'upc-a', 'upc-e']

export function BarcodeCamera ({ onBarcode, ...previewProps }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned (codes) {
      for (const { rawValue } of codes) {
        if (rawValue) onBarcode(rawValue)
      }
    },
    onError: previewProps.onError
  })
  return <CameraPreview output={output} {...previewProps} />
}
