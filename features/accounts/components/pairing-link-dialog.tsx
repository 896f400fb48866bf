import { NavigationContainerRefContext } from '@react-navigation/native'
import { useContext, useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { IconCircle } from '@/components/ui/icon-circle'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { useAppConfig } from '@/context/config-context'
import { closeScreens } from '@/lib/ui/close-screens'

import { usePairing } from '../hooks/use-pairing'
import { usePairingLink } from '../hooks/use-pairing-link'
import type { PairingRequest } from '../schemas/account.schema'
import { parsePairingLink } from '../utils/pairing-input'
import { getAsciiHost } from '../utils/site-host'
import { PairingFailureSheet } from './pairing-failure-sheet'

interface LinkConfirmationProps {
  url: string
  /** Called when the code is sent. */
  onSubmit: () => void
  onClose: () => void
}

/** The host is never truncated, and stands apart from the path, which can be written to look like another host. */
function SiteCard({ siteUrl, isConnecting }: { siteUrl: string; isConnecting: boolean }): ReactElement {
  const { pathname } = new URL(siteUrl)

  return (
    <View className='my-2 items-center gap-1 rounded-2xl bg-surface-grouped px-3 py-4' style={{ direction: 'ltr' }}>
      <View className='h-11 justify-center'>
        {isConnecting ? <Spinner size='large' /> : <IconCircle icon='globe-outline' size={44} iconSize={24} />}
      </View>
      <Text variant='title' className='mt-1 self-stretch text-center'>
        {getAsciiHost(siteUrl)}
      </Text>
      {pathname !== '/' && (
        <Text variant='footnote' color='textMuted' numberOfLines={1} className='self-stretch text-center'>
          {pathname}
        </Text>
      )}
    </View>
  )
}

function LinkConfirmation({ url, onSubmit, onClose }: LinkConfirmationProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common'])
  const { request, error } = parsePairingLink(url, useAppConfig().isHttpAllowed)
  const { state, submitRequest } = usePairing()
  const navigation = useContext(NavigationContainerRefContext)
  const stopWaitingRef = useRef<(() => void) | null>(null)
  const isConnecting = state.status === 'connecting'
  const closeLabel = t('common:actions.close')
  useEffect(() => () => stopWaitingRef.current?.(), [])

  /** Pairing remounts every screen, so a form with unsaved changes asks before the code is sent. */
  function confirmLink(confirmedRequest: PairingRequest): void {
    if (!navigation) return
    stopWaitingRef.current = closeScreens(navigation, () => {
      onSubmit()
      void submitRequest(confirmedRequest)
    })
  }

  if (!request) return <PairingFailureSheet failure={{ reason: error }} closeLabel={closeLabel} onClose={onClose} />
  if (state.status === 'failed')
    return <PairingFailureSheet failure={state} closeLabel={closeLabel} onClose={onClose} />

  return (
    <ConfirmDialog
      isOpen
      title={t('link.title')}
      confirmLabel={t('manual.connect')}
      isChoiceRequired={isConnecting}
      onConfirm={() => confirmLink(request)}
      onCancel={onClose}
    >
      <SiteCard siteUrl={request.siteUrl} isConnecting={isConnecting} />
      <Text variant='preview' color='textMuted' className='text-center'>
        {t('link.message')}
      </Text>
    </ConfirmDialog>
  )
}

/** Any page or app can open a pairing link, so nothing is sent until the user has confirmed its host. */
export function PairingLinkDialog(): ReactElement | null {
  const { url, markLinkUsed, closeLink } = usePairingLink()
  return url === null ? null : <LinkConfirmation key={url} url={url} onSubmit={markLinkUsed} onClose={closeLink} />
}
