// Reads a message to screen reader users whenever it changes.

import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

export function useAnnouncement (message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
