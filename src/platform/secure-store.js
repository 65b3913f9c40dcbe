// Secrets in the iOS keychain or the Android keystore, one entry per key. An entry never moves to another device.

import {
  ACCESSIBLE, STORAGE_TYPE, getGenericPassword, resetGenericPassword, setGenericPassword
} from 'react-native-keychain'

const getServiceName = key => `app.sleevecase.${key}`

export const secureStore = {
  async getItem (key) {
    const credentials = await getGenericPassword({ service: getServiceName(key) })
    return credentials ? credentials.password : null
  },

  async setItem (key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH
    })
  },

  async removeItem (key) {
    await resetGenericPassword({ service: getServiceName(key) })
  }
}
