// Mock of React Native's Networking module, so that axios runs on React Native's own XMLHttpRequest.

import { DeviceEventEmitter, Platform } from 'react-native'
import { BACKEND_URL, respondAsBackend } from '../support/backend.js'
import { storeBlob } from './blobs.js'
import { device } from './device.js'

const LATENCY_MS = 100
const JPEG_BYTES = Buffer.from(`${'\xff\xd8\xff'.padEnd(1000, 'x')}\xff\xd9`, 'latin1')

let lastRequestId = 0

function respondAsImageHost (request) {
  device.imageRequests.push(request)
  return { status: device.imageStatus, data: device.imageStatus === 200 && storeBlob(JPEG_BYTES) }
}

function respondToRequest (request) {
  const { method, url, headers } = request
  if (!url.startsWith(BACKEND_URL)) return respondAsImageHost(request)
  const route = `${method} ${url.replace(BACKEND_URL, '').split('?')[0]}`
  const { status, body } = respondAsBackend({ route, headers })
  device.requestedRoutes.push(route)
  return { status, headers: { 'Content-Type': 'application/json' }, data: body && JSON.stringify(body) }
}

async function emitResponse ({ requestId, ...request }) {
  await new Promise(resolve => setTimeout(resolve, LATENCY_MS))
  if (!device.networkState.isConnected) {
    return DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, 'Offline', false])
  }
  const { status, headers = {}, data } = respondToRequest(request)
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, request.url])
  if (data) DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, data])
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, '', false])
}

export const networking = {
  sendRequest: Platform.select({
    android (method, url, requestId, headerEntries, data, responseType, isIncremental, timeout, withCredentials) {
      emitResponse({ requestId, method, url, headers: Object.fromEntries(headerEntries), timeout, withCredentials })
    },
    ios (request, onRequestId) {
      onRequestId(++lastRequestId)
      emitResponse({ ...request, requestId: lastRequestId })
    }
  }),
  abortRequest: jest.fn(),
  clearCookies: jest.fn()
}
