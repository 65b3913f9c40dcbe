// SHA-256 from the system's implementation. Hermes has no global `crypto`.

import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'

/** Resolves to the lower-case hexadecimal digest of the UTF-8 encoding of `text`. */
export function computeSha256 (text) {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text)
}
