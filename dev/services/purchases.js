// Stands in for the store's billing. A purchase always succeeds, and can be restored after the app is locked again.

import { changeDeviceSettings, getDeviceSettings } from '#dev/preview/device-settings.js'

export const purchases = {
  isUnlocked: async () => !getDeviceSettings().isPurchaseLocked,

  async buy () {
    changeDeviceSettings({ hasPurchaseReceipt: true })
    return purchases.restore()
  },

  async restore () {
    if (getDeviceSettings().hasPurchaseReceipt) changeDeviceSettings({ isPurchaseLocked: false })
    return purchases.isUnlocked()
  }
}
