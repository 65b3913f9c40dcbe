// App version and free storage from react-native-device-info.

import { getFreeDiskStorage, getVersion } from 'react-native-device-info'

export const deviceInfo = {
  getAppVersion: getVersion,
  // On iOS, 'important' includes purgeable space, as the system's Settings app does. Android ignores the argument.
  getFreeByteCount: () => getFreeDiskStorage('important')
}
