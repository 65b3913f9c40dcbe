// Mock of React Native's Networking module, so that axios runs on React Native's own XMLHttpRequest.

import { DeviceEventEmitter, Platform } from 'react-native'
import { BACKEND_URL, respondAsBackend } from '../support/backend.js'
import { device } from './device.js'

const LATENCY_MS = 100

let lastRequestId = 0

async function emitResponse ({ requestId, method, url, headers }) {
  await new Promise(resolve => setTimeout(resolve, LATENCY_MS))
  if (!device.networkState.isConnected) {
    return DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'Offline', false])
  }
  const route = `${method} ${url.replace(BACKEND_URL, '').split('?')[0]}`
  const { status, body } = respondAsBackend({ route, headers })
  device.requestedRoutes.push(route)
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, { 'Content-Type': 'application/json' }, url])
  if (body) DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(body)])
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, '', false])
}

export const networking = {
  sendRequest: Platform.select({
    android (method, url, requestId, headerEntries) {
      emitResponse({ requestId, method, url, headers: Object.fromEntries(headerEntries) })
    },
    ios (request, onRequestId) {
      onRequestId(++lastRequestId)
      emitResponse({ ...request, requestId: lastRequestId })
    }
  }),
  abortRequest () {},
  clearCookies: jest.fn()
}
