import { useIsFocused, useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RoundActionProps } from '@/components/ui/round-action'
import { usePermission } from '@/features/accounts/hooks/use-accounts'
import type { Chat } from '@/features/chats/schemas/chat.schema'
import type { MediaSource } from '@/features/media/schemas/media.schema'
import { useAndroidBack } from '@/hooks/use-android-back'
import { useCapability } from '@/hooks/use-capability'

import { AttachmentPanel } from './attachments/attachment-panel'

interface ComposerPanelProps {
  chat: Chat
  isOpen: boolean
  onClose: () => void
  onAttach: (attachments: MediaSource[]) => void
  onOpenSavedReplies: () => void
  onOpenLocation: () => void
  onAddNote: () => void
}

/** The panel that the plus button opens: attachments, location, template, saved reply and note. */
export function ComposerPanel({
  chat,
  isOpen,
  onClose,
  onAttach,
  onOpenSavedReplies,
  onOpenLocation,
  onAddNote
}: ComposerPanelProps): ReactElement {
  const { t } = useTranslation('composer')
  const navigation = useNavigation()
  const canSendTemplates = usePermission('sendTemplates')
  const hasLocations = useCapability('locations')
  const isFocused = useIsFocused()
  useAndroidBack(onClose, isOpen && isFocused)

  function attachFiles(attachments: MediaSource[]): void {
    onClose()
    onAttach(attachments)
  }

  function openLocation(): void {
    onClose()
    onOpenLocation()
  }

  function openTemplatePicker(): void {
    onClose()
    navigation.navigate('TemplatePicker', { chatId: chat.id })
  }

  const otherActions: (RoundActionProps | false)[] = [
    hasLocations && { icon: 'location-outline', label: t('location.action'), onPress: openLocation },
    { icon: 'eye-off-outline', tone: 'note', label: t('note'), onPress: onAddNote },
    canSendTemplates && { icon: 'reader-outline', label: t('template'), onPress: openTemplatePicker },
    { icon: 'flash-outline', label: t('savedReply'), onPress: onOpenSavedReplies }
  ]

  return (
    <AttachmentPanel
      chatId={chat.id}
      isOpen={isOpen}
      otherActions={otherActions.filter((action) => action !== false)}
      onSelect={attachFiles}
    />
  )
}
