import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { RewriteInput, TranslateInput } from '@/adapters/local-ai'
import { FormattedText } from '@/components/common/formatted-text'
import { Button } from '@/components/ui/button'
import { AiResultContent } from '@/features/ai/components/ai-result-content'
import { aiKeys } from '@/features/ai/queries/keys'
import { useAiResult } from '@/features/ai/queries/use-ai-result'

import { ReplyCard } from './reply-card'

/** A request to rewrite or translate the draft, whose text at that time is `input.text`. */
export type Revision = { tool: 'rewrite'; input: RewriteInput } | { tool: 'translate'; input: TranslateInput }

interface RevisionCardProps {
  chatId: string
  revision: Revision
  onUse: (text: string) => void
  onDiscard: () => void
}

export function RevisionCard({ chatId, revision: { tool, input }, onUse, onDiscard }: RevisionCardProps): ReactElement {
  const { t } = useTranslation('ai')
  const result = useAiResult(aiKeys.chatResult(chatId, tool, input), (localAI, signal) =>
    tool === 'rewrite' ? localAI.rewrite(input, signal) : localAI.translate(input, signal)
  )
  const revisedText = result.data ?? ''

  return (
    <ReplyCard
      title={tool === 'rewrite' ? t(`rewrite.styles.${input.style}`) : t('translation.replyTitle')}
      actions={
        <Button
          label={t('use')}
          variant='ai'
          size='small'
          className='min-w-20'
          isDisabled={revisedText === ''}
          onPress={() => onUse(revisedText)}
        />
      }
      onDiscard={onDiscard}
    >
      <AiResultContent
        result={result}
        progressLabel={t(tool === 'rewrite' ? 'rewrite.progress' : 'translation.progress')}
        renderData={(text) => <FormattedText text={text} />}
      />
    </ReplyCard>
  )
}
