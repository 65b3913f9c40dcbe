// The link between one app and the backend, as an axios adapter that logs requests and injects faults.

import axios from 'axios'

const sendOverHttp = axios.getAdapter('http')

export function createFakeNetwork () {
  const network = {
    /** `{ method, url, params, body, headers }` of every request that the app sent. */
    requests: [],
    /** Requests that the backend has not answered yet. */
    activeRequestCount: 0,
    isDown: false,
    /**
     * `(request, forwardRequest) => response`. It may throw, never settle, return `{ status, data, headers }`, or
     * return undefined to forward the request. `forwardRequest` accepts axios options.
     */
    interceptRequest: null,

    /** The backend receives the next request, and its response is lost. */
    dropNextReply () {
      network.interceptRequest = async (request, forwardRequest) => {
        network.interceptRequest = null
        await forwardRequest()
        throw new Error('The fake network dropped the response')
      }
    },

    /** Returns `createClient()`. An axios instance that it creates copies the default adapter: this network. */
    connectClient (createClient) {
      const defaultAdapter = axios.defaults.adapter
      axios.defaults.adapter = handleRequest
      const client = createClient()
      axios.defaults.adapter = defaultAdapter
      return client
    }
  }

  async function handleRequest (config) {
    const { method, url, params, data, headers } = config
    const request = { method: method.toUpperCase(), url, params, headers, body: data && JSON.parse(data) }
    network.requests.push(request)
    if (network.isDown) throw new Error('The fake network is down')
    const forwardWithOverrides = overrides => forwardRequest({ ...config, ...overrides })
    const response = await (network.interceptRequest?.(request, forwardWithOverrides) ?? forwardRequest(config))
    return { status: 200, headers: {}, ...response }
  }

  async function forwardRequest (config) {
    network.activeRequestCount++
    try {
      return await sendOverHttp({ ...config, proxy: false })
    } finally {
      network.activeRequestCount--
    }
  }

  return network
}
