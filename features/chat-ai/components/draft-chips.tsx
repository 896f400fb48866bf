import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { REWRITE_STYLES, type RewriteStyle, type TranslationTarget } from '@/adapters/local-ai'
import { ActionSheet } from '@/components/ui/action-sheet'
import { Chip } from '@/components/ui/chip'
import type { IconName } from '@/components/ui/icon'
import { getEnglishLanguageName } from '@/features/ai/utils/languages'
import { getInboundTexts } from '@/features/messages/utils/transcript'
import { getBaseLanguage } from '@/lib/text/language-tag'

import type { ChatAi } from './chat-ai-context'
import type { Revision } from './revision-card'

const SAMPLE_MESSAGE_COUNT = 3
const STYLE_ICONS: Record<RewriteStyle, IconName> = {
  polite: 'happy-outline',
  shorter: 'cut-outline',
  formal: 'briefcase-outline',
  spelling: 'text-outline'
}

interface DraftChipsProps {
  chatAi: ChatAi
  text: string
  onRevise: (revision: Revision) => void
}

function getCustomerLanguage({ chat: { language }, messages }: ChatAi): TranslationTarget {
  if (language && getEnglishLanguageName(language)) return { language }
  return { sampleText: getInboundTexts(messages).slice(-SAMPLE_MESSAGE_COUNT).join('\n') }
}

export function DraftChips({ chatAi, text, onRevise }: DraftChipsProps): ReactElement {
  const { t, i18n } = useTranslation('ai')
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const target = getCustomerLanguage(chatAi)
  const canTranslate =
    'language' in target
      ? getBaseLanguage(target.language) !== getBaseLanguage(i18n.language)
      : target.sampleText !== ''

  function translateDraft(): void {
    // On a small phone the card does not fit above both the keyboard and a long draft.
    Keyboard.dismiss()
    onRevise({ tool: 'translate', input: { text, target } })
  }

  return (
    <>
      <Chip
        label={t('rewrite.title')}
        icon='color-wand-outline'
        tone='ai'
        size='medium'
        hasMenu
        onPress={() => setIsMenuOpen(true)}
      />
      {canTranslate && (
        <Chip label={t('translation.reply')} icon='language-outline' tone='ai' size='medium' onPress={translateDraft} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('rewrite.title')}
        actions={REWRITE_STYLES.map((style) => ({
          label: t(`rewrite.styles.${style}`),
          icon: STYLE_ICONS[style],
          iconTone: 'ai',
          onPress: () => onRevise({ tool: 'rewrite', input: { text, style } })
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  )
}
