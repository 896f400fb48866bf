import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'

import { useAdapters } from '@/context/adapters-context'
import { reportError } from '@/lib/error-reporter'
import type { RootScreenProps } from '@/types/navigation'

import { NoCameraPage } from '../components/no-camera-page'
import { PairingFailureSheet } from '../components/pairing-failure-sheet'
import { ScannerControls } from '../components/scanner-controls'
import { ScannerMask } from '../components/scanner-mask'
import { useCameraPermission } from '../hooks/use-camera-permission'
import { usePairing } from '../hooks/use-pairing'

export function ScannerScreen({ navigation }: RootScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation('accounts')
  const { ScannerView } = useAdapters().qrScanner
  const permission = useCameraPermission()
  const isFocused = useIsFocused()
  const { state, submitQrCode, clearFailure } = usePairing()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasCameraFailed, setHasCameraFailed] = useState(false)

  if (permission === 'denied')
    return <NoCameraPage cause='denied' onActionPress={() => Linking.openSettings().catch(reportError)} />
  if (hasCameraFailed) return <NoCameraPage cause='unavailable' onActionPress={() => setHasCameraFailed(false)} />

  return (
    <View className='flex-1 bg-scrim'>
      {permission === 'granted' && isFocused && (
        <ScannerView isTorchOn={isTorchOn} onScan={submitQrCode} onError={() => setHasCameraFailed(true)} />
      )}
      <ScannerMask />
      <ScannerControls
        connectingHost={state.status === 'connecting' ? state.host : null}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onEnterCode={() => navigation.navigate('ManualPairing')}
        onClose={() => navigation.goBack()}
      />
      {state.status === 'failed' && isFocused && (
        <PairingFailureSheet failure={state} closeLabel={t('scanner.scanAgain')} onClose={clearFailure} />
      )}
    </View>
  )
}
