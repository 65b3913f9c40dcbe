// Stands in for device information with the package version and the browser's storage estimate.

import packageManifest from '../../package.json'

export const deviceInfo = {
  getAppVersion: () => packageManifest.version,

  async getFreeByteCount () {
    const { quota, usage } = await navigator.storage.estimate()
    return quota - usage
  }
}
