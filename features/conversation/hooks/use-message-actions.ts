import { useNavigation } from '@react-navigation/native'
import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import { copyText } from '@/components/common/copy-text'
import type { RoundAction } from '@/components/ui/round-action'
import { isForwardable } from '@/features/forward/utils/forward-rules'
import { useSaveMedia } from '@/features/media/hooks/use-export-media'
import type { TimelineMessage } from '@/features/messages/utils/timeline-message'
import { useOutbox } from '@/features/outbox/hooks/use-outbox'
import { reportError } from '@/lib/error-reporter'

import { getCopyableText, isQuotable } from '../utils/message-actions'

type MessageAction = ComponentProps<typeof RoundAction> & { isDeletingAttachment?: boolean }

/** Returns the long-press actions that apply to `message`. */
export function useMessageActions(
  message: TimelineMessage,
  isWindowExpired: boolean,
  onReply: (message: TimelineMessage) => void
): MessageAction[] {
  const { t } = useTranslation(['conversation', 'forward', 'common'])
  const navigation = useNavigation()
  const outbox = useOutbox()
  const saveMedia = useSaveMedia()

  const { id: messageId, chatId, media } = message
  const text = getCopyableText(message)
  const actions: MessageAction[] = []

  if (!isWindowExpired && isQuotable(message)) {
    actions.push({ icon: 'arrow-undo-outline', label: t('actions.reply'), onPress: () => onReply(message) })
  }
  if (isForwardable(message)) {
    actions.push({
      icon: 'arrow-redo-outline',
      label: t('forward:action'),
      onPress: () => navigation.navigate('Forward', { chatId, messageId })
    })
  }
  if (text !== '') {
    actions.push({ icon: 'copy-outline', label: t('common:actions.copy'), onPress: () => void copyText(text) })
  }
  actions.push({
    icon: 'alarm-outline',
    label: t('actions.remind'),
    onPress: () => navigation.navigate('ReminderForm', { chatId, messageId })
  })
  if (media !== null) {
    actions.push({ icon: 'download-outline', label: t('common:actions.save'), onPress: () => saveMedia(media) })
  }
  if (message.status === 'pending' && message.outboxEntryId !== null) {
    actions.push({
      icon: 'close-circle-outline',
      tone: 'danger',
      label: t('actions.cancelSending'),
      isDeletingAttachment: Boolean(message.attachment),
      onPress: () => void outbox.discardMessage(message).catch(reportError)
    })
  }
  return actions
}
