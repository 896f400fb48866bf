import { NavigationContext } from '@react-navigation/native'
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'

import { showToast } from '@/components/ui/toast'
import { useAppConfig } from '@/context/config-context'
import { reportError } from '@/lib/error-reporter'
import { playHaptic } from '@/lib/ui/haptics'

import type { Account, PairingRequest } from '../schemas/account.schema'
import { PairingError, type PairingFailureReason } from '../utils/pairing-error'
import { parseQrPayload, type QrPayloadError } from '../utils/pairing-input'
import { getSiteHost } from '../utils/site-host'
import { useAccountActions, useAccounts } from './use-accounts'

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

/** Runs one pairing at a time and activates its account. Unmounting, or leaving the screen, cancels the pairing. */
export function usePairing(): Pairing {
  const { t } = useTranslation('accounts')
  const { isHttpAllowed } = useAppConfig()
  const { pairAccount, activateAccount } = useAccountActions()
  const knownAccounts = useAccounts()
  const screenNavigation = useContext(NavigationContext)
  const [state, setState] = useState<PairingState>({ status: 'idle' })
  // The camera can report a code again before the next render, and a code is valid only once.
  const statusRef = useRef(state.status)
  const cancellationRef = useRef<AbortController | null>(null)

  function enterState(nextState: PairingState): void {
    statusRef.current = nextState.status
    setState(nextState)
  }

  function reportFailure(failure: PairingFailure): void {
    enterState({ status: 'failed', ...failure })
    playHaptic('error')
    AccessibilityInfo.announceForAccessibility(t(`pairingErrors.${failure.reason}.title`))
  }

  function reportSuccess({ id, label }: Account): void {
    playHaptic('success')
    const wasConnected = knownAccounts.some((account) => account.id === id && account.status === 'connected')
    if (wasConnected) showToast({ message: t('scanner.alreadyConnected', { label }) })
    activateAccount(id).catch(reportError)
  }

  async function submitRequest(request: PairingRequest): Promise<void> {
    if (statusRef.current === 'connecting') return
    const host = getSiteHost(request.siteUrl)
    const cancellation = new AbortController()
    cancellationRef.current = cancellation
    enterState({ status: 'connecting', host })
    try {
      const account = await pairAccount(request, cancellation.signal)
      if (account) reportSuccess(account)
    } catch (error) {
      if (cancellation.signal.aborted) return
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

  const cancelPairing = useEffectEvent(() => {
    cancellationRef.current?.abort()
    enterState({ status: 'idle' })
  })
  useEffect(() => screenNavigation?.addListener('blur', () => cancelPairing()), [screenNavigation])
  useEffect(() => () => cancelPairing(), [])

  return { state, submitRequest, submitQrCode, clearFailure }
}
