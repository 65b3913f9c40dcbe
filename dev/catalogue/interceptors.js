// Faults, callbacks and held replies that apply to matching requests, in the order of their registration.

import { FAULT_HANDLERS } from './faults.js'
import { matchesRequest } from './request-matcher.js'

function createDeferred () {
  const deferred = {}
  deferred.promise = new Promise(resolve => { deferred.resolve = resolve })
  return deferred
}

export function createInterceptors ({ lateWrites }) {
  const interceptors = new Set()

  function addInterceptor ({ count = Infinity, every = 1, ...matcher }, handleRequest) {
    const removal = createDeferred()
    let matchCount = 0
    const interceptor = {
      async run ({ request, reply }) {
        if (!matchesRequest({ matcher, entry: request.logEntry })) return
        matchCount++
        const isDue = matchCount % every === 0
        const isWithinCount = matchCount / every <= count
        if (isDue && isWithinCount) await handleRequest({ request, reply, removed: removal.promise })
      },
      remove () {
        interceptors.delete(interceptor)
        removal.resolve()
      }
    }
    interceptors.add(interceptor)
    return { remove: interceptor.remove }
  }

  function addFault ({ type, ...options }) {
    if (!Object.hasOwn(FAULT_HANDLERS, type)) {
      throw new TypeError(`Unknown fault type=${type}; expected one of ${Object.keys(FAULT_HANDLERS).join(', ')}`)
    }
    const kind = type.startsWith('image') ? 'image' : 'api'
    return addInterceptor({ kind, ...options }, context => FAULT_HANDLERS[type]({ ...context, lateWrites }, options))
  }

  /** Awaits `onRequest(logEntry)` before the route runs. */
  function beforeRequest (matcher, onRequest) {
    return addInterceptor(matcher, ({ request }) => onRequest(request.logEntry))
  }

  /** Runs the route, resolves `received`, and sends the reply only after `release()`. */
  function holdReply (matcher) {
    const receipt = createDeferred()
    const { remove } = addInterceptor({ count: 1, ...matcher }, ({ request, removed }) => {
      request.payloadTransforms.push(async payload => {
        receipt.resolve(request.logEntry)
        await removed
        return payload
      })
    })
    return { received: receipt.promise, release: remove }
  }

  async function interceptRequest ({ request, reply }) {
    for (const interceptor of [...interceptors]) {
      if (!reply.sent) await interceptor.run({ request, reply })
    }
  }

  function removeAll () {
    for (const interceptor of interceptors) interceptor.remove()
  }

  return { addFault, beforeRequest, holdReply, interceptRequest, removeAll }
}
