import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RoundAction } from '@/components/ui/round-action'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { useAndroidBack } from '@/hooks/use-android-back'

import { AttachmentPanel } from './attachments/attachment-panel'

interface ComposerPanelProps {
  chat: Chat
  isOpen: boolean
  onClose: () => void
  onAttach: (attachments: MediaSource[]) => void
  onOpenSavedReplies: () => void
  onAddNote: () => void
}

/** The panel that the plus button opens: attachments, template, saved reply and note. */
export function ComposerPanel({
  chat,
  isOpen,
  onClose,
  onAttach,
  onOpenSavedReplies,
  onAddNote
}: ComposerPanelProps): ReactElement {
  const { t } = useTranslation('composer')
  const navigation = useNavigation()
  const canSendTemplates = usePermission('sendTemplates')
  const isFocused = useIsFocused()
  useAndroidBack(onClose, isOpen && isFocused)

  function attachFiles(attachments: MediaSource[]): void {
    onClose()
    onAttach(attachments)
  }

  function openTemplatePicker(): void {
    onClose()
    navigation.navigate('TemplatePicker', { chatId: chat.id })
  }

  return (
    <AttachmentPanel isOpen={isOpen} onSelect={attachFiles}>
      {canSendTemplates && <RoundAction icon='reader-outline' label={t('template')} onPress={openTemplatePicker} />}
      <RoundAction icon='flash-outline' label={t('savedReply')} onPress={onOpenSavedReplies} />
      <RoundAction icon='eye-off-outline' tone='note' label={t('note')} onPress={onAddNote} />
    </AttachmentPanel>
  )
}
