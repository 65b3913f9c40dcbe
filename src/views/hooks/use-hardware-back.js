// Handles Android's back button. BackHandler calls the newest listener first, so the topmost layer wins.

import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** `onBack` returns false to pass the event to the layer below. */
export function useHardwareBack (onBack) {
  const handleBack = useEffectEvent(() => onBack() !== false)
  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack())
    return () => subscription.remove()
  }, [])
}
