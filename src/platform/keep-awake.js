// Keeps the screen on while it is mounted.

import { useKeepAwake } from 'expo-keep-awake'

export function KeepAwake () {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
