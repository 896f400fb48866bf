import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { TextButton } from '@/components/ui/text-button'
import { AiHeading } from '@/features/ai/components/ai-heading'

interface ReplyCardProps {
  title: string
  /** Buttons shown after Discard. */
  actions: ReactNode
  onDiscard: () => void
  children: ReactNode
}

/** Shows a reply that the model wrote. It reaches the draft or the customer only through one of `actions`. */
export function ReplyCard({ title, actions, onDiscard, children }: ReplyCardProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View className='mx-3 mt-2 shrink gap-1.5 rounded-2xl bg-ai-container p-3'>
      <AiHeading title={title} />
      <ScrollView keyboardShouldPersistTaps='always' className='max-h-24'>
        {children}
      </ScrollView>
      <View className='flex-row flex-wrap items-center justify-end gap-x-4'>
        <TextButton label={t('actions.discard')} color='textMuted' className='me-auto' onPress={onDiscard} />
        {actions}
      </View>
    </View>
  )
}
