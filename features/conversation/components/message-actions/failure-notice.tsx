import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { copyText } from '@/components/common/copy-text'
import { Chip } from '@/components/ui/chip'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Text } from '@/components/ui/text'
import { useAccountClient } from '@/context/account-client-context'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import { useChat } from '@/features/chats/queries/use-queries'
import { useMessagePreview } from '@/features/messages/hooks/use-message-preview'
import { getFailureRemedy, isTemplateFailure } from '@/features/messages/utils/failure-reason'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { useFormatter } from '@/hooks/use-formatter'
import { reportError } from '@/lib/error-reporter'

import { canRetryMessage, getCopyableText, requiresOpenWindow } from '../../utils/message-actions'

const PRIMARY_CHIP = { size: 'medium', tone: 'actionFill' } as const
const SECONDARY_CHIP = { size: 'medium', appearance: 'outlined', className: 'border-control-border/50' } as const

interface FailureNoticeProps {
  message: TimelineMessage
  isWindowExpired: boolean
}

/** The reason and the actions under a failed message. */
export function FailureNotice({ message, isWindowExpired }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation(['conversation', 'composer', 'outbox', 'common'])
  const navigation = useNavigation()
  const outbox = useOutbox()
  const canSendTemplates = usePermission('sendTemplates')
  const { formatByteSize } = useFormatter()
  const { maxUploadBytes } = useStore(useAccountClient().siteProfile)
  const isContactBlocked = useChat(message.chatId).chat?.contact.isBlocked === true && message.type !== 'note'
  const preview = useMessagePreview(message)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

  const text = getCopyableText(message)
  const isBlockedByWindow = isWindowExpired && requiresOpenWindow(message)
  const canRetry = !isContactBlocked && canRetryMessage(message, { isWindowExpired, canSendTemplates })
  const reason = message.failureReason ?? 'unknown'
  const isUnblockedSince = reason === 'contact_blocked' && !isContactBlocked
  const remedy = isUnblockedSince ? 'retry' : getFailureRemedy(reason)
  // Retry stays available after a permanent failure, because its cause can be removed outside the app.
  const isPermanent = remedy !== 'retry'
  const shouldOfferTemplate = canSendTemplates && !isContactBlocked && (isBlockedByWindow || isTemplateFailure(reason))

  function getReasonText(): string {
    if (isContactBlocked) return t('outbox:failure.contact_blocked')
    if (isUnblockedSince) return t('actions.contactWasBlocked')
    if (reason === 'file_too_large' && maxUploadBytes && (message.attachment?.sizeBytes ?? 0) > maxUploadBytes) {
      return t('outbox:uploadLimit', { limit: formatByteSize(maxUploadBytes) })
    }
    // The window may have closed or reopened since the failure, which makes the text of two reasons wrong.
    if (reason === 'window_expired' && !isBlockedByWindow) return t('actions.windowWasClosed')
    if (reason === 'rate_limited' && isBlockedByWindow) return t('outbox:failure.window_expired')
    return t(`outbox:failure.${reason}`)
  }

  function deleteMessage(): void {
    setIsDeleteDialogOpen(false)
    outbox.discardMessage(message).catch(reportError)
  }

  return (
    <View className='items-end pt-1'>
      <Text variant='label' color='dangerText' className='text-right font-normal'>
        {getReasonText()}
      </Text>
      {canRetry && (isPermanent || message.errorCode !== null) && (
        <Text variant='label' color='textMuted' className='text-right font-normal'>
          {t(`outbox:remedy.${remedy}`)}
        </Text>
      )}
      {message.errorCode !== null && (
        <Text selectable variant='caption' color='textMuted' className='pt-0.5 text-right'>
          {t('outbox:errorCode', { code: String(message.errorCode) })}
        </Text>
      )}
      <View className='flex-row flex-wrap justify-end gap-1.5 py-1.5'>
        {shouldOfferTemplate && (
          <Chip
            {...PRIMARY_CHIP}
            icon='reader-outline'
            label={t('composer:sendTemplate')}
            onPress={() => navigation.navigate('TemplatePicker', { chatId: message.chatId })}
          />
        )}
        {canRetry && (
          <Chip
            {...(isPermanent ? SECONDARY_CHIP : PRIMARY_CHIP)}
            icon='refresh'
            label={t('common:actions.retry')}
            onPress={() => void outbox.retryMessage(message).catch(reportError)}
          />
        )}
        {text !== '' && (
          <Chip {...SECONDARY_CHIP} label={t('common:actions.copy')} onPress={() => void copyText(text)} />
        )}
        <Chip
          size='medium'
          tone='danger'
          appearance='outlined'
          className='border-danger-text/40'
          label={t('common:actions.delete')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isDeleteDialogOpen}
        isDestructive
        title={t('actions.deleteTitle')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteMessage}
        onCancel={() => setIsDeleteDialogOpen(false)}
      >
        <Text variant='preview' color='textMuted' numberOfLines={3} className='text-center'>
          {preview}
        </Text>
      </ConfirmDialog>
    </View>
  )
}
