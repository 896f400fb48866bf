import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormattedText } from '@/components/common/formatted-text'
import { Icon } from '@/components/ui/icon'
import { AiResultContent } from '@/features/ai/components/ai-result-content'
import { aiKeys } from '@/features/ai/queries/keys'
import { useAiResult } from '@/features/ai/queries/use-ai-result'

/** `text` in the app's language. */
export function MessageTranslation({ chatId, text }: { chatId: string; text: string }): ReactElement {
  const { t, i18n } = useTranslation('ai')
  const input = { text, target: { language: i18n.language } }
  const result = useAiResult(aiKeys.chatResult(chatId, 'translate', input), (localAI, signal) =>
    localAI.translate(input, signal)
  )

  function renderTranslation(translation: string): ReactElement {
    const isUnchanged = translation === text.trim()
    return (
      <View className='flex-row gap-1.5'>
        <View className='pt-0.5'>
          <Icon name='language-outline' size={15} color='aiText' />
        </View>
        <FormattedText
          text={isUnchanged ? t('translation.unchanged') : translation}
          variant='preview'
          color={isUnchanged ? 'bubbleMetadata' : 'text'}
          className='shrink'
        />
      </View>
    )
  }

  return (
    <View className='mt-2 border-t border-control-border/30 pt-2'>
      <AiResultContent result={result} progressLabel={t('translation.progress')} renderData={renderTranslation} />
    </View>
  )
}
