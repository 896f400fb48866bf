import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FormattedText } from '@/components/common/formatted-text'
import { Button } from '@/components/ui/button'
import { TextButton } from '@/components/ui/text-button'

import { ReplyCard } from './reply-card'

interface SuggestionCardProps {
  text: string
  onSend: (text: string) => void
  onEdit: (text: string) => void
  onDiscard: () => void
}

export function SuggestionCard({ text, onSend, onEdit, onDiscard }: SuggestionCardProps): ReactElement {
  const { t } = useTranslation(['ai', 'common'])
  const actions = (
    <>
      <TextButton label={t('common:actions.edit')} color='aiText' onPress={() => onEdit(text)} />
      <Button
        label={t('common:actions.send')}
        variant='ai'
        size='small'
        className='min-w-20'
        onPress={() => onSend(text)}
      />
    </>
  )

  return (
    <ReplyCard title={t('suggestions.title')} actions={actions} onDiscard={onDiscard}>
      <FormattedText text={text} />
    </ReplyCard>
  )
}
