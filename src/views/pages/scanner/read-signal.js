// The vibration that confirms a read.

import { Vibration } from 'react-native'

const VIBRATION_DURATION_MS = 60

export function signalRead () {
  Vibration.vibrate(VIBRATION_DURATION_MS)
}
