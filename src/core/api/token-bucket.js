// A token bucket whose balance may go negative, so that waiting requests are served in arrival order.

export function createTokenBucket ({ capacity, tokensPerSecond }) {
  let tokenCount = capacity
  let updatedAtMs = 0

  return {
    /** Reserves one token and returns the delay in milliseconds until it may be used. */
    reserveToken (nowMs) {
      const elapsedMs = Math.max(0, nowMs - updatedAtMs)
      updatedAtMs = nowMs
      tokenCount = Math.min(capacity, tokenCount + elapsedMs * tokensPerSecond / 1000) - 1
      return Math.max(0, Math.ceil(-tokenCount * 1000 / tokensPerSecond))
    }
  }
}
