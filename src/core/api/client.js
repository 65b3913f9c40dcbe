// Sends one HTTP request to the backend, and holds the session token so that it stays out of the store.

import { ERROR_CODES } from '@sleevecase/common/error-codes.js'
import axios from 'axios'

import { APP_ERROR_CODES, AppError } from '#core/runtime/errors.js'

const NO_CONTENT_STATUS = 204
// A smaller difference to the Date header can be latency.
const MIN_CLOCK_OFFSET_MS = 60_000
const BACKEND_ERROR_CODES = new Set(Object.values(ERROR_CODES))
const ERROR_CODE_BY_STATUS = { 401: ERROR_CODES.unauthorized, 429: ERROR_CODES.rateLimited }

// A body that is not the backend's JSON comes from a proxy or a captive portal.
function parseResponse ({ status, headers, data }) {
  if (status === NO_CONTENT_STATUS) return null
  if (status < 300 && typeof data === 'object' && data !== null) return data
  const fallbackCode = ERROR_CODE_BY_STATUS[status] ?? APP_ERROR_CODES.unreachable
  const code = BACKEND_ERROR_CODES.has(data?.code) ? data.code : fallbackCode
  const retryAfterMs = Number(headers['retry-after']) * 1000 || 0
  throw new AppError(`Request failed with status=${status}, code=${code}`, { code, retryAfterMs })
}

function throwNetworkError (error) {
  // The axios error is not kept as the cause because it holds the Authorization header.
  throw new AppError(`Request received no response, code=${error.code}`, { code: APP_ERROR_CODES.unreachable })
}

export function createApiClient ({ backendUrl, clock }) {
  const httpClient = axios.create({ baseURL: backendUrl, validateStatus: null })
  let currentSessionToken = null
  let clockOffsetMs = 0

  function handleResponse (response) {
    const body = parseResponse(response)
    const offsetMs = Date.parse(response.headers.date) - clock.getNowMs()
    clockOffsetMs = Math.abs(offsetMs) > MIN_CLOCK_OFFSET_MS ? offsetMs : 0
    return body
  }

  return {
    getBackendNowMs: () => clock.getNowMs() + clockOffsetMs,
    getSessionToken: () => currentSessionToken,

    setSessionToken (sessionToken) {
      currentSessionToken = sessionToken
    },

    sendHttpRequest ({ request: { method, url, params, data, headers }, sessionToken, signal }) {
      const authorization = sessionToken && { Authorization: `Bearer ${sessionToken}` }
      return httpClient
        .request({ method, url, params, data, signal, headers: { ...headers, ...authorization } })
        .then(handleResponse, throwNetworkError)
    }
  }
}
