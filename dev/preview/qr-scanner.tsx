import type { ReactElement } from 'react'

import type { QrScanner, ScannerViewProps } from '@/adapters/qr-scanner'

import { ScannerScene } from './scanner-scene'
import { TestLogins } from './test-logins'

function ScannerView({ isTorchOn, onScan }: ScannerViewProps): ReactElement {
  return (
    <>
      <ScannerScene isTorchOn={isTorchOn} />
      <TestLogins onScan={onScan} />
    </>
  )
}

/** Open the preview with `?camera=denied` to see the scanner without camera permission. */
async function hasPermission(): Promise<boolean> {
  return new URLSearchParams(location.search).get('camera') !== 'denied'
}

export const previewQrScanner: QrScanner = { requestPermission: hasPermission, hasPermission, ScannerView }
