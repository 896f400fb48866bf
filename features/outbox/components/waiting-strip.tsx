import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TextButton } from '@/components/ui/text-button'
import { useHasElapsed } from '@/hooks/use-has-elapsed'
import { useIsOffline } from '@/hooks/use-is-offline'

import { useOutbox } from '../hooks/use-outbox'
import type { Wait, WaitCause } from '../utils/attempt-result'

/** A single dropped request is repeated sooner, and a strip for it would flicker. */
const APPEARANCE_DELAY_MS = 1000

const TITLE_KEYS = {
  offline: 'waiting.notAnswering',
  unreachable: 'waiting.notAnswering',
  background: 'waiting.notAnswering',
  rate_limited: 'waiting.busy',
  invalid_response: 'waiting.unreadable',
  site_error: 'waiting.siteError',
  site_blocked: 'waiting.blocked',
  request_blocked: 'waiting.blocked'
} as const satisfies Record<WaitCause, string>

function StripContent({ wait, onSendNow }: { wait: Wait; onSendNow: () => void }): ReactElement | null {
  const { t } = useTranslation('outbox')
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS)
  // Each failed attempt creates a new `wait`, which ends the button's loading state.
  const [skippedWait, setSkippedWait] = useState<Wait | null>(null)

  function skipWait(): void {
    setSkippedWait(wait)
    onSendNow()
  }

  if (!isVisible) return null
  return (
    <View className='flex-row items-center gap-3 bg-action-container px-4 py-1'>
      <Icon name='time-outline' size={20} color='actionText' />
      <View aria-live='polite' className='flex-1 py-1'>
        <Text variant='label' className='font-semibold'>
          {t(TITLE_KEYS[wait.cause])}
        </Text>
        <Text variant='caption' className='font-normal'>
          {t('waiting.message')}
        </Text>
      </View>
      <TextButton
        label={t('waiting.sendNow')}
        isLoading={skippedWait === wait}
        className='max-w-[40%]'
        onPress={skipWait}
      />
    </View>
  )
}

/** Says why the replies of `chatId`, or of any chat, are waiting. Offline, the screen's own banner says so. */
export function WaitingStrip({ chatId }: { chatId?: string }): ReactElement | null {
  const outbox = useOutbox()
  const isOffline = useIsOffline()
  const waits = useStore(outbox.waits)
  const chatIds = chatId === undefined ? Object.keys(waits) : [chatId]
  const wait = chatIds.map((id) => waits[id]).find(Boolean)

  if (!wait || isOffline) return null
  return <StripContent wait={wait} onSendNow={() => chatIds.forEach(outbox.sendNow)} />
}
