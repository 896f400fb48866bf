import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useAdapters } from '@/context/adapters-context'
import { reportError } from '@/lib/error-reporter'

type CameraPermission = 'pending' | 'granted' | 'denied'

/** Asks for the camera once. After a refusal it checks again whenever the user returns from the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { qrScanner } = useAdapters()
  const [isGranted, setIsGranted] = useState<boolean | null>(null)

  useEffect(() => {
    qrScanner.requestPermission().then(setIsGranted, reportError)
  }, [qrScanner])

  useEffect(() => {
    if (isGranted !== false) return
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') qrScanner.hasPermission().then(setIsGranted, reportError)
    })
    return () => subscription.remove()
  }, [isGranted, qrScanner])

  if (isGranted === null) return 'pending'
  return isGranted ? 'granted' : 'denied'
}
