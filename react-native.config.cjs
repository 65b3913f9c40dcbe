// iOS scans with AVFoundation, so the ML Kit scanner package and its pods are linked on Android only.

module.exports = {
  dependencies: {
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } }
  }
}
