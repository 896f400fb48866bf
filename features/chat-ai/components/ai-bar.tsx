import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { useAccountClient } from '@/context/account-client-context'
import { useDraft, useDrafts } from '@/features/outbox/hooks/use-draft'
import { isAnswered } from '@/features/queue/utils/reply-state'
import { useIsCompactHeight } from '@/hooks/use-is-compact-height'

import { type ChatAi, useChatAi } from './chat-ai-context'
import { DraftChips } from './draft-chips'
import { type Revision, RevisionCard } from './revision-card'
import { SuggestionCard } from './suggestion-card'
import { SuggestionChips } from './suggestion-chips'

interface AiBarProps {
  onSendText: (text: string) => void
  onFocusInput: () => void
}

function EnabledAiBar({ chatAi, onSendText, onFocusInput }: AiBarProps & { chatAi: ChatAi }): ReactElement | null {
  const { t } = useTranslation('ai')
  const { chat, messages, isTranslating, toggleTranslation, openSummary } = chatAi
  const { userId } = useAccountClient()
  const drafts = useDrafts()
  const isCompactHeight = useIsCompactHeight()
  const { text: draftText, replyTo, attachments } = useDraft(chat.id, 'reply')
  const hasDraft = draftText.trim() !== ''
  const hasCustomerMessage = messages.some((message) => message.direction === 'in')
  const canSuggest = !hasDraft && hasCustomerMessage && !isAnswered(chat, messages, userId)
  const [suggestion, setSuggestion] = useState<string | null>(null)
  const [revision, setRevision] = useState<Revision | null>(null)

  // Editing the draft closes the card and cancels its request, so a result never replaces newer text.
  if (revision && revision.input.text !== draftText) setRevision(null)
  if (suggestion && hasDraft) setSuggestion(null)

  function closeCard(): void {
    setSuggestion(null)
    setRevision(null)
  }

  function replaceDraft(text: string): void {
    closeCard()
    drafts.updateDraft(chat.id, 'reply', { text })
    onFocusInput()
  }

  function sendSuggestion(text: string): void {
    closeCard()
    onSendText(text)
  }

  if (revision) return <RevisionCard chatId={chat.id} revision={revision} onUse={replaceDraft} onDiscard={closeCard} />
  if (suggestion) {
    return <SuggestionCard text={suggestion} onSend={sendSuggestion} onEdit={replaceDraft} onDiscard={closeCard} />
  }
  // A compact height fits one row above the field, and the draft's quote or attachments take precedence.
  if (isCompactHeight && (replyTo || attachments.length > 0)) return null
  const hasTools = hasDraft || !isCompactHeight
  return (
    <View role='toolbar' aria-label={t('tools')}>
      {canSuggest && <SuggestionChips chat={chat} messages={messages} onSelect={setSuggestion} />}
      {hasTools && (
        <ChipRow key={String(hasDraft)} contentClassName='px-3 py-1.5'>
          {hasDraft && <DraftChips chatAi={chatAi} text={draftText} onRevise={setRevision} />}
          <Chip label={t('summary.title')} icon='sparkles' tone='ai' size='medium' onPress={openSummary} />
          <Chip
            label={t('translation.toggle')}
            icon='language-outline'
            tone='ai'
            size='medium'
            isSelected={isTranslating}
            onPress={toggleTranslation}
          />
        </ChipRow>
      )}
    </View>
  )
}

export function AiBar(props: AiBarProps): ReactElement | null {
  const chatAi = useChatAi()
  return chatAi && <EnabledAiBar chatAi={chatAi} {...props} />
}
