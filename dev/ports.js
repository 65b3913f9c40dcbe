// Finds a port for a development or test server.

import { once } from 'node:events'
import { createServer } from 'node:net'
import { DEV_HOST } from './addresses.js'

/** Returns `preferredPort` when it is free on the loopback address, otherwise an ephemeral port. */
export async function findFreePort (preferredPort = 0) {
  const server = createServer().listen(preferredPort, DEV_HOST)
  try {
    await once(server, 'listening')
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort()
    throw error
  }
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}
