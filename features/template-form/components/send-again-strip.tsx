import { useNavigation } from '@react-navigation/native'
import { millisecondsInMinute } from 'date-fns/constants'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/ui/icon'
import { Pressable } from '@/components/ui/pressable'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Message } from '@/features/messages/schemas/message.schema'
import { useClock } from '@/hooks/use-clock'
import { useClockOffsetMs } from '@/hooks/use-clock-offset'

const OFFER_DURATION_MS = 5 * millisecondsInMinute

function SendAgainButton({ templateId, sentAt }: { templateId: string; sentAt: string }): ReactElement | null {
  const { t } = useTranslation('templates')
  const navigation = useNavigation()
  const canSendTemplates = usePermission('sendTemplates')
  const clockOffsetMs = useClockOffsetMs()
  const isRecent = useClock((nowMs) => nowMs + clockOffsetMs - Date.parse(sentAt) < OFFER_DURATION_MS)
  if (!canSendTemplates || !isRecent) return null

  return (
    <Pressable
      onPress={() => navigation.navigate('TemplateRecipient', { templateId })}
      className='min-h-11 flex-row items-center gap-2.5 bg-action-container px-4 py-1.5'
    >
      <Icon name='people-outline' size={20} color='actionText' />
      <Text variant='heading' color='actionText' className='flex-1'>
        {t('recipients.sendAgain')}
      </Text>
      <Icon name='chevron-forward' size={18} color='actionText' />
    </Pressable>
  )
}

/** Offers the same template for another contact while the chat ends with one that the user has just sent. */
export function SendAgainStrip({ lastMessage }: { lastMessage: Message | undefined }): ReactElement | null {
  const { userId } = useAccountClient()
  const templateId = lastMessage?.template?.parameters?.templateId
  if (templateId === undefined || lastMessage?.authorId !== userId || lastMessage.status === 'failed') return null
  return <SendAgainButton templateId={templateId} sentAt={lastMessage.createdAt} />
}
