import type { ComponentType } from 'react'

export interface ScannerViewProps {
  isTorchOn: boolean
  /** Called with a QR code's text, repeatedly while the code stays in view. */
  onScan: (text: string) => void
  /** Called when the camera cannot start. */
  onError: () => void
}

export interface QrScanner {
  /** Shows the system prompt if the user has not refused for good. */
  requestPermission(): Promise<boolean>
  /** Never prompts. */
  hasPermission(): Promise<boolean>
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>
}
