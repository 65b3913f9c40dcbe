// Foreground state. iOS reports 'inactive' under a system dialog or the app switcher, where the app keeps running.

import { AppState } from 'react-native'

const isForegroundState = state => state !== 'background'

export const appState = {
  subscribe (listener) {
    let isForeground = isForegroundState(AppState.currentState)
    const subscription = AppState.addEventListener('change', state => {
      if (isForegroundState(state) === isForeground) return
      isForeground = !isForeground
      listener({ isForeground })
    })
    return () => subscription.remove()
  }
}
