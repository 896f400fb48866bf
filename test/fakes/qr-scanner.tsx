import { fireEvent, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import type { QrScanner, ScannerViewProps } from '@/adapters/qr-scanner'

function ScannerView(_props: ScannerViewProps) {
  return <View testID='scanner-view' />
}

export function createFakeQrScanner() {
  let isPermissionGranted = true

  const qrScanner: QrScanner = {
    requestPermission: async () => isPermissionGranted,
    hasPermission: async () => isPermissionGranted,
    ScannerView
  }

  return {
    ...qrScanner,
    setPermissionGranted(isGranted: boolean) {
      isPermissionGranted = isGranted
    }
  }
}

/** Waits for the camera, then reports a QR code holding `text` through the `onScan` prop of `ScannerView`. */
export async function scanQrCode(text: string) {
  fireEvent(await screen.findByTestId('scanner-view'), 'scan', text)
}
