// Connects the dev controls to the device settings, the phone frame and the fake catalogue.
// At /controls there is no frame.

import { addSettingsListener, changeDeviceSettings, getDeviceSettings } from './device-settings.js'

const FAILURE_TEXT = 'The server did not answer. Is "npm run dev" running?'

const appFrame = document.querySelector('iframe')

function addListener (selector, eventName, listener) {
  document.querySelector(selector).addEventListener(eventName, listener)
}

function restartApp () {
  appFrame.contentWindow?.location.reload()
}

async function sendControlRequest ({ path, successText = '', ...options }) {
  const isSuccessful = await fetch(`/controls${path}`, options).then(response => response.ok, () => false)
  document.querySelector('#status').textContent = isSuccessful ? successText : FAILURE_TEXT
  return isSuccessful
}

function connectPhone () {
  appFrame.src = '/app?insets'
  addListener('#restart', 'click', restartApp)
  addListener('#appearance', 'change', ({ target }) => { document.documentElement.style.colorScheme = target.value })
  addListener('#size', 'change', ({ target }) => {
    const [width, height] = target.value.split('x')
    Object.assign(appFrame.parentElement.style, { width: `${width}px`, height: `${height}px` })
  })
}

function removePhoneElements () {
  document.querySelectorAll('[data-needs-phone]').forEach(element => element.remove())
}

function connectSetting (input) {
  const { setting } = input.dataset
  const property = input.type === 'checkbox' ? 'checked' : 'value'
  const showValue = () => { input[property] = getDeviceSettings()[setting] }
  showValue()
  addSettingsListener(showValue)
  input.addEventListener('change', () => changeDeviceSettings({ [setting]: input[property] }))
}

function addFaultSwitch ({ name, label, isEnabled }) {
  const row = document.querySelector('#faults template').content.firstChild.cloneNode(true)
  const input = row.firstChild
  input.checked = isEnabled
  input.addEventListener('change', async () => {
    const body = JSON.stringify({ isEnabled: input.checked })
    const headers = { 'content-type': 'application/json' }
    const isSuccessful = await sendControlRequest({ path: `/faults/${name}`, method: 'PUT', headers, body })
    if (!isSuccessful) input.checked = !input.checked
  })
  row.prepend(label)
  document.querySelector('#faults').append(row)
}

if (location.pathname === '/controls') removePhoneElements()
else connectPhone()

document.querySelectorAll('[data-setting]').forEach(connectSetting)
// The app reads the purchase state at launch.
addListener('[data-setting=isPurchaseLocked]', 'change', restartApp)
addListener('#expire', 'click', () => sendControlRequest({
  path: '/tokens',
  method: 'DELETE',
  successText: 'The catalogue revoked its tokens. The app finds out at its next sync, search or edit.'
}))

const faultsResponse = await fetch('/controls/faults')
for (const fault of await faultsResponse.json()) addFaultSwitch(fault)
