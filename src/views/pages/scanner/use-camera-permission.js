// Asks for camera access once, and reads the status again whenever the app returns from the system settings.

import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { selectIsForeground } from '#core/api/selectors.js'
import { useServices } from '#views/hooks/use-services.js'

/** Returns 'granted', 'denied', or null until the user has answered. */
export function useCameraPermission () {
  const { cameraPermission } = useServices()
  const isForeground = useSelector(selectIsForeground)
  const [status, setStatus] = useState(null)
  const hasAnswer = status !== null

  useEffect(() => {
    cameraPermission.getStatus()
      .then(currentStatus => currentStatus === 'undetermined' ? cameraPermission.requestAccess() : currentStatus)
      .then(setStatus, () => setStatus('denied'))
  }, [cameraPermission])

  // Android's permission dialog also moves the app to the background, so this effect must not ask again.
  useEffect(() => {
    if (isForeground && hasAnswer) cameraPermission.getStatus().then(setStatus)
  }, [cameraPermission, hasAnswer, isForeground])

  return status === 'undetermined' ? 'denied' : status
}
