// Stands in for the camera permission. The system prompt is answered with the `permissionAnswer` device setting.

import { addSettingsListener, changeDeviceSettings, getDeviceSettings } from '#dev/preview/device-settings.js'

let knownStatus = getDeviceSettings().cameraPermission

// On a phone the permission changes in the system's settings, after which the app returns to the foreground.
function simulateAppSwitch () {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true })
  document.dispatchEvent(new Event('visibilitychange'))
  delete document.visibilityState
  setTimeout(() => document.dispatchEvent(new Event('visibilitychange')))
}

addSettingsListener(() => {
  const status = getDeviceSettings().cameraPermission
  if (status !== knownStatus) simulateAppSwitch()
  knownStatus = status
})

export const cameraPermission = {
  getStatus: async () => getDeviceSettings().cameraPermission,

  async requestAccess () {
    if (knownStatus === 'undetermined') {
      knownStatus = getDeviceSettings().permissionAnswer
      changeDeviceSettings({ cameraPermission: knownStatus })
    }
    return knownStatus
  },

  openSettings () {
    const isAllowed = window.confirm('System settings\n\nAllow Sleevecase to use the camera?')
    changeDeviceSettings({ cameraPermission: isAllowed ? 'granted' : 'denied' })
  }
}
