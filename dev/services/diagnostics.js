// Stands in for crash reporting. While enabled, it records each error's message in sessionStorage and sends nothing.

const STORAGE_KEY = 'diagnostics'

let isEnabled = false

function readCapturedMessages () {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY)) ?? []
}

export const diagnostics = {
  async setEnabled (value) {
    isEnabled = value
  },

  captureError (error) {
    if (isEnabled) sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...readCapturedMessages(), error.message]))
  }
}
