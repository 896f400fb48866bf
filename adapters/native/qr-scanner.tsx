import { type BarcodeSettings, Camera, CameraView } from 'expo-camera'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import type { QrScanner, ScannerViewProps } from '../qr-scanner'
import { requestCameraPermission } from './permissions'

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] }

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing='back'
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  )
}

export const nativeQrScanner: QrScanner = {
  requestPermission: requestCameraPermission,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  ScannerView
}
