// Gives each reply the functions that create the CallContext of its request.

import { normalizeIP } from '@fastify/rate-limit'
import { createCallContext } from '../catalogue/call-context.js'
import { PRIORITIES } from '../rate-limit/policy.js'

export function addCallContextDecorators (app, { cipher, client }) {
  function createReplyContext ({ reply, priority, plannedCallCount }) {
    // A client that disconnects, such as an outdated search, stops waiting for a token.
    const controller = new AbortController()
    reply.raw.once('close', () => { if (!reply.sent) controller.abort() })
    if (reply.raw.destroyed) controller.abort()
    const { account, deadlineMs } = reply.request
    const callerId = account?.id ?? cipher.getPseudonym(normalizeIP(reply.request.ip))
    return createCallContext({ account, callerId, priority, plannedCallCount, deadlineMs, signal: controller.signal })
  }

  app.decorateReply('createCallContext', function (priority = PRIORITIES.interactive) {
    return createReplyContext({ reply: this, priority })
  })

  // For a route with the `priority` parameter. `plannedCallCount` is the number of calls that it usually makes.
  app.decorateReply('createPrioritizedContext', function (plannedCallCount = 1) {
    const { priority } = this.request.query
    if (priority === undefined) return this.createCallContext()
    const context = createReplyContext({ reply: this, priority, plannedCallCount })
    this.raw.once('close', () => client.refundReservedTokens(context))
    return context
  })
}
