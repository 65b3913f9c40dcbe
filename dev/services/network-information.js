// Replaces the browser's Network Information API with the device settings,
// so that the real NetInfo adapter reports them.

import { addSettingsListener, getDeviceSettings } from '#dev/preview/device-settings.js'

const connection = new EventTarget()

function updateConnection () {
  const { isOffline, isMetered } = getDeviceSettings()
  const onlineType = isMetered ? 'cellular' : 'wifi'
  Object.assign(connection, { type: isOffline ? 'none' : onlineType, saveData: isMetered })
  connection.dispatchEvent(new Event('change'))
}

Object.defineProperty(navigator, 'connection', { value: connection })
updateConnection()
addSettingsListener(updateConnection)
