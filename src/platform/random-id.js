// Random identifiers from the system's cryptographic generator. Hermes has no global `crypto`.

import { randomUUID } from 'expo-crypto'

export function createRandomId () {
  return randomUUID()
}
