// Writes that a gateway has answered with an error, and that are applied later on the fake's clock.

const DISCARDED_REPLY = { code: () => DISCARDED_REPLY, send () {} }

function ignoreRefusal (error) {
  if (!error.statusCode) throw error
}

export function createLateWrites ({ getNowMs }) {
  const pendingWrites = new Set()

  function addWrite ({ request, delayMs }) {
    pendingWrites.add({ request, dueAtMs: getNowMs() + delayMs })
  }

  /** No write route awaits anything, so each due write has taken effect when this returns. */
  function applyDueWrites () {
    const dueWrites = [...pendingWrites].filter(write => write.dueAtMs <= getNowMs())
    for (const write of dueWrites.sort((left, right) => left.dueAtMs - right.dueAtMs)) {
      pendingWrites.delete(write)
      write.request.routeOptions.handler(write.request, DISCARDED_REPLY).catch(ignoreRefusal)
    }
  }

  return { addWrite, applyDueWrites }
}
