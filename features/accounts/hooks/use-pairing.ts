import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { useAppConfig } from '@/context/config-context'
import { playHaptic } from '@/lib/ui/haptics'

import type { PairingRequest } from '../schemas/account.schema'
import { PairingError, type PairingFailureReason } from '../utils/pairing-error'
import { parseQrPayload, type QrPayloadError } from '../utils/pairing-input'
import { getSiteHost } from '../utils/site-host'
import { useAccountActions } from './use-accounts'

export interface PairingFailure {
  reason: PairingFailureReason | QrPayloadError
  host?: string
  field?: string
}

type PairingState =
  { status: 'idle' } | { status: 'connecting'; host: string } | ({ status: 'failed' } & PairingFailure)

interface Pairing {
  /** Stays `connecting` after a success, because the new account's screens then replace the current one. */
  state: PairingState
  submitRequest: (request: PairingRequest) => Promise<void>
  /** Ignored unless the state is `idle`. */
  submitQrCode: (text: string) => void
  clearFailure: () => void
}

export function usePairing(): Pairing {
  const { t } = useTranslation('accounts')
  const { isHttpAllowed } = useAppConfig()
  const { pairAccount } = useAccountActions()
  const [state, setState] = useState<PairingState>({ status: 'idle' })
  // The camera can report a code again before the next render, and a code is valid only once.
  const statusRef = useRef(state.status)

  function enterState(nextState: PairingState): void {
    statusRef.current = nextState.status
    setState(nextState)
  }

  function reportFailure(failure: PairingFailure): void {
    enterState({ status: 'failed', ...failure })
    playHaptic('error')
    AccessibilityInfo.announceForAccessibility(t(`pairingErrors.${failure.reason}.title`))
  }

  async function submitRequest(request: PairingRequest): Promise<void> {
    if (statusRef.current === 'connecting') return
    const host = getSiteHost(request.siteUrl)
    enterState({ status: 'connecting', host })
    try {
      await pairAccount(request)
      playHaptic('success')
    } catch (error) {
      const { reason, field } = error instanceof PairingError ? error : new PairingError('unreachable', error)
      reportFailure({ reason, field, host })
    }
  }

  function submitQrCode(text: string): void {
    if (statusRef.current !== 'idle') return
    const { request, error } = parseQrPayload(text, isHttpAllowed)
    if (request) void submitRequest(request)
    else reportFailure({ reason: error })
  }

  function clearFailure(): void {
    if (statusRef.current === 'failed') enterState({ status: 'idle' })
  }

  return { state, submitRequest, submitQrCode, clearFailure }
}
