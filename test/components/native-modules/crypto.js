// Mock of expo-crypto over Node's implementation. The package's own native mock returns empty values.

import { createHash, randomUUID } from 'node:crypto'

export const expoCrypto = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  randomUUID
}
