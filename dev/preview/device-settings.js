// The state of the simulated phone. It is kept in a cookie, so that it survives a reload and the server can enforce it.

const COOKIE_NAME = 'sleevecase_device'
const COOKIE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
const DEFAULT_SETTINGS = {
  isOffline: false,
  isMetered: false,
  isBackendDown: false,
  isPurchaseLocked: false,
  hasPurchaseReceipt: false,
  isCameraBroken: false,
  cameraPermission: 'undetermined',
  permissionAnswer: 'granted'
}

export function parseDeviceSettings (cookieHeader = '') {
  const cookie = cookieHeader.split('; ').find(pair => pair.startsWith(`${COOKIE_NAME}=`))
  return { ...DEFAULT_SETTINGS, ...(cookie && JSON.parse(decodeURIComponent(cookie.split('=')[1]))) }
}

export function createSettingsCookie (settings) {
  return { name: COOKIE_NAME, value: encodeURIComponent(JSON.stringify(settings)) }
}

export function getDeviceSettings () {
  return parseDeviceSettings(document.cookie)
}

export function changeDeviceSettings (changes) {
  const { name, value } = createSettingsCookie({ ...getDeviceSettings(), ...changes })
  document.cookie = `${name}=${value}; path=/; max-age=${COOKIE_MAX_AGE_SECONDS}; samesite=strict`
  const channel = new BroadcastChannel(COOKIE_NAME)
  channel.postMessage(null)
  channel.close()
}

/** Calls `listener` after each change made in any frame or tab, for the lifetime of the page. */
export function addSettingsListener (listener) {
  new BroadcastChannel(COOKIE_NAME).addEventListener('message', listener)
}
