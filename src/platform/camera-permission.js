// Camera permission as 'granted', 'denied' or 'undetermined'.

import { Linking } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

export function createCameraPermission () {
  let hasRequestedAccess = false

  return {
    async getStatus () {
      const status = VisionCamera.cameraPermissionStatus
      if (status === 'authorized') return 'granted'
      // Android reports 'not-determined' again after a first refusal, which would repeat the prompt at once.
      return status === 'not-determined' && !hasRequestedAccess ? 'undetermined' : 'denied'
    },

    async requestAccess () {
      hasRequestedAccess = true
      return await VisionCamera.requestCameraPermission() ? 'granted' : 'denied'
    },

    openSettings: () => Linking.openSettings()
  }
}
