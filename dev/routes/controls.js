// The dev controls that change the fake catalogue: faults and revoked tokens.

const UNLIMITED_REQUEST_COUNT = 1e6

function limitImageHost (catalogue) {
  catalogue.configure({ imagesPerMinute: 40 })
  return { remove: () => catalogue.configure({ imagesPerMinute: UNLIMITED_REQUEST_COUNT }) }
}

const createFaultStarter = fault => catalogue => catalogue.addFault(fault)

const FAULTS = {
  rateLimit: { label: '429 on every fifth call', start: createFaultStarter({ type: 'rateLimit', every: 5 }) },
  serverError: { label: '500 on every call', start: createFaultStarter({ type: 'serverError' }) },
  html: { label: 'HTML instead of JSON', start: createFaultStarter({ type: 'html' }) },
  latency: { label: 'Two seconds of latency', start: createFaultStarter({ type: 'latency', delayMs: 2000 }) },
  timeout: { label: 'Calls time out', start: createFaultStarter({ type: 'timeout' }) },
  dropReply: {
    label: 'Adds apply, replies are lost',
    start: createFaultStarter({ type: 'dropReply', method: 'POST' })
  },
  imageLimit: { label: '40 images a minute', start: limitImageHost }
}

const FAULT_SCHEMA = {
  params: { type: 'object', properties: { name: { enum: Object.keys(FAULTS) } } },
  body: { type: 'object', required: ['isEnabled'], properties: { isEnabled: { type: 'boolean' } } }
}

export async function addControlRoutes (app, { catalogue, accounts }) {
  const activeFaults = new Map()

  app.get('/controls/faults', async () => {
    return Object.entries(FAULTS).map(([name, { label }]) => ({ name, label, isEnabled: activeFaults.has(name) }))
  })

  app.put('/controls/faults/:name', { schema: FAULT_SCHEMA }, async ({ params: { name }, body }, reply) => {
    activeFaults.get(name)?.remove()
    activeFaults.delete(name)
    if (body.isEnabled) activeFaults.set(name, FAULTS[name].start(catalogue))
    return reply.code(204).send()
  })

  app.delete('/controls/tokens', async (request, reply) => {
    for (const { username } of accounts) catalogue.website.revokeTokens({ username })
    return reply.code(204).send()
  })
}
