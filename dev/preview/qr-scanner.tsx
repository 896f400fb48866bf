import { type ReactElement, useEffect } from 'react'

import type { QrScanner, ScannerViewProps } from '@/adapters/qr-scanner'

import { ScannerScene } from './scanner-scene'
import { TestLogins } from './test-logins'

/** Open the preview with `?camera=denied` or `?camera=unavailable` to see the scanner without a camera. */
function getCameraFault(): string | null {
  return new URLSearchParams(location.search).get('camera')
}

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  useEffect(() => {
    if (getCameraFault() === 'unavailable') onError()
  }, [onError])

  return (
    <>
      <ScannerScene isTorchOn={isTorchOn} />
      <TestLogins onScan={onScan} />
    </>
  )
}

async function hasPermission(): Promise<boolean> {
  return getCameraFault() !== 'denied'
}

export const previewQrScanner: QrScanner = { requestPermission: hasPermission, hasPermission, ScannerView }
